import * as fc from 'fast-check';

import { clientCaseArbitrary } from '../../test/support/arbitraries';
import { PROPERTY_OPTIONS } from '../../test/support/property';
import { createTestStore, loadStoredRecords } from '../../test/support/testStore';
import { listUnfiledChanges } from '../domain/changes';
import { getSearchKey } from '../domain/clientSearch';
import { reviewImport } from '../domain/clientTable/importReview';
import { parseClientTable } from '../domain/clientTable/parseClientTable';
import { compareStrings } from '../domain/collections';
import { listOpenDeadlines } from '../domain/deadlines';
import { listUnfiledPeriodEnds } from '../domain/fiscalPeriods';
import { getLicenseTerm } from '../domain/renewal';
import { LANGUAGES } from '../domain/types';
import { LOCALES } from '../i18n/locale';
import { formatRegisterParts } from '../i18n/registerText';

const TODAY = '2026-08-03';
const INTERNAL_FIELDS = {
  id: '',
  createdAt: '',
  updatedAt: '',
  firstTrackedPeriodEnd: '',
  priorPeriodEnds: [],
};

function describeClients(clientCases) {
  const sortedCases = clientCases.toSorted((left, right) =>
    compareStrings(getSearchKey(left.client), getSearchKey(right.client)),
  );
  return sortedCases.map((clientCase) => ({
    ...clientCase.client,
    ...INTERNAL_FIELDS,
    term: getLicenseTerm(clientCase),
    unfiledPeriodEnds: listUnfiledPeriodEnds(clientCase, TODAY),
    unfiledChanges: listUnfiledChanges(clientCase).map((change) => ({ ...change, id: '', clientId: '' })),
  }));
}

function describeDeadlines(clientCases) {
  return listOpenDeadlines(clientCases, TODAY)
    .map(({ clientCase, kind, dueDate, laterUnfiledCount }) => [
      clientCase.client.tradeName,
      kind,
      dueDate,
      laterUnfiledCount,
    ])
    .sort();
}

describe('export, then import into an empty app', () => {
  it.each(LANGUAGES)('gives the same clients and deadlines in the language %s', async (language) => {
    await fc.assert(
      fc.asyncProperty(fc.array(clientCaseArbitrary, { minLength: 1, maxLength: 6 }), async (clientCases) => {
        const { actions, database } = await createTestStore();
        const [{ text }] = formatRegisterParts(LOCALES[language], clientCases, TODAY);

        await actions.importClients(reviewImport(parseClientTable(text), [], TODAY).readyFields, {
          areOverdueReportsFiled: true,
        });

        const { clientCases: importedCases } = await loadStoredRecords(database);
        expect(describeClients(importedCases)).toEqual(describeClients(clientCases));
        expect(describeDeadlines(importedCases)).toEqual(describeDeadlines(clientCases));
      }),
      { ...PROPERTY_OPTIONS, numRuns: 300 },
    );
  });
});
