import type { ComponentType } from 'react';

import type { SqlDatabase } from '../database/sqlDatabase';
import type { CalendarDate } from '../domain/calendarDate';
import type { Language } from '../domain/types';

export interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

/** Everything that the app needs from its host. The entry point passes the implementations in. */
export interface AppServices {
  openDatabase: () => Promise<SqlDatabase>;
  getCurrentTime: () => Date;
  getDeviceLanguage: () => Language;
  createId: () => string;
  /** Opens the share sheet. Resolves when the user shares or cancels, and rejects when it cannot open. */
  shareText: (text: string) => Promise<void>;
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
