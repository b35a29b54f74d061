import { buildCase } from '../../../test/support/builders';
import { buildImportedCase } from './importedCase';
import { reviewImport } from './importReview';
import { parseClientTable } from './parseClientTable';

const TODAY = '2026-08-03';

function reviewRows(rowsText, storedCases = []) {
  return reviewImport(
    parseClientTable(`商号,許可番号,許可日,決算月,未提出の決算期\n${rowsText}`),
    storedCases,
    TODAY,
  );
}

describe('reviewImport', () => {
  const storedCase = buildCase({ tradeName: '青葉建設', licenseNumber: '般-5 第1号' });

  it.each([
    ['青葉建設,般－５第１号', 'stored'],
    ['青葉建設,般-5 第2号', 'ready'],
    ['北星土木,般-5 第1号', 'ready'],
  ])('classifies %s as %s', (nameAndNumber, expectedOutcome) => {
    expect(reviewRows(`${nameAndNumber},,3`, [storedCase]).rows[0].outcome).toBe(expectedOutcome);
  });

  it('notes a stored name whose number differs', () => {
    expect(reviewRows('青葉建設,般-10 第1号,,3', [storedCase]).rows[0].hasStoredName).toBe(true);
  });

  it.each([
    ['2026/10/20', '', 'dateInFuture'],
    ['R3.10.1', 'R3.8.20', 'renewalOutsideTerm'],
    ['R3.10.1', 'R8.8.25', 'renewalOutsideTerm'],
  ])('rejects license date %s with renewal filed "%s" as %s', (licenseDate, filedOn, code) => {
    const table = parseClientTable(`商号,決算月,許可日,更新申請の提出日\n青葉,3,${licenseDate},${filedOn}`);

    expect(reviewImport(table, [], TODAY).rows[0]).toMatchObject({ outcome: 'invalid', errors: [{ code }] });
  });

  it('points a repeated row to the earlier one', () => {
    expect(reviewRows('青葉,1,,3\n青葉,1,,3').rows[1]).toMatchObject({
      outcome: 'ready',
      repeatedRowNumber: 2,
    });
  });

  it.each([
    ['a report that is past due', '青葉,,R5.6.10,3', 1],
    ['a report that is not due yet', '青葉,,R5.6.10,6', 0],
    ['no license date', '青葉,,,3', 0],
    ['listed unfiled reports', '青葉,,R5.6.10,3,2026-03-31', 0],
  ])('counts the overdue reports to ask about for a row with %s', (_description, row, expectedCount) => {
    expect(reviewRows(row).overdueReportCount).toBe(expectedCount);
  });
});

describe('buildImportedCase', () => {
  it.each([
    [3, true, '2027-03-31'],
    [3, false, '2026-03-31'],
    [6, true, '2026-06-30'],
  ])(
    'tracks year-end month %i, with areOverdueReportsFiled %s, from %s',
    (month, areOverdueReportsFiled, expectedPeriodEnd) => {
      const [fields] = reviewRows(`青葉,,R5.6.10,${month}`).readyFields;

      const { client } = buildImportedCase(fields, {
        today: TODAY,
        createdAt: '',
        createId: () => 'id',
        areOverdueReportsFiled,
      });

      expect(client.firstTrackedPeriodEnd).toBe(expectedPeriodEnd);
    },
  );
});
