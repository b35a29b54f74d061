import { buildCase } from '../../test/support/builders';
import { listOpenDeadlines } from './deadlines';

function findDeadline(clientCase, kind, today) {
  return listOpenDeadlines([clientCase], today).find((deadline) => deadline.kind === kind);
}

describe('listOpenDeadlines', () => {
  it('lists only the changes of a client with no license date', () => {
    const clientCase = buildCase({ licenseDate: null, changes: [{}] });

    expect(listOpenDeadlines([clientCase], '2026-04-10').map(({ kind }) => kind)).toEqual(['change']);
  });

  it('keeps an unfiled renewal after the license has expired', () => {
    const clientCase = buildCase({ licenseDate: '2021-06-10' });

    expect(findDeadline(clientCase, 'renewal', '2032-01-01')).toMatchObject({
      dueDate: '2026-05-10',
      state: 'overdue',
    });
  });

  it('starts no new renewal cycle until the license date is edited', () => {
    const clientCase = buildCase({
      licenseDate: '2021-06-10',
      filedMarks: [{ kind: 'renewal', periodKey: '2026-06-09' }],
    });

    expect(findDeadline(clientCase, 'renewal', '2031-05-01')).toBeUndefined();
  });

  it('lists the oldest unfiled report and counts the later ones that have ended', () => {
    const clientCase = buildCase({ firstTrackedPeriodEnd: '2024-03-31' });

    expect(findDeadline(clientCase, 'fiscal', '2026-08-03')).toMatchObject({
      periodKey: '2024-03-31',
      laterUnfiledCount: 2,
    });
  });

  it('does not count a period as ended on its last day', () => {
    const clientCase = buildCase({ firstTrackedPeriodEnd: '2025-03-31' });

    expect(findDeadline(clientCase, 'fiscal', '2026-03-31').laterUnfiledCount).toBe(0);
  });

  it('does not let the mark of a later period cover an earlier one', () => {
    const clientCase = buildCase({
      firstTrackedPeriodEnd: '2025-03-31',
      filedMarks: [{ periodKey: '2026-03-31' }],
    });

    expect(findDeadline(clientCase, 'fiscal', '2026-08-03').periodKey).toBe('2025-03-31');
  });

  it('moves an end-of-February year-end to Feb 29 in a leap year', () => {
    const clientCase = buildCase({
      fiscalEndMonth: 2,
      fiscalEndDay: 29,
      firstTrackedPeriodEnd: '2027-02-28',
      filedMarks: [{ periodKey: '2027-02-28' }],
    });

    expect(findDeadline(clientCase, 'fiscal', '2027-08-03').periodKey).toBe('2028-02-29');
  });

  it('lists a period of a former year-end before the current series', () => {
    const clientCase = buildCase({ firstTrackedPeriodEnd: '2026-03-31', priorPeriodEnds: ['2025-09-30'] });

    expect(findDeadline(clientCase, 'fiscal', '2026-08-03').periodKey).toBe('2025-09-30');
  });

  it('orders equal due dates as renewal, change notice, fiscal report', () => {
    const clientCase = buildCase({
      licenseDate: '2021-08-31',
      firstTrackedPeriodEnd: '2026-03-31',
      changes: [{ changeDate: '2026-07-01' }],
    });

    expect(listOpenDeadlines([clientCase], '2026-07-10')).toMatchObject([
      { kind: 'renewal', dueDate: '2026-07-31' },
      { kind: 'change', dueDate: '2026-07-31' },
      { kind: 'fiscal', dueDate: '2026-07-31' },
    ]);
  });

  it('orders equal due dates of one kind by client name', () => {
    const clientCases = ['Minato', 'Aoba'].map((tradeName) =>
      buildCase({ tradeName, licenseDate: null, changes: [{}] }),
    );

    expect(
      listOpenDeadlines(clientCases, '2026-04-10').map(({ clientCase }) => clientCase.client.tradeName),
    ).toEqual(['Aoba', 'Minato']);
  });
});
