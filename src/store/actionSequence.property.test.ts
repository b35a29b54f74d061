import * as fc from 'fast-check';

import {
  changeFieldsArbitrary,
  clientFieldsArbitrary,
  pastDateArbitrary,
  textArbitrary,
} from '../../test/support/arbitraries';
import { buildCase, buildQuote } from '../../test/support/builders';
import { silenceWarnings } from '../../test/support/console';
import { PROPERTY_OPTIONS } from '../../test/support/property';
import { TestDatabase } from '../../test/support/TestDatabase';
import { createTestStore, loadStoredRecords } from '../../test/support/testStore';
import { parseClientTable } from '../domain/clientTable/parseClientTable';
import { FEE_KEYS, STATUTORY_FEES_YEN } from '../domain/feeDefaults';
import { buildScheduleFields, createScheduleDraft } from '../domain/scheduleDraft';
import { LICENSE_TYPES, PROCEDURES } from '../domain/types';

const clientId = fc.constantFrom('a', 'b', 'c');
const recordId = fc.constantFrom('1', '2', '3');
const checklistKey = fc.record({ clientId, procedure: fc.constantFrom(...PROCEDURES) });
const target = fc.record({
  kind: fc.constantFrom('renewal', 'fiscal'),
  periodKey: fc.constantFrom('2025-03-31', '2026-03-31', '2029-06-09'),
});
const change = fc
  .tuple(changeFieldsArbitrary, clientId, recordId)
  .map(([fields, ownerId, id]) => ({ ...fields, clientId: ownerId, id: ownerId + id }));
const scheduleFields = buildScheduleFields(createScheduleDraft(undefined), '2026-05-01');
const importedFields = parseClientTable('商号,許可日,決算月\n青葉,R5.6.10,3\n北星,,9').rows.map(
  ({ fields }) => fields,
);

const ARGUMENTS_BY_ACTION = {
  saveClient: [clientId, clientFieldsArbitrary],
  deleteClient: [clientId],
  importClients: [fc.subarray(importedFields), fc.record({ areOverdueReportsFiled: fc.boolean() })],
  markFiled: [clientId, target, pastDateArbitrary],
  markUnfiled: [clientId, target],
  saveChange: [change, fc.option(pastDateArbitrary)],
  deleteChange: [change],
  saveSchedule: [fc.record({ id: recordId, clientId }).map((keys) => ({ ...scheduleFields, ...keys }))],
  deleteSchedule: [recordId],
  toggleChecklistItem: [checklistKey, fc.constantFrom('pledge', 'balanceSheet', '1')],
  saveCustomItem: [checklistKey, fc.record({ id: recordId, label: textArbitrary, checked: fc.boolean() })],
  deleteCustomItem: [checklistKey, recordId],
  clearCheckedItems: [checklistKey],
  keepCheckedItems: [checklistKey],
  saveQuote: [
    recordId,
    fc.record({ clientId: fc.option(clientId), taxRatePct: fc.constantFrom(null, 8.2, 10) }).map(buildQuote),
  ],
  deleteQuote: [recordId],
  saveInterview: [
    fc.record({
      id: recordId,
      clientId: fc.option(clientId),
      licenseType: fc.constantFrom(...LICENSE_TYPES),
      checkedIds: fc.subarray(['noBankruptcy', 'specialCapital']),
    }),
  ],
  deleteInterview: [recordId],
  saveLanguage: [fc.constantFrom('device', 'en', 'ja')],
  saveFeeDefaults: [
    fc
      .dictionary(fc.constantFrom(...FEE_KEYS), fc.nat(99_999_999))
      .map((amounts) => ({ ...STATUTORY_FEES_YEN, ...amounts })),
  ],
  deleteAllData: [fc.record({ resetsFeeDefaults: fc.boolean() })],
};

const actionCall = fc.oneof(
  ...Object.entries(ARGUMENTS_BY_ACTION).map(([name, parameters]) => ({
    weight: name === 'deleteAllData' ? 1 : 8,
    arbitrary: fc.tuple(fc.constant(name), ...parameters),
  })),
);

describe('a random sequence of concurrent actions with one failing statement', () => {
  it('leaves the store equal to a fresh load of the database', async () => {
    silenceWarnings();
    const committedActionNames = new Set();

    await fc.assert(
      fc.asyncProperty(
        fc.array(actionCall, { maxLength: 80, size: 'max' }),
        fc.integer({ min: 1, max: 100 }),
        async (calls, failingStatementOffset) => {
          const { actions, database, getRecords } = await createTestStore({
            clientCases: [buildCase({ id: 'a' }), buildCase({ id: 'b' })],
          });
          database.failStatement(failingStatementOffset);

          await Promise.allSettled(
            calls.map(([name, ...parameters]) =>
              actions[name](...parameters).then(() => committedActionNames.add(name)),
            ),
          );

          expect(getRecords()).toEqual(
            await loadStoredRecords(await TestDatabase.open(database.exportFile())),
          );
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 200 },
    );

    expect(committedActionNames).toEqual(new Set(Object.keys(ARGUMENTS_BY_ACTION)));
  });
});
