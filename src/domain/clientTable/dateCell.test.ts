import { parseDate, parseLicenseDate } from './dateCell';

describe('parseDate', () => {
  it.each([
    '2021-06-10',
    '2021/6/10',
    '2021.06.10',
    '2021年6月10日',
    '２０２１／６／１０',
    '2021 6 10',
    '2021ー6ー10',
    '20210610',
    '2021/06/10 0:00:00',
    '2021-06-10T00:00:00+09:00',
    '2021/6/10(木)',
    '令和3年6月10日',
    '令和　３年　６月１０日',
    '㋿3年6月10日',
    '令3.6.10',
    'R3.6.10',
    'r03/06/10',
    'Ｒ３－６－１０',
    'R.3.6.10',
    'R030610',
    '2021年（令和3年）6月10日',
    '令和3年(2021年)6月10日',
    'H33.6.10',
    '令和3年6月10日付',
    'R3.6.10（更新）',
    'Jun 10, 2021',
    'Thursday, June 10th, 2021',
    '10-Jun-2021',
    '44357',
    '44357.0',
    '44,357',
  ])('reads %s as 2021-06-10', (text) => {
    expect(parseDate(text)).toEqual({ value: '2021-06-10' });
  });

  it.each([
    ['令和元年5月1日', '2019-05-01'],
    ['平成31年4月30日', '2019-04-30'],
    ['H30.12.1', '2018-12-01'],
    ['23/9/2021', '2021-09-23'],
    ['9/23/2021', '2021-09-23'],
    ['6/6/2021', '2021-06-06'],
  ])('reads %s as %s', (text, expectedDate) => {
    expect(parseDate(text)).toEqual({ value: expectedDate });
  });

  it.each([
    ['3/6/10', 'yearAmbiguous'],
    ['21.6.10', 'yearAmbiguous'],
    ['030610', 'yearAmbiguous'],
    ['10-Jun-21', 'yearAmbiguous'],
    ['6/10/2021', 'dayOrderAmbiguous'],
    ['2021/2/30', 'dateNonexistent'],
    ['2023/2/29', 'dateNonexistent'],
    ['2021/13/1', 'dateNonexistent'],
    ['R1.4.30', 'dateNonexistent'],
    ['1900/1/1', 'dateOutOfRange'],
    ['202/6/10', 'dateOutOfRange'],
    ['12345', 'dateOutOfRange'],
    ['2021/6', 'dateInvalid'],
    ['2021', 'dateInvalid'],
    ['申請中', 'dateInvalid'],
    ['R3.6.10 R4.1.5', 'dateInvalid'],
    ['2021-06-09T15:00:00Z', 'dateInvalid'],
  ])('rejects %s as %s', (text, expectedCode) => {
    expect(parseDate(text)).toEqual({ code: expectedCode });
  });
});

describe('parseLicenseDate', () => {
  it.each([
    'R3.6.10～R8.6.9',
    'R3.6.10 〜 R8.6.9',
    '令和3年6月10日から令和8年6月9日まで',
    '自 R3.6.10 至 R8.6.9',
    '2021/6/10-2026/6/9',
    '2021-06-10 – 2026-06-09',
    '2021-06-10 to 2026-06-09',
    'R3.6.10～',
  ])('reads the start of the range %s', (text) => {
    expect(parseLicenseDate(text, true)).toEqual({ value: '2021-06-10' });
  });

  it.each(['R8.6.9', '～R8.6.9'])('rejects %s where a range is required', (text) => {
    expect(parseLicenseDate(text, true)).toEqual({ code: 'rangeRequired' });
  });

  it.each(['R5.10.1～R8.9.30', 'R8.6.9～R3.6.10'])(
    'rejects the range %s, which is shorter than a term',
    (text) => {
      expect(parseLicenseDate(text, true)).toEqual({ code: 'expiryConflict' });
    },
  );
});
