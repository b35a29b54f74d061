import { screen } from '@testing-library/react-native';

import { buildCase } from '../support/builders';
import { renderApp } from '../support/renderApp';
import {
  enterText,
  getButton,
  openClient,
  openClientEditor,
  openTab,
  selectOption,
  tapButton,
} from '../support/userActions';

const renewalFiledCase = buildCase({
  licenseDate: '2021-06-10',
  filedMarks: [{ kind: 'renewal', periodKey: '2026-06-09' }],
});

describe('client list', () => {
  const clientCases = [buildCase({ status: 'retainer' }), buildCase({ tradeName: '株式会社ＵＤ建設' })];

  it('narrows to the clients that match the search', async () => {
    await renderApp({ clientCases });
    await openTab('Clients');

    await enterText('Search by name or number', 'ud');

    expect(getButton('株式会社ＵＤ建設')).toBeOnTheScreen();
    expect(screen.queryByText('Aoba Construction')).not.toBeOnTheScreen();
  });

  it('offers to show all clients when the status filter matches none', async () => {
    await renderApp({ clientCases });
    await openTab('Clients');
    await selectOption('Prospect');

    await tapButton('Show all clients');

    expect(screen.getByText('2 clients')).toBeOnTheScreen();
  });

  it.each([
    ['Renewal filed, awaiting the new license date', renewalFiledCase],
    ['No license date: deadlines are not tracked', buildCase({ licenseDate: null })],
    ['No deadlines', buildCase({ licenseDate: null, status: 'prospect' })],
  ])('shows "%s"', async (expectedText, clientCase) => {
    await renderApp({ clientCases: [clientCase] });

    await openTab('Clients');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('client page', () => {
  it('files a deadline with its button', async () => {
    await renderApp({ clientCases: [buildCase()] });
    await openClient();

    await tapButton('Mark filed: Renewal');
    await tapButton('Mark filed');

    expect(screen.getByText('Renewal filed, awaiting the new license date')).toBeOnTheScreen();
  });

  it('starts the next term on the day after the old expiry', async () => {
    await renderApp({ clientCases: [renewalFiledCase] });
    await openClient();

    await tapButton('Enter the new license date');
    await tapButton('Save');

    expect(screen.getByText('Jun 10, 2026 (Reiwa 8)')).toBeOnTheScreen();
  });

  it('says that overdue reports must be filed before the renewal', async () => {
    await renderApp({ clientCases: [buildCase({ firstTrackedPeriodEnd: '2026-03-31' })] });

    await openClient();

    expect(
      screen.getByText('Overdue reports and notices must be filed before the renewal.'),
    ).toBeOnTheScreen();
  });

  it('says that the client was deleted from another tab', async () => {
    await renderApp({ clientCases: [buildCase()] });
    await tapButton(/Renewal, Due/);
    await openClientEditor();
    await tapButton('Delete client');
    await tapButton('Delete');

    await openTab('Deadlines');

    expect(screen.getByText('This record was deleted')).toBeOnTheScreen();
  });
});
