import { listFirstPeriodChoices } from './trackingPlan';

const TODAY = '2026-08-03';
const marchYearEnd = { fiscalEndMonth: 3, fiscalEndDay: 31 };

describe('listFirstPeriodChoices', () => {
  it('runs from the next year-end back five years', () => {
    expect(listFirstPeriodChoices(marchYearEnd, null, TODAY)).toEqual([
      '2027-03-31',
      '2026-03-31',
      '2025-03-31',
      '2024-03-31',
      '2023-03-31',
      '2022-03-31',
    ]);
  });

  it('extends to an older stored period', () => {
    expect(listFirstPeriodChoices(marchYearEnd, '2018-03-31', TODAY).at(-1)).toBe('2018-03-31');
  });
});
