import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Repository } from '../database/repository';
import { convertToCalendarDate } from '../domain/calendarDate';
import { createActionContext, type StoreServices } from './actionContext';
import { type CalculateActions, createCalculateActions } from './actions/calculateActions';
import { type CaseworkActions, createCaseworkActions } from './actions/caseworkActions';
import { type ChecklistActions, createChecklistActions } from './actions/checklistActions';
import { type ClientActions, createClientActions } from './actions/clientActions';
import { createSettingsActions, type SettingsActions } from './actions/settingsActions';
import { createUiActions, type UiActions } from './actions/uiActions';
import { type AppState, type DeviceState, INITIAL_UI_STATE } from './appState';

export interface AppActions
  extends ClientActions, CaseworkActions, ChecklistActions, CalculateActions, SettingsActions, UiActions {
  /** Reads the date and the device language again. */
  refreshDeviceState: () => void;
}

export interface AppStore extends StoreApi<AppState> {
  actions: AppActions;
}

function readDeviceState(services: StoreServices): DeviceState {
  return {
    today: convertToCalendarDate(services.getCurrentTime()),
    deviceLanguage: services.getDeviceLanguage(),
  };
}

/** Loads every record from `repository` into a new store. */
export async function createAppStore(repository: Repository, services: StoreServices): Promise<AppStore> {
  const records = await repository.loadRecords();
  const store = createStore<AppState>(() => ({
    ...INITIAL_UI_STATE,
    ...readDeviceState(services),
    records,
    resetCount: 0,
  }));
  const context = createActionContext(store, repository, services);
  return {
    ...store,
    actions: {
      ...createClientActions(context),
      ...createCaseworkActions(context),
      ...createChecklistActions(context),
      ...createCalculateActions(context),
      ...createSettingsActions(context),
      ...createUiActions(context),
      refreshDeviceState: () => store.setState(readDeviceState(services)),
    },
  };
}
