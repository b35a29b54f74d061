import { screen } from '@testing-library/react-native';

import { buildCase } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { enterText, openClient, pickDate, selectOption, tapButton } from '../support/userActions';

async function openGenerator() {
  const app = await renderApp({ clientCases: [buildCase({ authority: 'minister' })] });
  await tapButton('Schedule');
  return app;
}

async function openSavedSchedule() {
  const app = await renderApp({ clientCases: [buildCase({ schedules: [{}] })] });
  await openClient();
  await tapButton('Schedules');
  await tapButton('Notice around Jun 29, 2026');
  return app;
}

async function pickClient() {
  await tapButton('Client');
  await selectOption('Aoba Construction');
}

describe('schedule generator', () => {
  it('prefills 90 days when a minister client is picked', async () => {
    await openGenerator();

    await pickClient();

    expect(screen.getByLabelText('Processing days')).toHaveDisplayValue('90');
  });

  it('keeps processing days that the user has edited', async () => {
    await openGenerator();
    await enterText('Processing days', '45');

    await pickClient();

    expect(screen.getByLabelText('Processing days')).toHaveDisplayValue('45');
  });

  it.each(['0', '366', '1.5', ''])('rejects "%s" processing days in place', async (text) => {
    await openGenerator();

    await enterText('Processing days', text);
    await tapButton('Generate');

    expect(screen.getByText('Enter a whole number from 1 to 365.')).toBeOnTheScreen();
    expect(screen.queryByText('Requirement check')).not.toBeOnTheScreen();
  });

  it('says when the application falls on a closed day', async () => {
    await openGenerator();

    await pickDate('Base date', '2026-08-08');
    await tapButton('Generate');

    expect(screen.getByText('Closed day · last open day Fri, Sep 4')).toBeOnTheScreen();
  });

  it('asks for a client when saving without one', async () => {
    const { loadRecords } = await openGenerator();
    await selectOption('Minister');
    await tapButton('Generate');

    await tapButton('Save to client');
    await selectOption('Aoba Construction');

    expect((await loadRecords()).clientCases[0].schedules).toMatchObject([
      { baseDate: '2026-08-03', processingDays: 90 },
    ]);
  });

  it('stores nothing on Discard', async () => {
    const { loadRecords } = await openGenerator();
    await pickClient();
    await tapButton('Generate');

    await tapButton('Discard');

    expect((await loadRecords()).clientCases[0].schedules).toEqual([]);
  });

  it('updates a reopened schedule in place', async () => {
    const { loadRecords } = await openSavedSchedule();

    await enterText('Processing days', '60');
    await tapButton('Save to client');

    expect((await loadRecords()).clientCases[0].schedules).toMatchObject([{ processingDays: 60 }]);
  });

  it('deletes a reopened schedule', async () => {
    await openSavedSchedule();

    await tapButton('Delete schedule');
    await tapButton('Delete');

    expect(screen.getByText(/No schedules saved/)).toBeOnTheScreen();
  });

  it('shows the new dates before saving to a client of another authority', async () => {
    await openGenerator();
    await tapButton('Generate');

    await tapButton('Save to client');
    await selectOption('Aoba Construction');

    expect(screen.getByText('Mon, Nov 30, 2026')).toBeOnTheScreen();
  });
});
