import { DATE_FORMATS } from './dateFormats';

describe('formatEraDate', () => {
  it.each([
    ['ja', '2021-06-10', '2021年（令和3年）6月10日'],
    ['ja', '2019-05-01', '2019年（令和元年）5月1日'],
    ['ja', '2019-04-30', '2019年（平成31年）4月30日'],
    ['ja', '1989-01-08', '1989年（平成元年）1月8日'],
    ['en', '2023-06-10', 'Jun 10, 2023 (Reiwa 5)'],
  ])('in %s writes %s as %s', (language, date, expectedText) => {
    expect(DATE_FORMATS[language].formatEraDate(date)).toBe(expectedText);
  });
});

describe('formatCalendarDate', () => {
  it.each([
    ['en', '2026-12-31', 'Dec 31'],
    ['en', '2027-01-01', 'Jan 1, 2027'],
    ['ja', '2026-12-31', '12月31日'],
    ['ja', '2027-01-01', '2027年1月1日'],
  ])('in %s during 2026 writes %s as %s', (language, date, expectedText) => {
    expect(DATE_FORMATS[language].formatCalendarDate(date, '2026-08-03')).toBe(expectedText);
  });
});
