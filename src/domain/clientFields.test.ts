import { buildClient } from '../../test/support/builders';
import { createClientDraft } from './clientDraft';
import { buildClientFields } from './clientFields';

const TODAY = '2026-08-03';
const storedClient = buildClient({ firstTrackedPeriodEnd: '2025-03-31' });

function editClient(client, patch) {
  return buildClientFields({ ...createClientDraft(client), ...patch }, client, TODAY);
}

describe('buildClientFields', () => {
  it('tracks from the latest year-end before today when a first license date is entered', () => {
    expect(
      editClient(buildClient({ licenseDate: null }), { licenseDate: '2021-06-10' }).firstTrackedPeriodEnd,
    ).toBe('2026-03-31');
  });

  it('tracks nothing for a client that has never had a license date', () => {
    expect(
      editClient(buildClient({ licenseDate: null }), { fiscalEndMonth: 6 }).firstTrackedPeriodEnd,
    ).toBeNull();
  });

  it.each([{ licenseDate: '2026-06-10' }, { licenseDate: null }, { notes: 'Moved' }])(
    'keeps the first tracked period after the edit %j',
    (patch) => {
      expect(editClient(storedClient, patch).firstTrackedPeriodEnd).toBe('2025-03-31');
    },
  );

  it('moves the ended periods to priorPeriodEnds when the year-end is edited', () => {
    expect(editClient(storedClient, { fiscalEndMonth: 6 })).toMatchObject({
      firstTrackedPeriodEnd: '2026-06-30',
      priorPeriodEnds: ['2025-03-31', '2026-03-31'],
    });
  });

  it('drops a former period that the user has unchecked', () => {
    expect(
      editClient(storedClient, { fiscalEndMonth: 6, removedPeriodEnds: ['2025-03-31'] }).priorPeriodEnds,
    ).toEqual(['2026-03-31']);
  });

  it('keeps an unfiled period when the license date is cleared and entered again', () => {
    const clearedClient = { ...storedClient, licenseDate: null };

    expect(editClient(clearedClient, { licenseDate: '2024-06-10' })).toMatchObject({
      firstTrackedPeriodEnd: '2026-03-31',
      priorPeriodEnds: ['2025-03-31'],
    });
  });

  it('stores the end of February as day 29', () => {
    expect(editClient(storedClient, { fiscalEndMonth: 2, fiscalEndDay: 'endOfMonth' }).fiscalEndDay).toBe(29);
  });

  it('stores the name and the license number as typed and trimmed', () => {
    expect(
      editClient(storedClient, { tradeName: '　ＵＤ建設 ', licenseNumber: ' （般ー５） ' }),
    ).toMatchObject({ tradeName: 'ＵＤ建設', licenseNumber: '（般ー５）' });
  });
});
