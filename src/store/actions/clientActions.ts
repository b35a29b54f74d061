import type { CalendarDate } from '../../domain/calendarDate';
import { getSearchKey } from '../../domain/clientSearch';
import { buildImportedCase } from '../../domain/clientTable/importedCase';
import type { RowFields } from '../../domain/clientTable/parseRow';
import { removeFiledMark, setFiledMark } from '../../domain/filing';
import { createClientCase, findClientCase, removeClient, updateClientCase } from '../../domain/records';
import { replaceClient } from '../../domain/renewal';
import type { ClientFields, FilingTarget } from '../../domain/types';
import type { ActionContext } from '../actionContext';

export interface ClientActions {
  /** Updates the client `clientId`, or adds it if no client has that id. */
  saveClient: (
    clientId: string,
    fields: ClientFields,
    options?: { isAnotherLicense: boolean },
  ) => Promise<void>;
  /** Adds the rows whose name and number match no stored client, so repeating it adds nothing. */
  importClients: (rows: readonly RowFields[], options: { areOverdueReportsFiled: boolean }) => Promise<void>;
  deleteClient: (clientId: string) => Promise<void>;
  markFiled: (clientId: string, target: FilingTarget, filedOn: CalendarDate) => Promise<void>;
  markUnfiled: (clientId: string, target: FilingTarget) => Promise<void>;
}

export function createClientActions({
  store,
  commitRecords,
  commitCase,
  createId,
  getTimestamp,
  commitDeletion,
}: ActionContext): ClientActions {
  return {
    saveClient: (clientId, fields, options) =>
      commitRecords((records) => {
        const updatedAt = getTimestamp();
        if (findClientCase(records, clientId)) {
          return updateClientCase(records, clientId, (clientCase) =>
            replaceClient(clientCase, { ...clientCase.client, ...fields, updatedAt }, options),
          );
        }
        const newCase = createClientCase({ ...fields, id: clientId, createdAt: updatedAt, updatedAt });
        return { ...records, clientCases: [...records.clientCases, newCase] };
      }),

    importClients: (rows, options) =>
      commitRecords((records) => {
        const context = { ...options, today: store.getState().today, createdAt: getTimestamp(), createId };
        const storedKeys = new Set(records.clientCases.map(({ client }) => getSearchKey(client)));
        const importedCases = rows
          .filter((fields) => !storedKeys.has(getSearchKey(fields)))
          .map((fields) => buildImportedCase(fields, context));
        return { ...records, clientCases: [...records.clientCases, ...importedCases] };
      }),

    deleteClient: (clientId) => commitDeletion((records) => removeClient(records, clientId)),

    markFiled: (clientId, target, filedOn) =>
      commitCase(clientId, (clientCase) => setFiledMark(clientCase, target, filedOn, createId)),

    markUnfiled: (clientId, target) =>
      commitCase(clientId, (clientCase) => removeFiledMark(clientCase, target)),
  };
}
