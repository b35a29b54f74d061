import { buildCase } from '../../test/support/builders';
import { getYearAhead } from './yearAhead';

describe('getYearAhead', () => {
  it('covers the current month and the next eleven', () => {
    const { months } = getYearAhead([], '2026-08-31');

    expect([months.length, months[0].monthStart, months[11].monthStart]).toEqual([
      12,
      '2026-08-01',
      '2027-07-01',
    ]);
  });

  it('counts a report that is not on the dashboard because an older one is unfiled', () => {
    const { busiestMonth } = getYearAhead([buildCase({ firstTrackedPeriodEnd: '2026-03-31' })], '2026-08-03');

    expect(busiestMonth).toMatchObject({
      monthStart: '2027-07-01',
      countByKind: { fiscal: 1, renewal: 0, change: 0 },
    });
  });

  it('counts what was due before this month separately', () => {
    expect(getYearAhead([buildCase({ firstTrackedPeriodEnd: '2025-03-31' })], '2026-08-03')).toMatchObject({
      earlierCount: 2,
      totalCount: 1,
    });
  });
});
