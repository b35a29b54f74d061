import { createTestStore } from '../../../test/support/testStore';
import { parseClientTable } from '../../domain/clientTable/parseClientTable';

describe('importClients', () => {
  it('adds nothing when it is repeated', async () => {
    const { actions, getRecords } = await createTestStore();
    const rows = [parseClientTable('商号,決算月\n青葉,3').rows[0].fields];

    await actions.importClients(rows, { areOverdueReportsFiled: false });
    await actions.importClients(rows, { areOverdueReportsFiled: false });

    expect(getRecords().clientCases).toHaveLength(1);
  });
});
