import { groupByKey } from '../domain/collections';
import type { ClientCase } from '../domain/types';
import type { SqlDatabase } from './sqlDatabase';
import { subtractItems, type Table } from './table';
import { changesTable, checklistsTable, clientsTable, filedMarksTable, schedulesTable } from './tables';

function groupByClientId<Row extends { clientId: string }>(rows: readonly Row[]): Map<string, Row[]> {
  return groupByKey(rows, ({ clientId }) => clientId);
}

export async function selectClientCases(database: SqlDatabase): Promise<ClientCase[]> {
  const clients = await clientsTable.selectRows(database);
  const filedMarks = groupByClientId(await filedMarksTable.selectRows(database));
  const changes = groupByClientId(await changesTable.selectRows(database));
  const checklists = groupByClientId(await checklistsTable.selectRows(database));
  const schedules = groupByClientId(await schedulesTable.selectRows(database));
  return clients.map((client) => ({
    client,
    filedMarks: filedMarks.get(client.id) ?? [],
    changes: changes.get(client.id) ?? [],
    checklists: checklists.get(client.id) ?? [],
    schedules: schedules.get(client.id) ?? [],
  }));
}

/** Compares rows only within the cases that were added, replaced or removed. */
export async function syncClientCases(
  database: SqlDatabase,
  previousCases: readonly ClientCase[],
  nextCases: readonly ClientCase[],
): Promise<void> {
  const outdatedCases = subtractItems(previousCases, nextCases);
  const updatedCases = subtractItems(nextCases, previousCases);

  function syncTable<Row>(
    table: Table<Row>,
    listRows: (clientCase: ClientCase) => readonly Row[],
  ): Promise<void> {
    return table.syncRows(database, outdatedCases.flatMap(listRows), updatedCases.flatMap(listRows));
  }

  await syncTable(clientsTable, ({ client }) => [client]);
  await syncTable(filedMarksTable, ({ filedMarks }) => filedMarks);
  await syncTable(changesTable, ({ changes }) => changes);
  await syncTable(checklistsTable, ({ checklists }) => checklists);
  await syncTable(schedulesTable, ({ schedules }) => schedules);
}
