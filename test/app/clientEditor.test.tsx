import { fireEvent, screen } from '@testing-library/react-native';

import { buildCase } from '../support/builders';
import { renderApp } from '../support/renderApp';
import {
  enterText,
  fillNewClient,
  getButton,
  openClientEditor,
  openTab,
  pickDate,
  selectOption,
  selectYearEndMonth,
  tapButton,
  tapCheckbox,
} from '../support/userActions';

const overdueReportCase = buildCase({ firstTrackedPeriodEnd: '2025-03-31' });

describe('adding a client', () => {
  it('marks each missing field in place', async () => {
    await renderApp();
    await tapButton('Add client');

    await tapButton('Save');

    expect(screen.getByText('Enter the trade name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the month in which the fiscal year ends.')).toBeOnTheScreen();
  });

  it('rejects Feb 30 with a message', async () => {
    await renderApp();
    await tapButton('Add client');

    await selectYearEndMonth('February');
    await tapButton('Year-end day');
    await selectOption('30');

    expect(screen.getByText(/That month does not have this day/)).toBeOnTheScreen();
  });

  it('makes one client from a double tap on Save', async () => {
    const { loadRecords } = await renderApp();
    await fillNewClient();

    fireEvent.press(getButton('Save'));
    await tapButton('Save');

    expect((await loadRecords()).clientCases).toHaveLength(1);
  });

  it('keeps the form after a failed write, so that it can be saved again', async () => {
    const { database, failWrites, loadRecords } = await renderApp();
    await fillNewClient({ licenseDate: '2024-06-10' });
    failWrites();
    await tapButton('Save');
    database.setReadOnly(false);

    await tapButton('Save');

    expect((await loadRecords()).clientCases).toMatchObject([
      { client: { tradeName: 'Aoba Construction', licenseDate: '2024-06-10' } },
    ]);
  });

  it('notes a duplicate name', async () => {
    await renderApp({ clientCases: [buildCase()] });
    await openTab('Clients');

    await fillNewClient();

    expect(screen.getByText(/^Another client has this name/)).toBeOnTheScreen();
  });

  it('saves a duplicate name', async () => {
    const { loadRecords } = await renderApp({ clientCases: [buildCase()] });
    await openTab('Clients');
    await fillNewClient();

    await tapButton('Save');

    expect((await loadRecords()).clientCases).toHaveLength(2);
  });

  it('previews both deadlines before saving', async () => {
    await renderApp({ now: '2026-08-03' });

    await fillNewClient({ licenseDate: '2023-06-10' });

    expect(screen.getByText('Due Wed, May 10, 2028')).toBeOnTheScreen();
    expect(screen.getByText('Due Fri, Jul 31, 2026')).toBeOnTheScreen();
  });

  it('moves the first report on a year with one tap', async () => {
    await renderApp({ now: '2026-08-03' });
    await fillNewClient({ licenseDate: '2023-06-10' });

    await tapButton('Already filed, or not owed');

    expect(getButton('First report to track')).toHaveAccessibilityValue({ text: 'Year ending Mar 31, 2027' });
  });

  it('lists the selected trades in statutory order', async () => {
    await renderApp();
    await tapButton('Add client');
    await tapButton('Trades');

    await tapCheckbox('Carpentry');
    await tapCheckbox('Civil engineering');
    await tapButton('Done');

    expect(getButton('Trades')).toHaveAccessibilityValue({ text: 'Civil engineering, Carpentry' });
  });
});

describe('editing a client', () => {
  it.each([
    ['the license date', () => pickDate('License date', '2026-06-10')],
    ['the year-end', () => selectYearEndMonth('June')],
  ])('keeps an unfiled report after an edit of %s', async (_fieldName, editField) => {
    await renderApp({ clientCases: [overdueReportCase] });
    await openClientEditor();

    await editField();
    await tapButton('Save');

    await openTab('Deadlines');
    expect(getButton(/Fiscal report, Due Jul 31, 2025/)).toBeOnTheScreen();
  });

  it('drops a report that is unchecked under "Still to file"', async () => {
    const { loadRecords } = await renderApp({ clientCases: [overdueReportCase] });
    await openClientEditor();
    await selectYearEndMonth('June');

    await tapCheckbox('Year ended Mar 31, 2025');
    await tapButton('Save');

    expect((await loadRecords()).clientCases[0].client.priorPeriodEnds).toEqual(['2026-03-31']);
  });

  it.each([
    ['Keep editing', 'Edit client'],
    ['Discard', 'Client'],
  ])('answers "%s" on closing with unsaved edits by showing %s', async (answer, expectedTitle) => {
    await renderApp({ clientCases: [buildCase()] });
    await openClientEditor();
    await enterText('Notes', 'Call first');

    await tapButton('Close');
    await tapButton(answer);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('counts the unfiled reports that a later first report would drop', async () => {
    await renderApp({ clientCases: [overdueReportCase] });
    await openClientEditor();

    await tapButton('First report to track');
    await selectOption('Year ending Mar 31, 2027');

    expect(screen.getByText('2 unfiled reports leave the dashboard when you save.')).toBeOnTheScreen();
  });

  it('counts what is deleted with the client', async () => {
    await renderApp({ clientCases: [buildCase({ changes: [{}, {}], schedules: [{}] })] });
    await openClientEditor();

    await tapButton('Delete client');

    expect(screen.getByText(/Changes: 2\sChecklists: 0\sSchedules: 1\sFilings: 0/)).toBeOnTheScreen();
  });

  it('returns to the list after deleting the client', async () => {
    await renderApp({ clientCases: [buildCase()] });
    await openClientEditor();

    await tapButton('Delete client');
    await tapButton('Delete');

    expect(screen.getByText('No clients yet')).toBeOnTheScreen();
  });

  it('opens the renewal of another license that is dated within a year of the renewed one', async () => {
    await renderApp({
      clientCases: [
        buildCase({ licenseDate: '2021-06-10', filedMarks: [{ kind: 'renewal', periodKey: '2026-06-09' }] }),
      ],
    });
    await openClientEditor();
    await pickDate('License date', '2022-02-01');

    await tapCheckbox('This is another license, still to be renewed');
    await tapButton('Save');

    expect(getButton(/Renewal, Due Jan 1, 2027/)).toBeOnTheScreen();
  });
});
