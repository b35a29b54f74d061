import {
  getChangeNoticeDueDate,
  getDeadlineState,
  getExpiryDate,
  getFiscalReportDueDate,
  getRenewalDueDate,
} from './deadlineRules';

describe('expiry and renewal', () => {
  const terms = [
    { licenseDate: '2021-06-10', expiryDate: '2026-06-09', dueDate: '2026-05-10' },
    { licenseDate: '2024-02-29', expiryDate: '2029-02-28', dueDate: '2029-01-29' },
    { licenseDate: '2023-03-01', expiryDate: '2028-02-29', dueDate: '2028-01-30' },
    { licenseDate: '2023-02-28', expiryDate: '2028-02-27', dueDate: '2028-01-28' },
  ];

  it.each(terms)(
    'returns expiry $expiryDate for license date $licenseDate',
    ({ licenseDate, expiryDate }) => {
      expect(getExpiryDate(licenseDate)).toBe(expiryDate);
    },
  );

  it.each(terms)('returns renewal due date $dueDate for expiry $expiryDate', ({ expiryDate, dueDate }) => {
    expect(getRenewalDueDate(expiryDate)).toBe(dueDate);
  });
});

describe('getFiscalReportDueDate', () => {
  it.each([
    ['2026-03-31', '2026-07-31'],
    ['2026-06-30', '2026-10-31'],
    ['2026-03-20', '2026-07-20'],
    ['2026-02-28', '2026-06-30'],
    ['2028-02-29', '2028-06-30'],
    ['2028-02-28', '2028-06-28'],
    ['2026-09-30', '2027-01-31'],
    ['2026-10-31', '2027-02-28'],
    ['2026-10-30', '2027-02-28'],
    ['2027-10-31', '2028-02-29'],
    ['2027-10-30', '2028-02-29'],
    ['2026-12-31', '2027-04-30'],
  ])('makes a year that ends %s due %s', (periodEndDate, expectedDueDate) => {
    expect(getFiscalReportDueDate(periodEndDate)).toBe(expectedDueDate);
  });
});

describe('getChangeNoticeDueDate', () => {
  it.each([
    ['2026-04-01', '14d', '2026-04-15'],
    ['2026-04-01', '30d', '2026-05-01'],
    ['2028-02-20', '14d', '2028-03-05'],
  ])('makes a change on %s with window %s due %s', (changeDate, window, expectedDueDate) => {
    expect(getChangeNoticeDueDate(changeDate, window)).toBe(expectedDueDate);
  });
});

describe('getDeadlineState', () => {
  it.each([
    [-1, 'overdue'],
    [0, 'soon'],
    [30, 'soon'],
    [31, 'ok'],
  ])('classifies %i days left as %s', (daysLeft, expectedState) => {
    expect(getDeadlineState(daysLeft)).toBe(expectedState);
  });
});
