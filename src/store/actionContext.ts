import type { StoreApi } from 'zustand/vanilla';

import type { Repository } from '../database/repository';
import { updateClientCase } from '../domain/records';
import type { ClientCase, Records, Timestamp } from '../domain/types';
import type { AppServices } from '../services/types';
import type { AppState } from './appState';

export type StoreServices = Pick<AppServices, 'getCurrentTime' | 'createId' | 'getDeviceLanguage'>;

type RecordsUpdate = (records: Records) => Records;

export interface ActionContext {
  store: StoreApi<AppState>;
  createId: () => string;
  getTimestamp: () => Timestamp;
  /**
   * Queues `update`, applies it to the records that are current when it is dequeued, and publishes the
   * result after the transaction commits. On failure it rejects and changes nothing.
   */
  commitRecords: (update: RecordsUpdate) => Promise<void>;
  /** `commitRecords`, followed by a compaction of the file, which the returned promise does not await. */
  commitDeletion: (update: RecordsUpdate) => Promise<void>;
  /** `commitRecords` for the case of one client. */
  commitCase: (clientId: string, update: (clientCase: ClientCase) => ClientCase) => Promise<void>;
}

export function createActionContext(
  store: StoreApi<AppState>,
  repository: Repository,
  services: StoreServices,
): ActionContext {
  let writeQueue: Promise<unknown> = Promise.resolve();

  function enqueueWrite(task: () => Promise<void>): Promise<void> {
    const write = writeQueue.then(task);
    // The caller receives a rejection through `write`; later writes only wait for it to settle.
    writeQueue = Promise.allSettled([write]);
    return write;
  }

  function commitRecords(update: RecordsUpdate): Promise<void> {
    return enqueueWrite(async () => {
      const previous = store.getState().records;
      const next = update(previous);
      await repository.saveRecords(previous, next);
      store.setState({ records: next });
    });
  }

  function commitDeletion(update: RecordsUpdate): Promise<void> {
    const write = commitRecords(update);
    // A failure does not undo the commit, and the next deletion compacts the whole file again.
    enqueueWrite(() => repository.compactFile()).catch((error: unknown) => {
      console.warn('Compacting the database file failed:', error);
    });
    return write;
  }

  return {
    store,
    createId: services.createId,
    getTimestamp: () => services.getCurrentTime().toISOString(),
    commitRecords,
    commitDeletion,
    commitCase: (clientId, update) => commitRecords((records) => updateClientCase(records, clientId, update)),
  };
}
