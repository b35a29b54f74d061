import { screen } from '@testing-library/react-native';

import { buildCase, buildCheckedItem, buildQuote, buildSelfCheckResults } from '../support/builders';
import { renderApp, WRITE_ERROR } from '../support/renderApp';
import { TestDatabase } from '../support/TestDatabase';
import {
  enterText,
  openClient,
  openTab,
  previewImport,
  selectOption,
  tapButton,
  tapCheckbox,
  typeDeleteConfirmation,
} from '../support/userActions';

const records = {
  clientCases: [
    buildCase({
      id: 'client',
      filedMarks: [{ periodKey: '2026-03-31', filedOn: '2026-07-01' }],
      changes: [{ description: 'New director' }],
      schedules: [{}],
      checklists: [
        { procedure: 'new', items: [{ id: 'seal', label: 'Seal', checked: true, custom: true }] },
        { procedure: 'fiscal', periodKey: '2026-03-31', items: [buildCheckedItem('balanceSheet')] },
      ],
    }),
  ],
  quotes: [buildQuote({ clientId: 'client' })],
  selfCheckResults: buildSelfCheckResults({ clientId: 'client' }),
};

/** A step is the name of a button to tap, or a function. Each sequence starts on the client page. */
const STEPS_BY_WRITE = {
  'saving a client': ['Edit', 'Save'],
  'deleting a client': ['Edit', 'Delete client', 'Delete'],
  'marking a deadline filed': ['Mark filed: Renewal', 'Mark filed'],
  'removing a filed mark': ['Filing history', 'Filed Jul 1', 'Mark as not filed'],
  'undoing a filing': ['Mark filed: Renewal', 'Mark filed', 'Undo'],
  'saving a change': ['Changes', 'Log a change', 'Save'],
  'deleting a change': ['Changes', /New director/, 'Delete change', 'Delete'],
  'saving a schedule': ['Schedules', 'Plan a schedule', 'Generate', 'Save to client'],
  'deleting a schedule': ['Schedules', /Notice around/, 'Delete schedule', 'Delete'],
  'checking a document': [/^New: /, () => tapCheckbox('License application')],
  'adding a custom item': [/^New: /, 'Add item', () => enterText('Document name', 'Photo'), 'Add'],
  'removing a custom item': [/^New: /, 'Remove Seal'],
  'clearing a checklist': [/^New: /, 'Clear', 'Clear ticks'],
  'keeping items of another period': [/^Fiscal report: /, 'Keep ticks'],
  'saving a quote': ['Quotes and self-checks', '¥90,000', 'Save'],
  'deleting a quote': ['Quotes and self-checks', '¥90,000', 'Delete quote', 'Delete'],
  'saving a self-check': ['Quotes and self-checks', /Financial basis/, 'Save to client'],
  'deleting a self-check': ['Quotes and self-checks', /Financial basis/, 'Delete self-check', 'Delete'],
  'importing clients': [() => previewImport('Name,Year-end\nMinato,6'), 'Add 1 client'],
  'saving the language': [() => openTab('Settings'), 'Language', () => selectOption('日本語')],
  'saving fee defaults': [
    () => openTab('Settings'),
    'Fee defaults',
    () => enterText('Governor · New', '1'),
    'Save',
  ],
  'deleting all data': [() => typeDeleteConfirmation(), 'Delete all'],
};

function runStep(step) {
  return typeof step === 'function' ? step() : tapButton(step);
}

describe('a failed write', () => {
  it.each(Object.entries(STEPS_BY_WRITE))('is reported when %s', async (_description, steps) => {
    const { failWrites } = await renderApp(records);
    await openClient();
    for (const step of steps.slice(0, -1)) await runStep(step);
    failWrites();

    await runStep(steps.at(-1));

    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
  });

  it('is reported when accepting the disclaimer', async () => {
    const { failWrites } = await renderApp({ database: await TestDatabase.open() });
    failWrites();

    await tapButton('I understand');

    expect(screen.getByText(WRITE_ERROR)).toBeOnTheScreen();
  });
});
