import { screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { convertToCalendarDate } from '../../src/domain/calendarDate';
import { buildCase } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { setTimeZone } from '../support/timeZone';
import {
  fillNewClient,
  getButton,
  openClientEditor,
  openFilingSheet,
  pickDate,
  tapButton,
} from '../support/userActions';

/** Returns the dates that were last passed to the platform's native picker. */
function getNativeDates() {
  const options =
    Platform.OS === 'android'
      ? NativeModules.RNCDatePicker.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('RNDateTimePicker').props;
  const [initial, minimum, maximum] = [
    options.value ?? options.date,
    options.minimumDate,
    options.maximumDate,
  ].map((timestamp) => convertToCalendarDate(new Date(timestamp)));
  return { initial, minimum, maximum };
}

async function openAndCancelPicker(label) {
  if (Platform.OS === 'android')
    NativeModules.RNCDatePicker.open.mockResolvedValueOnce({ action: 'dismissedAction' });
  await tapButton(label);
  if (Platform.OS === 'ios') await tapButton('Cancel');
}

describe('native date picker', () => {
  it.each([
    ['Asia/Tokyo', '00:30', -540],
    ['America/Los_Angeles', '00:30', 420],
    ['America/Los_Angeles', '23:30', 420],
  ])('stores a date picked in %s at %s as picked', async (timeZone, time, expectedOffsetMinutes) => {
    setTimeZone(timeZone);
    const { loadRecords } = await renderApp({ now: `2026-08-03T${time}` });
    expect(new Date().getTimezoneOffset()).toBe(expectedOffsetMinutes);
    await fillNewClient();

    await pickDate('License date', '2021-06-10', time);
    await tapButton('Save');

    expect((await loadRecords()).clientCases[0].client.licenseDate).toBe('2021-06-10');
  });

  it('opens on the stored date and always passes both bounds', async () => {
    setTimeZone('America/Los_Angeles');
    await renderApp({ clientCases: [buildCase({ licenseDate: '2021-06-10' })] });
    await openClientEditor();

    await tapButton('License date');

    expect(getNativeDates()).toEqual({ initial: '2021-06-10', minimum: '1989-01-08', maximum: '2099-12-31' });
  });

  it('limits the filed date of a report to the days from its year-end to today', async () => {
    await renderApp({ now: '2026-08-03', clientCases: [buildCase({ firstTrackedPeriodEnd: '2026-03-31' })] });
    await openFilingSheet(/Fiscal report, Due/);

    await tapButton('Filed on');

    expect(getNativeDates()).toEqual({ initial: '2026-08-03', minimum: '2026-04-01', maximum: '2026-08-03' });
  });

  it('leaves the field unchanged when it is cancelled', async () => {
    await renderApp();
    await tapButton('Add client');

    await openAndCancelPicker('License date');

    expect(getButton('License date')).toHaveAccessibilityValue({ text: 'Choose a date' });
  });

  it('opens again after it was cancelled', async () => {
    await renderApp();
    await tapButton('Add client');
    await openAndCancelPicker('License date');

    await pickDate('License date', '2021-06-10');

    expect(getButton('License date')).toHaveAccessibilityValue({ text: 'Jun 10, 2021 (Reiwa 3)' });
  });
});
