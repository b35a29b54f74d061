import { screen } from '@testing-library/react-native';

import { buildCase, buildSelfCheckResults } from '../support/builders';
import { renderApp } from '../support/renderApp';
import {
  fillNewClient,
  getButton,
  getCheckbox,
  getOption,
  openClient,
  openTab,
  openTool,
  selectOption,
  tapButton,
  tapCheckbox,
} from '../support/userActions';

async function checkNetAssets(records = {}) {
  const app = await renderApp(records);
  await openTool('Self-check');
  await selectOption('Financial basis');
  await tapCheckbox('Net assets of ¥5M or more');
  return app;
}

describe('self-check', () => {
  it('counts the confirmed items', async () => {
    await checkNetAssets();

    expect(screen.getByText('1 of 3 confirmed')).toBeOnTheScreen();
  });

  it('says that one item of the group is enough', async () => {
    await checkNetAssets();

    expect(screen.getByText('Any one')).toBeOnTheScreen();
  });

  it.each([
    ['Special', 'General'],
    ['Dedicated engineer', 'Financial basis'],
  ])('keeps a checked item after switching to %s and back to %s', async (otherOption, originalOption) => {
    await checkNetAssets();

    await selectOption(otherOption);
    await selectOption(originalOption);

    expect(getCheckbox('Net assets of ¥5M or more')).toBeChecked();
  });

  it('appears on the page of the client that it is saved to', async () => {
    await checkNetAssets({ clientCases: [buildCase()] });

    await tapButton('Save to client');
    await selectOption('Aoba Construction');

    await openClient();
    await tapButton('Quotes and self-checks');
    expect(getButton(/Financial basis 1\/3/)).toBeOnTheScreen();
  });

  it('reopens a saved self-check on its answered area', async () => {
    await renderApp({ selfCheckResults: buildSelfCheckResults({ checkedIds: ['generalNetAssets'] }) });
    await openTab('Calculate');
    await selectOption('Self-checks (1)');

    await tapButton('No client');

    expect(getCheckbox('Net assets of ¥5M or more')).toBeChecked();
  });

  it('deletes a saved self-check', async () => {
    await renderApp({ selfCheckResults: buildSelfCheckResults() });
    await openTab('Calculate');
    await selectOption('Self-checks (1)');
    await tapButton('No client');

    await tapButton('Delete self-check');
    await tapButton('Delete');

    expect(getOption('Self-checks (0)')).toBeOnTheScreen();
  });

  it('is saved to a client that is added from the picker', async () => {
    const { loadRecords } = await checkNetAssets();
    await tapButton('Save to client');

    await fillNewClient();
    await tapButton('Save');
    await screen.findByText('Self-check saved');

    const { clientCases, selfCheckResults } = await loadRecords();
    expect(selfCheckResults[0].clientId).toBe(clientCases[0].client.id);
  });
});
