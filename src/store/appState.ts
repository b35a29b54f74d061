import type { CalendarDate } from '../domain/calendarDate';
import type { StatusFilter } from '../domain/clientSearch';
import type { KindFilter } from '../domain/deadlineSections';
import type { Language, Records } from '../domain/types';

export interface SnackbarMessage {
  id: string;
  text: string;
  /** Reverses the action that the message confirms. */
  undo?: () => Promise<void>;
}

/** State that outlives a screen and is never stored. */
export interface UiState {
  clientQuery: string;
  statusFilter: StatusFilter;
  kindFilter: KindFilter;
  /** The table that the import preview shows. */
  pastedText: string;
  snackbarMessage: SnackbarMessage | null;
}

export interface DeviceState {
  today: CalendarDate;
  deviceLanguage: Language;
}

export interface AppState extends UiState, DeviceState {
  records: Records;
  /** Incremented by "Delete all". The navigation tree is keyed on it, which discards stacks and drafts. */
  resetCount: number;
}

export const INITIAL_UI_STATE: UiState = {
  clientQuery: '',
  statusFilter: 'all',
  kindFilter: 'all',
  pastedText: '',
  snackbarMessage: null,
};

export function selectLanguage({ records, deviceLanguage }: AppState): Language {
  return records.appMeta.language === 'device' ? deviceLanguage : records.appMeta.language;
}
