import { screen } from '@testing-library/react-native';

import { buildCase } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { listDeadlineLabels, selectOption, tapButton } from '../support/userActions';

describe('year ahead', () => {
  it('lists the filings of the month whose bar is tapped', async () => {
    await renderApp({ clientCases: [buildCase({ licenseDate: '2021-11-14' })] });
    await tapButton('Year');

    await selectOption('July 2027: 1 filing, Fiscal report 1');

    expect(listDeadlineLabels()).toEqual([expect.stringContaining('Fiscal report, Due Jul 31, 2027')]);
  });

  it('says when the tapped month has no filings', async () => {
    await renderApp({ clientCases: [buildCase()] });
    await tapButton('Year');

    await selectOption('August 2026: 0 filings');

    expect(screen.getByText('Nothing is due this month.')).toBeOnTheScreen();
  });
});
