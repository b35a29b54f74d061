import { getAreaProgress } from './selfCheck';

describe('getAreaProgress', () => {
  it('does not count a conditional group while its condition is unchecked', () => {
    expect(getAreaProgress('manager', { licenseType: 'general', checkedIds: ['assistantLabor'] })).toEqual({
      checkedCount: 0,
      totalCount: 11,
    });
  });

  it('counts a conditional group while its condition is checked', () => {
    expect(
      getAreaProgress('manager', {
        licenseType: 'general',
        checkedIds: ['assistantLabor', 'managerSeniorStaffExperience'],
      }),
    ).toEqual({ checkedCount: 2, totalCount: 14 });
  });

  it.each([
    ['general', 11],
    ['special', 7],
  ])('gives the engineer area of a %s license %i items', (licenseType, expectedCount) => {
    expect(getAreaProgress('engineer', { licenseType, checkedIds: [] }).totalCount).toBe(expectedCount);
  });
});
