import { screen } from '@testing-library/react-native';

import { EMPTY_RECORDS } from '../../src/domain/records';
import { buildCase, buildQuote, buildSelfCheckResults } from '../support/builders';
import { renderApp } from '../support/renderApp';
import {
  enterText,
  fillNewClient,
  getButton,
  getOption,
  openTab,
  openTool,
  selectOption,
  tapButton,
  tapCheckbox,
  typeDeleteConfirmation,
} from '../support/userActions';

const feeDefaults = [{ id: 'governor:new', amountYen: 95_000 }];

async function openSetting(rowName, records = {}) {
  const app = await renderApp(records);
  await openTab('Settings');
  await tapButton(rowName);
  return app;
}

describe('settings', () => {
  it('prefills new quotes with an edited fee default', async () => {
    await openSetting('Fee defaults');

    await enterText('Governor · New', '95,000');
    await tapButton('Save');

    await openTool('Fee quote');
    expect(screen.getByLabelText('Statutory fee')).toHaveDisplayValue('95000');
  });

  it('resets the fee defaults', async () => {
    const { loadRecords } = await openSetting('Fee defaults', { feeDefaults });

    await tapButton('Reset to the standard fees');
    await tapButton('Save');

    expect((await loadRecords()).feeDefaults).toEqual([]);
  });

  it('keeps the selected language after a restart', async () => {
    const { restartApp } = await openSetting('Language');
    await selectOption('日本語');

    await restartApp();

    expect(screen.getByText('顧客はまだ登録されていません')).toBeOnTheScreen();
  });

  it('shows the date of the legal content', async () => {
    await openSetting('App info');

    expect(screen.getByText('Jan 9, 2027')).toBeOnTheScreen();
  });
});

describe('delete all', () => {
  it('stays disabled until the whole word is typed', async () => {
    await renderApp();

    await typeDeleteConfirmation('DELET');

    expect(getButton('Delete all')).toBeDisabled();
  });

  it('accepts the word in full width', async () => {
    await renderApp();

    await typeDeleteConfirmation('ＤＥＬＥＴＥ');

    expect(getButton('Delete all')).toBeEnabled();
  });

  it('keeps only the fee defaults and the accepted disclaimer', async () => {
    const { loadRecords } = await renderApp({
      feeDefaults,
      clientCases: [buildCase()],
      quotes: [buildQuote()],
      selfCheckResults: buildSelfCheckResults(),
    });
    await typeDeleteConfirmation();

    await tapButton('Delete all');

    expect(await loadRecords()).toEqual({
      ...EMPTY_RECORDS,
      feeDefaults,
      appMeta: { disclaimerAccepted: true, language: 'device' },
    });
  });

  it('resets the fee defaults when asked to', async () => {
    const { loadRecords } = await renderApp({ feeDefaults });
    await typeDeleteConfirmation();

    await tapCheckbox('Reset the fee defaults too');
    await tapButton('Delete all');

    expect((await loadRecords()).feeDefaults).toEqual([]);
  });

  it('discards a draft that is open in another tab', async () => {
    await renderApp();
    await openTool('Fee quote');
    await enterText('Line 1 amount', '5000');
    await typeDeleteConfirmation();

    await tapButton('Delete all');

    await openTab('Calculate');
    expect(screen.getByRole('heading', { name: 'Calculate' })).toBeOnTheScreen();
  });

  it('clears the filters', async () => {
    await renderApp({ clientCases: [buildCase()] });
    await selectOption('Change notice');
    await typeDeleteConfirmation();

    await tapButton('Delete all');

    await fillNewClient({ licenseDate: '2024-06-10' });
    await tapButton('Save');
    await openTab('Deadlines');
    expect(getOption('All')).toBeChecked();
  });
});
