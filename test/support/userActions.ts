import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { ROW_EXIT_DURATION_MS } from '../../src/screens/deadlines/list/useFilingFlow';
import { advanceTime } from './renderApp';

type Name = string | RegExp;

async function tapElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function getCheckbox(name: Name) {
  return screen.getByRole('checkbox', { name });
}

export function getOption(name: Name) {
  return screen.getByRole('radio', { name });
}

export async function tapButton(name: Name) {
  await tapElement(getButton(name));
}

export async function tapCheckbox(name: Name) {
  await tapElement(getCheckbox(name));
}

export async function selectOption(name: Name) {
  await tapElement(getOption(name));
}

export async function openTab(name: string) {
  await tapElement(screen.getByLabelText(name));
}

export async function enterText(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Opens a date field and answers as the platform's native picker does. `time` is in the device's zone. */
export async function pickDate(label: string, date: string, time = '12:00') {
  const timestamp = new Date(`${date}T${time}`).getTime();
  if (Platform.OS === 'android') {
    NativeModules.RNCDatePicker.open.mockResolvedValueOnce({
      action: 'dateSetAction',
      timestamp,
      utcOffset: 0,
    });
    await tapButton(label);
  } else {
    await tapButton(label);
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent: { timestamp } });
    await tapButton('Done');
  }
}

export function listDeadlineRows() {
  return screen.queryAllByLabelText(/, Due /);
}

export function listDeadlineLabels(): string[] {
  return listDeadlineRows().map((row) => row.props.accessibilityLabel);
}

/** Uses the row's accessibility action. The swipe itself needs layout, so the browser tests cover it. */
export async function openFilingSheet(rowName: RegExp) {
  fireEvent(screen.getByLabelText(rowName), 'accessibilityAction', {
    nativeEvent: { actionName: 'markFiled' },
  });
  await advanceTime(0);
}

export async function fileDeadline(rowName: RegExp) {
  await openFilingSheet(rowName);
  await tapButton('Mark filed');
  await advanceTime(ROW_EXIT_DURATION_MS);
}

export async function openClient(tradeName = 'Aoba Construction') {
  await openTab('Clients');
  await tapButton(tradeName);
}

export async function openClientEditor() {
  await openClient();
  await tapButton('Edit');
}

export async function selectYearEndMonth(monthName: string) {
  await tapButton('Year-end month');
  await selectOption(monthName);
}

/** Opens the form for a new client and fills it in with a March year-end. */
export async function fillNewClient({ licenseDate }: { licenseDate?: string } = {}) {
  await tapButton('Add client');
  await enterText('Trade name', 'Aoba Construction');
  if (licenseDate) await pickDate('License date', licenseDate);
  await selectYearEndMonth('March');
}

export async function openTool(toolName: 'Self-check' | 'Fee quote') {
  await openTab('Calculate');
  await tapButton(toolName);
}

export async function typeDeleteConfirmation(confirmationText = 'DELETE') {
  await openTab('Settings');
  await tapButton('Delete all');
  await enterText('Type DELETE to confirm', confirmationText);
}

export async function previewImport(text: string) {
  await openTab('Settings');
  await tapButton('Paste clients from a spreadsheet');
  await enterText('Pasted table', text);
  await tapButton('Check');
}
