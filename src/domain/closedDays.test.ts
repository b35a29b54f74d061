import { getPreviousOpenDay, isClosedDay } from './closedDays';

describe('isClosedDay', () => {
  it.each([
    ['2026-08-22', 'a Saturday'],
    ['2026-08-23', 'a Sunday'],
    ['2026-08-11', 'a national holiday'],
    ['2026-05-06', 'a substitute holiday'],
    ['2026-09-22', 'a day between two holidays'],
    ['2026-12-29', 'the first day of the New Year closure'],
    ['2028-01-03', 'the last day of the New Year closure'],
  ])('returns true for %s, %s', (date) => {
    expect(isClosedDay(date)).toBe(true);
  });

  it.each(['2026-08-21', '2026-12-28', '2027-01-04'])('returns false for the weekday %s', (date) => {
    expect(isClosedDay(date)).toBe(false);
  });
});

describe('getPreviousOpenDay', () => {
  it.each([
    ['2026-08-23', '2026-08-21'],
    ['2026-05-06', '2026-05-01'],
    ['2027-01-03', '2026-12-28'],
  ])('goes back from %s to %s', (date, expectedDate) => {
    expect(getPreviousOpenDay(date)).toBe(expectedDate);
  });
});
