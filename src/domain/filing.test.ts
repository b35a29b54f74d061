import { buildCase } from '../../test/support/builders';
import { getFilingDateError, removeFiledMark, setFiledMark } from './filing';
import { listUnfiledPeriodEnds } from './fiscalPeriods';

const target = { kind: 'fiscal', periodKey: '2026-03-31' };

describe('getFilingDateError', () => {
  it('rejects a renewal that is dated before its term', () => {
    expect(getFilingDateError({ kind: 'renewal', periodKey: '2031-06-09' }, '2026-06-09', '2026-08-03')).toBe(
      'filedBeforeTermStart',
    );
  });

  it.each([
    ['2026-03-31', 'filedBeforePeriodEnd'],
    ['2026-04-01', undefined],
    ['2026-08-03', undefined],
    ['2026-08-04', 'filedInFuture'],
  ])('for a March report filed %s returns %s', (filedOn, expectedCode) => {
    expect(getFilingDateError(target, filedOn, '2026-08-03')).toBe(expectedCode);
  });
});

describe('setFiledMark', () => {
  it('re-dates the mark of a period that is already filed', () => {
    const clientCase = buildCase({ filedMarks: [{ ...target, id: 'stored' }] });

    expect(setFiledMark(clientCase, target, '2026-07-01', () => 'new').filedMarks).toMatchObject([
      { id: 'stored', filedOn: '2026-07-01' },
    ]);
  });
});

describe('removeFiledMark', () => {
  it('reopens a period that precedes the first tracked one', () => {
    const clientCase = buildCase({ firstTrackedPeriodEnd: '2027-03-31', filedMarks: [target] });

    expect(listUnfiledPeriodEnds(removeFiledMark(clientCase, target), '2026-08-03')).toEqual([
      '2026-03-31',
      '2027-03-31',
    ]);
  });
});
