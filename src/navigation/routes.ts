import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CalendarDate } from '../domain/calendarDate';
import type { Procedure } from '../domain/types';

/** The screens of a tab's stack. Every tab has the same ones, apart from what `TabHome` shows. */
export type TabStackParams = {
  TabHome: undefined;
  ClientProfile: { clientId: string };
  Checklist: { clientId: string; procedure: Procedure };
  YearAhead: undefined;
  ScheduleEditor: { clientId?: string; scheduleId?: string };
  SelfCheck: { clientId?: string; interviewId?: string };
  QuoteEditor: { clientId?: string; quoteId?: string };
  Disclaimer: undefined;
  AppInfo: undefined;
  RegisterExport: undefined;
};

export type TabName = 'clients' | 'deadlines' | 'calculate' | 'settings';
export type TabParams = Record<TabName, NavigatorScreenParams<TabStackParams> | undefined>;

/** The screens that cover the tab bar. */
export type RootStackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ClientEditor: {
    clientId?: string;
    prefilledLicenseDate?: CalendarDate;
    focusesNotes?: boolean;
    /** From a client picker: the id and initial name of the new client. Saving then returns to the picker. */
    pickerRequest?: { clientId: string; tradeName: string };
  };
  ChangeEditor: { clientId: string; changeId?: string };
  FeeDefaults: undefined;
  ImportPaste: undefined;
  ImportPreview: undefined;
};

type AppParams = TabStackParams & RootStackParams;

export type AppNavigation = NativeStackNavigationProp<AppParams>;
export type RouteProps<Name extends keyof AppParams> = Pick<NativeStackScreenProps<AppParams, Name>, 'route'>;

export const STACK_SCREEN_OPTIONS = { headerShown: false, animation: 'slide_from_right' } as const;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
