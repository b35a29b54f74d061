import { randomUUID } from 'node:crypto';

import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../../src/App';
import type { Language, Records } from '../../src/domain/types';
import { NativeDatePicker } from '../../src/services/NativeDatePicker';
import type { AppServices } from '../../src/services/types';
import { silenceWarnings } from './console';
import { type TestDatabase } from './TestDatabase';
import { createSeededDatabase, loadStoredRecords } from './testStore';

interface RenderOptions extends Partial<Records> {
  /** A local date, taken at noon, or a local date and time. */
  now?: string;
  deviceLanguage?: Language;
  database?: TestDatabase;
  services?: Partial<AppServices>;
}

export const WRITE_ERROR = 'Could not save — storage full or unavailable';

afterEach(() => {
  jest.useRealTimers();
});

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app on real SQLite, with the native date picker and a fake clock and share sheet. */
export async function renderApp({
  now = '2026-08-03',
  deviceLanguage = 'en',
  database: givenDatabase,
  services: serviceOverrides,
  ...records
}: RenderOptions = {}) {
  const database = givenDatabase ?? (await createSeededDatabase(records));
  jest.useFakeTimers({
    now: new Date(now.includes('T') ? now : `${now}T12:00`),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  jest.mocked(AppState.addEventListener).mockClear();
  const shareText = jest.fn().mockResolvedValue(undefined);
  const services = {
    openDatabase: async () => database,
    getCurrentTime: () => new Date(),
    getDeviceLanguage: () => deviceLanguage,
    createId: randomUUID,
    shareText,
    DatePicker: NativeDatePicker,
    ...serviceOverrides,
  };

  async function startApp() {
    render(<App services={services} />);
    await advanceTime(0);
  }

  await startApp();
  return {
    database,
    shareText,
    loadRecords: () => loadStoredRecords(database),
    failWrites() {
      silenceWarnings();
      database.setReadOnly(true);
    },
    async restartApp() {
      screen.unmount();
      await startApp();
    },
    /** Moves the clock without running timers, as happens in the background, and focuses the app. */
    async resumeAppAt(localDateTime: string) {
      jest.setSystemTime(new Date(localDateTime));
      await act(async () => {
        for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
      });
    },
  };
}
