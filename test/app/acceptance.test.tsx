import { screen, within } from '@testing-library/react-native';

import { COLORS, FONT_FAMILIES } from '../../src/theme/tokens';
import { buildCase, buildQuote } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { TestDatabase } from '../support/TestDatabase';
import {
  enterText,
  fileDeadline,
  fillNewClient,
  getButton,
  getCheckbox,
  listDeadlineLabels,
  listDeadlineRows,
  openClient,
  openClientEditor,
  openTab,
  openTool,
  pickDate,
  selectOption,
  tapButton,
  tapCheckbox,
  typeDeleteConfirmation,
} from '../support/userActions';

const { fetch, XMLHttpRequest, WebSocket } = globalThis;

afterEach(() => Object.assign(globalThis, { fetch, XMLHttpRequest, WebSocket }));

describe('acceptance checks', () => {
  it('1. shows both empty states after the disclaimer on a fresh install', async () => {
    await renderApp({ database: await TestDatabase.open() });

    await tapButton('I understand');

    expect(screen.getByText('No clients yet')).toBeOnTheScreen();
    await openTab('Deadlines');
    expect(screen.getByText('Add a client with a license date to see deadlines.')).toBeOnTheScreen();
  });

  it('2. shows a renewal due 2026-05-10 with 20 days left in amber', async () => {
    await renderApp({ now: '2026-04-20' });

    await fillNewClient({ licenseDate: '2021-06-10' });
    await tapButton('Save');
    await openTab('Deadlines');

    expect(getButton(/Renewal, Due May 10, 2026, 20 days left/)).toHaveColor(
      'backgroundColor',
      COLORS.light.warningTint,
    );
  });

  it('3. shows a fiscal report overdue by 3 days at the top in bold red', async () => {
    await renderApp({ now: '2026-08-03' });

    await fillNewClient({ licenseDate: '2024-06-10' });
    await tapButton('Save');
    await openTab('Deadlines');

    const [firstRow] = listDeadlineRows();
    expect(firstRow).toHaveAccessibleName(/Fiscal report, Due Jul 31, 2026/);
    const overdueText = within(firstRow).getByText('Overdue 3 days');
    expect(overdueText).toHaveColor('color', COLORS.light.dangerText);
    expect(overdueText).toHaveStyle({ fontFamily: FONT_FAMILIES.strong });
  });

  it('4. shows a change notice due 2026-04-15 until it is marked filed', async () => {
    await renderApp({ now: '2026-04-10', clientCases: [buildCase()] });
    await openClient();
    await tapButton('Changes');
    await tapButton('Log a change');
    await selectOption('Officer');
    await pickDate('Change date', '2026-04-01');
    await selectOption('2 weeks');
    await tapButton('Save');
    await openTab('Deadlines');

    await fileDeadline(/Change notice, Due Apr 15, 2026/);

    expect(screen.queryByLabelText(/Change notice, Due/)).not.toBeOnTheScreen();
  });

  it('5. sorts deadlines due in 5, -2 and 40 days as -2, 5, 40', async () => {
    const clientCases = ['2021-05-26', '2021-05-19', '2021-06-30'].map((licenseDate) =>
      buildCase({ licenseDate }),
    );
    await renderApp({ now: '2026-04-20', clientCases });

    await selectOption('Renewal');

    expect(listDeadlineLabels()).toEqual([
      expect.stringContaining('Overdue 2 days'),
      expect.stringContaining(', 5 days left'),
      expect.stringContaining(', 40 days left'),
    ]);
  });

  it('6. counts 3/10 on the renewal checklist and leaves the new checklist at 0', async () => {
    await renderApp({ clientCases: [buildCase()] });
    await openClient();
    await tapButton(/^Renewal: /);

    await tapCheckbox('License application');
    await tapCheckbox('Pledge of no disqualification');
    await tapCheckbox('Business history');

    expect(screen.getByText('3/10')).toBeOnTheScreen();
    await selectOption('New');
    expect(screen.getByText('0/18')).toBeOnTheScreen();
  });

  it('7. moves the notice 30 days earlier when processing changes from 90 to 60 days', async () => {
    await renderApp({ clientCases: [buildCase()] });
    await tapButton('Schedule');
    await selectOption('Minister');
    await pickDate('Base date', '2026-05-01');
    await tapButton('Generate');
    expect(screen.getByText('May 30 – Aug 27')).toBeOnTheScreen();
    expect(screen.getByText('Fri, Aug 28, 2026')).toBeOnTheScreen();

    await enterText('Processing days', '60');

    expect(screen.getByText('Wed, Jul 29, 2026')).toBeOnTheScreen();
  });

  it('8. switches the financial items between general and special under the banner', async () => {
    await renderApp();
    await openTool('Self-check');
    await selectOption('Financial basis');
    expect(getCheckbox('Net assets of ¥5M or more')).toBeOnTheScreen();

    await selectOption('Special');

    expect(screen.queryByText('Net assets of ¥5M or more')).not.toBeOnTheScreen();
    expect(getCheckbox('Net assets of ¥40M or more')).toBeOnTheScreen();
    expect(screen.getByText('Reference aid only — not a decision.')).toBeOnTheScreen();
  });

  it('9. totals ¥315,000 and passes the quote to the share sheet', async () => {
    const { shareText } = await renderApp();
    await openTool('Fee quote');

    await enterText('Statutory fee', '95000');
    await enterText('Line 1 amount', '200000');
    await enterText('Tax on office fees', '10');
    await tapButton('Share');

    expect(screen.getByText('¥315,000')).toBeOnTheScreen();
    expect(shareText).toHaveBeenCalledWith(expect.stringContaining('Total: ¥315,000'));
  });

  it('10. removes the rows and counts of a deleted client', async () => {
    await renderApp({
      clientCases: [
        buildCase({ changes: [{}, {}] }),
        buildCase({ tradeName: 'Minato Electric', licenseDate: null, changes: [{}] }),
      ],
    });
    await openClientEditor();

    await tapButton('Delete client');
    await tapButton('Delete');

    await openTab('Deadlines');
    expect(listDeadlineLabels()).toEqual([expect.stringContaining('Minato Electric')]);
    await openTab('Settings');
    expect(screen.getByLabelText('Clients: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Changes: 1')).toBeOnTheScreen();
  });

  it('11. empties the list and every count after typing DELETE', async () => {
    await renderApp({
      clientCases: [buildCase({ changes: [{}], checklists: [{}], schedules: [{}] })],
      quotes: [buildQuote()],
    });

    await typeDeleteConfirmation();
    await tapButton('Delete all');

    expect(screen.getByText('No clients yet')).toBeOnTheScreen();
    await openTab('Settings');
    expect(screen.getAllByLabelText(/^(Clients|Changes|Checklists|Schedules|Quotes): 0$/)).toHaveLength(5);
  });

  it('12. gives the result of check 2 while every network API throws', async () => {
    const requestNetwork = jest.fn(() => {
      throw new TypeError('Network request failed');
    });
    for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) globalThis[name] = requestNetwork;
    await renderApp({ now: '2026-04-20' });

    await fillNewClient({ licenseDate: '2021-06-10' });
    await tapButton('Save');
    await openTab('Deadlines');

    expect(getButton(/Renewal, Due May 10, 2026, 20 days left/)).toBeOnTheScreen();
    expect(requestNetwork).not.toHaveBeenCalled();
  });
});
