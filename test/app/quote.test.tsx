import { screen } from '@testing-library/react-native';

import { buildCase, buildQuote } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { enterText, getOption, openTab, openTool, selectOption, tapButton } from '../support/userActions';

async function openNewQuote(records = {}) {
  const app = await renderApp(records);
  await openTool('Fee quote');
  return app;
}

describe('fee quote', () => {
  it('totals full-width input as ¥315,000', async () => {
    await openNewQuote();

    await enterText('Statutory fee', '９５０００');
    await enterText('Line 1 amount', '２００，０００');
    await enterText('Tax on office fees', '１０');

    expect(screen.getByText('¥315,000')).toBeOnTheScreen();
  });

  it.each([
    ['Line 1 amount', '-1', /Enter whole yen/],
    ['Line 1 amount', '1.5', /Enter whole yen/],
    ['Statutory fee', '100000000', /Enter whole yen/],
    ['Statutory fee', '', /Enter an amount/],
    ['Tax on office fees', '101', /Enter a rate/],
  ])('blocks Save and Share while %s is "%s"', async (label, text, expectedMessage) => {
    const { shareText, loadRecords } = await openNewQuote();
    await enterText(label, text);

    await tapButton('Save');
    await tapButton('Share');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(shareText).not.toHaveBeenCalled();
    expect((await loadRecords()).quotes).toEqual([]);
  });

  it('leaves an erased amount empty, with no error, while it is edited', async () => {
    await openNewQuote();

    await enterText('Statutory fee', '');

    expect(screen.getByLabelText('Statutory fee')).toHaveDisplayValue('');
    expect(screen.queryByText(/^Enter |NaN/)).not.toBeOnTheScreen();
  });

  it('prefills the fee of the selected authority', async () => {
    await openNewQuote();

    await selectOption('Minister');

    expect(screen.getByLabelText('Statutory fee')).toHaveDisplayValue('150000');
  });

  it('resets to the fee default from Settings and keeps the office lines', async () => {
    await openNewQuote({ feeDefaults: [{ id: 'governor:new', amountYen: 80_000 }] });
    await enterText('Statutory fee', '1');
    await enterText('Line 1 amount', '100000');

    await tapButton('Reset defaults');

    expect(screen.getByText('¥190,000')).toBeOnTheScreen();
  });

  it('keeps the later line when an earlier one is removed', async () => {
    await openNewQuote();
    await tapButton('Add line');
    await enterText('Line 2 amount', '3000');

    await tapButton('Remove line 1');

    expect(screen.getByLabelText('Line 1 amount')).toHaveDisplayValue('3000');
  });

  it('stores one quote after Share, Save and Share again', async () => {
    const { loadRecords } = await openNewQuote();

    await tapButton('Share');
    await tapButton('Save');
    await tapButton('Share');

    expect((await loadRecords()).quotes).toHaveLength(1);
  });

  it('shares the quote when its write fails', async () => {
    const { failWrites, shareText } = await openNewQuote();
    failWrites();

    await tapButton('Share');

    expect(shareText).toHaveBeenCalledWith(expect.stringContaining('Total: ¥90,000'));
  });

  it('reopens a saved quote with its own amount after the default has changed', async () => {
    await renderApp({ quotes: [buildQuote()], feeDefaults: [{ id: 'governor:new', amountYen: 1 }] });
    await openTab('Calculate');

    await tapButton('¥90,000');

    expect(screen.getByLabelText('Statutory fee')).toHaveDisplayValue('90000');
  });

  it('deletes a saved quote', async () => {
    await renderApp({ quotes: [buildQuote()] });
    await openTab('Calculate');
    await tapButton('¥90,000');

    await tapButton('Delete quote');
    await tapButton('Delete');

    expect(getOption('Quotes (0)')).toBeOnTheScreen();
  });

  it('keeps the quote of one client when the screen is reused for another', async () => {
    const { loadRecords } = await openNewQuote({
      clientCases: ['Aoba', 'Minato'].map((name) => buildCase({ id: name, tradeName: name })),
    });

    for (const name of ['Aoba', 'Minato']) {
      await tapButton('Client');
      await selectOption(name);
      await tapButton('Share');
    }

    expect((await loadRecords()).quotes).toMatchObject([{ clientId: 'Aoba' }, { clientId: 'Minato' }]);
  });
});
