import { screen } from '@testing-library/react-native';

import { buildCase } from '../support/builders';
import { silenceWarnings } from '../support/console';
import { renderApp } from '../support/renderApp';
import { TestDatabase } from '../support/TestDatabase';
import { createSeededDatabase } from '../support/testStore';
import { tapButton } from '../support/userActions';

describe('start-up', () => {
  it('shows the disclaimer only once', async () => {
    const { restartApp } = await renderApp({ database: await TestDatabase.open() });
    await tapButton('I understand');

    await restartApp();

    expect(screen.getByText('No clients yet')).toBeOnTheScreen();
  });

  it('opens on Deadlines when there are clients', async () => {
    await renderApp({ clientCases: [buildCase()] });

    expect(screen.getByRole('heading', { name: 'Deadlines' })).toBeOnTheScreen();
  });

  it('follows a Japanese device', async () => {
    await renderApp({
      deviceLanguage: 'ja',
      now: '2026-08-01',
      clientCases: [buildCase({ firstTrackedPeriodEnd: '2026-03-31' })],
    });

    expect(screen.getByText('1日超過')).toBeOnTheScreen();
  });

  it('opens after Retry when the first attempt fails', async () => {
    silenceWarnings();
    const openDatabase = jest
      .fn()
      .mockRejectedValueOnce(new Error('disk I/O error'))
      .mockResolvedValue(await createSeededDatabase());
    await renderApp({ services: { openDatabase } });
    expect(screen.getByText('Could not open your data')).toBeOnTheScreen();

    await tapButton('Retry');

    expect(screen.getByText('No clients yet')).toBeOnTheScreen();
  });

  it('asks for an update when the database is from a newer release', async () => {
    silenceWarnings();
    const database = await createSeededDatabase();
    await database.execAsync('PRAGMA user_version = 999');

    await renderApp({ database });

    expect(screen.getByText('Update the app')).toBeOnTheScreen();
  });

  it('recovers from a rendering error with Retry', async () => {
    silenceWarnings('error');
    const DatePicker = () => {
      throw new Error('Injected rendering error');
    };
    await renderApp({ services: { DatePicker } });
    await tapButton('Add client');
    await tapButton('License date');

    await tapButton('Retry');

    expect(screen.getByText('No clients yet')).toBeOnTheScreen();
  });
});
