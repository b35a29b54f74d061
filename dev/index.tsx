import '../global.css';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { convertToCalendarDate, convertToLocalNoon } from '../src/domain/calendarDate';
import { deviceServices } from '../src/services/deviceServices';
import { memoizeAsync } from '../src/services/memoizeAsync';
import type { AppServices } from '../src/services/types';
import { BrowserDatePicker } from './BrowserDatePicker';
import { openDevDatabase } from './openDevDatabase';
import { readEnvironmentOptions, readUrlOptions } from './options';
import { showSharedText } from './showSharedText';

const isBrowser = Platform.OS === 'web';
const options = isBrowser ? readUrlOptions() : readEnvironmentOptions();

const clockAndLanguage: Pick<AppServices, 'getCurrentTime' | 'getDeviceLanguage'> = {
  getCurrentTime: () => (options.today ? convertToLocalNoon(options.today) : deviceServices.getCurrentTime()),
  getDeviceLanguage: () => options.lang ?? deviceServices.getDeviceLanguage(),
};

const services: AppServices = {
  ...deviceServices,
  ...clockAndLanguage,
  ...(isBrowser && { DatePicker: BrowserDatePicker, shareText: showSharedText }),
  openDatabase: memoizeAsync(() =>
    openDevDatabase(options, {
      today: convertToCalendarDate(clockAndLanguage.getCurrentTime()),
      language: clockAndLanguage.getDeviceLanguage(),
    }),
  ),
};

registerRootComponent(() => <App services={services} />);
