import { screen, within } from '@testing-library/react-native';

import { COLORS } from '../../src/theme/tokens';
import { buildCase } from '../support/builders';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  fileDeadline,
  getButton,
  listDeadlineRows,
  openClient,
  openFilingSheet,
  openTab,
  pickDate,
  selectOption,
  tapButton,
} from '../support/userActions';

const overdueReportCase = buildCase({ firstTrackedPeriodEnd: '2026-03-31' });
const OVERDUE_REPORT = /Fiscal report, Due Jul 31, 2026/;

describe('deadline list', () => {
  it('turns an item from amber at 23:59 to overdue two minutes later with no interaction', async () => {
    await renderApp({ now: '2026-07-31T23:59', clientCases: [overdueReportCase] });
    expect(getButton(/Due today/)).toHaveColor('backgroundColor', COLORS.light.warningTint);

    await advanceTime(120_000);

    expect(getButton(/Overdue 1 day,/)).toHaveColor('backgroundColor', COLORS.light.dangerTint);
  });

  it('keeps an unfiled report after the next year-end', async () => {
    const { resumeAppAt } = await renderApp({ clientCases: [overdueReportCase] });

    await resumeAppAt('2027-04-01T09:00');

    expect(getButton(OVERDUE_REPORT)).toHaveAccessibleName(/\+1 more unfiled/);
  });

  it.each([
    ['2026-05-08', 'Closed day · last open day Fri, May 8'],
    ['2026-05-09', 'Closed day'],
    ['2026-06-09', 'License expires Jun 9, 2026'],
    ['2026-06-10', 'License term ended Jun 9, 2026. Confirm its status.'],
  ])('on %s describes a renewal due Sunday May 10 with "%s"', async (now, expectedText) => {
    await renderApp({ now, clientCases: [buildCase({ licenseDate: '2021-06-10' })] });

    expect(within(getButton(/Renewal, Due/)).getByText(expectedText)).toBeOnTheScreen();
  });

  it('says so when a filter matches nothing', async () => {
    await renderApp({ clientCases: [overdueReportCase] });

    await selectOption('Change notice');

    expect(screen.getByText('Nothing of this kind is due')).toBeOnTheScreen();
  });

  it('links a retainer that has no license date', async () => {
    await renderApp({ clientCases: [buildCase({ status: 'retainer', licenseDate: null })] });

    await tapButton('1 client needs a license date');
    await tapButton('Aoba Construction');

    expect(getButton('Enter the license date')).toBeOnTheScreen();
  });

  it('mounts about one screenful of 2,000 deadlines', async () => {
    await renderApp({ clientCases: Array.from({ length: 1000 }, () => buildCase()) });

    expect(listDeadlineRows().length).toBeGreaterThan(0);
    expect(listDeadlineRows().length).toBeLessThan(25);
  });
});

describe('filing', () => {
  it('defaults to today after two days in the background', async () => {
    const { resumeAppAt } = await renderApp({ now: '2026-08-03', clientCases: [overdueReportCase] });
    await resumeAppAt('2026-08-05T09:00');

    await openFilingSheet(OVERDUE_REPORT);

    expect(getButton('Filed on')).toHaveAccessibilityValue({ text: 'Wed, Aug 5, 2026' });
  });

  it('stores the date that the user picks', async () => {
    const { loadRecords } = await renderApp({ clientCases: [overdueReportCase] });
    await openFilingSheet(OVERDUE_REPORT);

    await pickDate('Filed on', '2026-07-30');
    await tapButton('Mark filed');

    expect((await loadRecords()).clientCases[0].filedMarks).toMatchObject([
      { periodKey: '2026-03-31', filedOn: '2026-07-30' },
    ]);
  });

  it('restores the row on Undo', async () => {
    await renderApp({ clientCases: [overdueReportCase] });
    await fileDeadline(OVERDUE_REPORT);

    await tapButton('Undo');

    expect(getButton(OVERDUE_REPORT)).toBeOnTheScreen();
  });

  it('does not file a fiscal year that has not ended', async () => {
    await renderApp({ clientCases: [overdueReportCase] });
    await fileDeadline(OVERDUE_REPORT);

    await openFilingSheet(/Fiscal report, Due Jul 31, 2027/);

    expect(screen.getByText(/This fiscal year has not ended/)).toBeOnTheScreen();
    expect(getButton('Mark filed')).toBeDisabled();
  });

  it('can be reversed from the history after a restart', async () => {
    const { restartApp } = await renderApp({ clientCases: [overdueReportCase] });
    await fileDeadline(OVERDUE_REPORT);
    await restartApp();
    await openClient();
    await tapButton('Filing history');

    await tapButton('Filed Aug 3');
    await tapButton('Mark as not filed');

    await openTab('Deadlines');
    expect(getButton(OVERDUE_REPORT)).toBeOnTheScreen();
  });

  it('can be re-dated from the history', async () => {
    await renderApp({
      clientCases: [buildCase({ filedMarks: [{ periodKey: '2026-03-31', filedOn: '2026-07-01' }] })],
    });
    await openClient();
    await tapButton('Filing history');
    await tapButton('Filed Jul 1');

    await pickDate('Filed on', '2026-06-15');
    await tapButton('Save');

    expect(getButton('Filed Jun 15')).toBeOnTheScreen();
  });
});
