import { buildCase, buildCheckedItem } from '../../test/support/builders';
import { getChecklistProgress, getChecklistState, getTargetProgress } from './checklists';

const TODAY = '2026-08-03';

function buildFiscalCase(periodKey, items = [buildCheckedItem('balanceSheet')]) {
  return buildCase({
    firstTrackedPeriodEnd: '2026-03-31',
    checklists: [{ procedure: 'fiscal', periodKey, items }],
  });
}

describe('getChecklistState', () => {
  it.each([
    ['renewal', '2029-06-09'],
    ['fiscal', '2027-03-31'],
    ['new', null],
    ['tradeAdd', null],
  ])('assigns a %s checklist to the period %s', (procedure, expectedKey) => {
    expect(getChecklistState(buildCase(), procedure, TODAY).periodKey).toBe(expectedKey);
  });

  it('does not count items that were checked for another period', () => {
    expect(getChecklistProgress(getChecklistState(buildFiscalCase('2025-03-31'), 'fiscal', TODAY))).toEqual({
      checkedCount: 0,
      totalCount: 13,
    });
  });

  it('is not stale when nothing is checked', () => {
    expect(getChecklistState(buildFiscalCase('2025-03-31', []), 'fiscal', TODAY).isStale).toBe(false);
  });
});

describe('getTargetProgress', () => {
  it.each([
    ['2026-03-31', '2026-03-31', { checkedCount: 1, totalCount: 13 }],
    ['2025-03-31', '2026-03-31', null],
    ['2026-03-31', '2027-03-31', null],
  ])(
    'for items checked for %s gives the report of %s the progress %j',
    (checklistPeriod, periodKey, expectedProgress) => {
      expect(
        getTargetProgress(buildFiscalCase(checklistPeriod), { kind: 'fiscal', periodKey }, TODAY),
      ).toEqual(expectedProgress);
    },
  );
});
