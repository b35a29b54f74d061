import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { Share } from 'react-native';

import { memoizeAsync } from './memoizeAsync';
import { NativeDatePicker } from './NativeDatePicker';
import type { AppServices } from './types';

export const deviceServices: AppServices = {
  // On Android, opening the file a second time, as after a remount, invalidates the first handle.
  openDatabase: memoizeAsync(() => openDatabaseAsync('kyokacho.db')),
  getCurrentTime: () => new Date(),
  getDeviceLanguage: () => (getLocales()[0].languageCode === 'ja' ? 'ja' : 'en'),
  createId: randomUUID,
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  DatePicker: NativeDatePicker,
};
