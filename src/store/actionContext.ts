import type { StoreApi } from 'zustand/vanilla';

import type { Repository } from '../database/repository';
import { updateClientCase } from '../domain/records';
import type { ClientCase, Records, Timestamp } from '../domain/types';
import type { AppServices } from '../services/types';
import type { AppState } from './appState';

export type StoreServices = Pick<AppServices, 'getCurrentTime' | 'createId' | 'getDeviceLanguage'>;

export interface ActionContext {
  store: StoreApi<AppState>;
  createId: () => string;
  getTimestamp: () => Timestamp;
  /**
   * Queues `update`, applies it to the records that are current when its turn comes, and publishes the
   * result after the transaction commits. On failure it rejects and changes nothing.
   */
  commitRecords: (update: (records: Records) => Records) => Promise<void>;
  /** `commitRecords` for the case of one client. */
  commitCase: (clientId: string, update: (clientCase: ClientCase) => ClientCase) => Promise<void>;
}

export function createActionContext(
  store: StoreApi<AppState>,
  repository: Repository,
  services: StoreServices,
): ActionContext {
  let writeQueue: Promise<unknown> = Promise.resolve();

  function commitRecords(update: (records: Records) => Records): Promise<void> {
    const write = writeQueue.then(async () => {
      const previous = store.getState().records;
      const next = update(previous);
      await repository.saveRecords(previous, next);
      store.setState({ records: next });
    });
    // The caller receives a rejection through `write`; later writes only wait for it to settle.
    writeQueue = Promise.allSettled([write]);
    return write;
  }

  return {
    store,
    createId: services.createId,
    getTimestamp: () => services.getCurrentTime().toISOString(),
    commitRecords,
    commitCase: (clientId, update) => commitRecords((records) => updateClientCase(records, clientId, update)),
  };
}
