import { buildCase } from '../../test/support/builders';
import { getAttentionReason, getLicenseTerm, getRenewalFilingWarning, replaceClient } from './renewal';

const filedCase = buildCase({
  licenseDate: '2021-06-10',
  filedMarks: [{ kind: 'renewal', periodKey: '2026-06-09', filedOn: '2026-04-10' }],
  checklists: [{ procedure: 'renewal', periodKey: '2026-06-09' }],
});

function editLicenseDate(clientCase, licenseDate) {
  return replaceClient(clientCase, { ...clientCase.client, licenseDate });
}

describe('replaceClient', () => {
  it.each(['2021-06-11', '2022-06-09', '2020-06-11'])(
    'keeps the renewal filed when 2021-06-10 is corrected to %s',
    (licenseDate) => {
      expect(getLicenseTerm(editLicenseDate(filedCase, licenseDate)).renewalFiledOn).toBe('2026-04-10');
    },
  );

  it.each(['2022-06-10', '2020-06-10', '2026-06-10'])(
    'opens a new renewal when 2021-06-10 moves to %s',
    (licenseDate) => {
      expect(getLicenseTerm(editLicenseDate(filedCase, licenseDate)).renewalFiledOn).toBeNull();
    },
  );

  it('keeps the mark of the previous term in the history', () => {
    expect(editLicenseDate(filedCase, '2026-06-10').filedMarks).toEqual(filedCase.filedMarks);
  });

  it('moves the renewal checklist with a correction', () => {
    expect(editLicenseDate(filedCase, '2021-06-20').checklists[0].periodKey).toBe('2026-06-19');
  });

  it('leaves one mark when the corrected term already has one', () => {
    const clientCase = buildCase({
      licenseDate: '2021-06-10',
      filedMarks: [
        { id: 'moved', kind: 'renewal', periodKey: '2026-06-09' },
        { kind: 'renewal', periodKey: '2026-06-19' },
      ],
    });

    expect(editLicenseDate(clientCase, '2021-06-20').filedMarks).toMatchObject([
      { id: 'moved', periodKey: '2026-06-19' },
    ]);
  });
});

describe('getAttentionReason', () => {
  it.each([
    ['2026-06-09', null],
    ['2026-06-10', 'licenseDateOutdated'],
  ])('on %s returns %s for a filed renewal that expires 2026-06-09', (today, expectedReason) => {
    expect(getAttentionReason(filedCase, today)).toBe(expectedReason);
  });

  it.each([
    ['retainer', 'licenseDateMissing'],
    ['engaged', null],
    ['prospect', null],
  ])('for status %s with no license date returns %s', (status, expectedReason) => {
    expect(getAttentionReason(buildCase({ status, licenseDate: null }), '2026-08-03')).toBe(expectedReason);
  });

  it('reports a renewal that has been marked filed for over a year, before the term ends', () => {
    const clientCase = buildCase({
      licenseDate: '2024-06-10',
      filedMarks: [{ kind: 'renewal', periodKey: '2029-06-09', filedOn: '2024-07-01' }],
    });

    expect(getAttentionReason(clientCase, '2025-07-02')).toBe('licenseDateOutdated');
  });
});

describe('getRenewalFilingWarning', () => {
  it.each([
    ['2025-11-09', 'renewalEarly'],
    ['2025-11-10', null],
    ['2026-06-09', null],
    ['2026-06-10', 'renewalAfterExpiry'],
  ])('for a term through 2026-06-09 filed %s returns %s', (filedOn, expectedWarning) => {
    expect(getRenewalFilingWarning({ kind: 'renewal', periodKey: '2026-06-09' }, filedOn)).toBe(
      expectedWarning,
    );
  });
});
