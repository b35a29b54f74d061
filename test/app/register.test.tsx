import { screen } from '@testing-library/react-native';

import { buildCase } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { getButton, openTab, previewImport, selectOption, tapButton } from '../support/userActions';

const HEADER = 'Name\tLicense date\tYear-end\n';

describe('import', () => {
  it('adds the valid rows of a table that has an invalid one', async () => {
    await renderApp();
    await previewImport(`${HEADER}Aoba\t3/6/10\t6\nMinato\tR6.10.1\t6`);

    await tapButton('Add 1 client');

    expect(getButton('Minato')).toBeOnTheScreen();
  });

  it('names the row, the column, the value and the fix of an invalid cell', async () => {
    await renderApp();

    await previewImport(`${HEADER}Aoba\t3/6/10\t6`);

    expect(screen.getByText('Row 2 · Aoba')).toBeOnTheScreen();
    expect(
      screen.getByText('License date “3/6/10” needs an era or a four-digit year, such as R3.6.10.'),
    ).toBeOnTheScreen();
  });

  it('requires an answer about overdue reports', async () => {
    await renderApp();

    await previewImport(`${HEADER}Aoba\tR6.6.10\t3`);

    expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
    expect(getButton('Add 1 client')).toBeDisabled();
  });

  it.each([
    ['Not filed', /Due Jul 31, 2026/],
    ['Already filed', /Due Jul 31, 2027/],
  ])('after the answer "%s" lists the report %s', async (answer, expectedRow) => {
    await renderApp();
    await previewImport(`${HEADER}Aoba\tR6.6.10\t3`);

    await selectOption(answer);
    await tapButton('Add 1 client');

    await openTab('Deadlines');
    expect(getButton(expectedRow)).toBeOnTheScreen();
  });

  it('says when the license date of a skipped row differs', async () => {
    await renderApp({ clientCases: [buildCase({ tradeName: 'Aoba', licenseDate: '2021-06-10' })] });

    await previewImport(`${HEADER}Aoba\tR8.6.10\t3`);

    expect(
      screen.getByText(/license date differs.*Pasted: Jun 10, 2026.*Stored: Jun 10, 2021/),
    ).toBeOnTheScreen();
  });

  it('reads a column again after it is reassigned', async () => {
    await renderApp();
    await previewImport('Name\tBooks close\nAoba\tJune');
    await tapButton('1 of 2 columns matched');

    await tapButton('Books close');
    await selectOption('Fiscal year-end');
    await tapButton('Done');

    expect(getButton('Add 1 client')).toBeEnabled();
  });

  it.each([
    ['5,000 rows', HEADER + 'Aoba\t\t3\n'.repeat(5001)],
    ['2,000,000 characters', 'a'.repeat(2_000_001)],
  ])('refuses more than %s and names the limit', async (limit, text) => {
    await renderApp();

    await previewImport(text);

    expect(screen.getByText(new RegExp(limit))).toBeOnTheScreen();
  });

  it('keeps the text after a failed write', async () => {
    const { failWrites } = await renderApp();
    await previewImport(`${HEADER}Aoba\t\t3`);
    failWrites();
    await tapButton('Add 1 client');

    await tapButton('Back');
    await tapButton('Check');

    expect(getButton('Add 1 client')).toBeEnabled();
  });
});

describe('export', () => {
  it('shares the register only after saying that the text leaves the app', async () => {
    const { shareText } = await renderApp({ clientCases: [buildCase()] });
    await openTab('Settings');
    await tapButton('Share the client register');
    expect(screen.getByText('The text leaves the app')).toBeOnTheScreen();

    await tapButton('Share 1 client');

    expect(shareText.mock.calls).toEqual([
      [expect.stringMatching(/^Kyokacho client register · 1 client.*\nTrade name\t.*\nAoba Construction\t/)],
    ]);
  });
});
