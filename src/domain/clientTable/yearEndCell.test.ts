import { parseYearEnd } from './yearEndCell';

describe('parseYearEnd', () => {
  it.each([
    '3',
    '03',
    '3.0',
    '３月',
    '3月末',
    '3月末日',
    '3/末',
    '3月期',
    '3月決算',
    '3月（末日）',
    '3月月末',
    '4月～3月',
    '4月-3月',
    '4/1～3/31',
    'R7.4.1～R8.3.31',
    '4月1日から3月31日まで',
    '2026/3期',
    '3/31',
    '03-31',
    '3.31',
    '0331',
    '毎年3月31日',
    '2026/3/31',
    'R8.3.31',
    '2026年3月期',
    '令和8年3月期',
    '46112',
    'March',
    'End of March',
    'Mar 31',
    '31-Mar',
    'March 2026',
  ])('reads %s as the end of March', (text) => {
    expect(parseYearEnd(text)).toEqual({ value: { fiscalEndMonth: 3, fiscalEndDay: 31 } });
  });

  it.each([
    ['6月20日', 6, 20],
    ['2月', 2, 29],
    ['2/28', 2, 28],
    ['2025/2/28', 2, 29],
    ['2024/2/28', 2, 28],
  ])('reads %s as month %i, day %i', (text, fiscalEndMonth, fiscalEndDay) => {
    expect(parseYearEnd(text)).toEqual({ value: { fiscalEndMonth, fiscalEndDay } });
  });

  it.each([
    ['2/30', 'dateNonexistent'],
    ['4月31日', 'dateNonexistent'],
    ['13', 'yearEndInvalid'],
    ['0', 'yearEndInvalid'],
    ['未定', 'yearEndInvalid'],
    ['10日', 'yearEndInvalid'],
    ['12期', 'yearEndInvalid'],
    ['8/3期', 'yearEndInvalid'],
    ['7/12月期', 'yearEndInvalid'],
    ['3月・9月', 'yearEndInvalid'],
    ['8年3月期', 'yearAmbiguous'],
    ['9.3', 'yearEndInvalid'],
    ['Mar-26', 'yearEndInvalid'],
    ['8/3/31', 'yearAmbiguous'],
  ])('rejects %s as %s', (text, expectedCode) => {
    expect(parseYearEnd(text)).toEqual({ code: expectedCode });
  });
});
