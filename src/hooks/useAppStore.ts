import { createContext } from 'react';
import { useStore } from 'zustand';

import type { CalendarDate } from '../domain/calendarDate';
import { findClientCase } from '../domain/records';
import type { ClientCase } from '../domain/types';
import type { AppState } from '../store/appState';
import type { AppActions, AppStore } from '../store/createAppStore';
import { useRequiredContext } from './useRequiredContext';

export const StoreContext = createContext<AppStore | null>(null);

export function useAppStore<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useRequiredContext(StoreContext, 'StoreContext'), selector);
}

export function useActions(): AppActions {
  return useRequiredContext(StoreContext, 'StoreContext').actions;
}

export function useToday(): CalendarDate {
  return useAppStore((state) => state.today);
}

export function useClientCases(): readonly ClientCase[] {
  return useAppStore((state) => state.records.clientCases);
}

/** Returns undefined when there is no `clientId` or the client has been deleted. */
export function useClientCase(clientId: string | null | undefined): ClientCase | undefined {
  return useAppStore((state) => findClientCase(state.records, clientId));
}
