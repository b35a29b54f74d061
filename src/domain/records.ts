import type { Client, ClientCase, Records, Schedule } from './types';

export const EMPTY_RECORDS: Records = {
  clientCases: [],
  quotes: [],
  selfCheckResults: [],
  feeDefaults: [],
  appMeta: { disclaimerAccepted: false, language: 'device' },
};

export function createClientCase(client: Client): ClientCase {
  return { client, filedMarks: [], changes: [], checklists: [], schedules: [] };
}

export function findClientCase(
  records: Records,
  clientId: string | null | undefined,
): ClientCase | undefined {
  return records.clientCases.find(({ client }) => client.id === clientId);
}

export function findSchedule(records: Records, scheduleId: string | undefined): Schedule | undefined {
  return records.clientCases.flatMap(({ schedules }) => schedules).find(({ id }) => id === scheduleId);
}

export function updateClientCase(
  records: Records,
  clientId: string,
  update: (clientCase: ClientCase) => ClientCase,
): Records {
  const storedCase = findClientCase(records, clientId);
  if (!storedCase) throw new RangeError(`clientId must identify a stored client, got ${clientId}`);
  return {
    ...records,
    clientCases: records.clientCases.map((clientCase) =>
      clientCase === storedCase ? update(clientCase) : clientCase,
    ),
  };
}

function clearClientId<Row extends { clientId: string | null }>(
  rows: readonly Row[],
  clientId: string,
): Row[] {
  return rows.map((row) => (row.clientId === clientId ? { ...row, clientId: null } : row));
}

/** Removes a client's case. Its quotes and self-checks remain, without a client. */
export function removeClient(records: Records, clientId: string): Records {
  return {
    ...records,
    clientCases: records.clientCases.filter(({ client }) => client.id !== clientId),
    quotes: clearClientId(records.quotes, clientId),
    selfCheckResults: clearClientId(records.selfCheckResults, clientId),
  };
}
