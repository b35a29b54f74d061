import { NEW_CLIENT_DRAFT, validateClientDraft } from './clientDraft';

const validDraft = { ...NEW_CLIENT_DRAFT, tradeName: 'Aoba', fiscalEndMonth: 3 };

describe('validateClientDraft', () => {
  it.each([
    ['a blank name', { tradeName: ' 　' }, { tradeName: 'tradeNameRequired' }],
    ['a name of 101 characters', { tradeName: 'あ'.repeat(101) }, { tradeName: 'shortTextTooLong' }],
    ['notes of 10,001 characters', { notes: 'a'.repeat(10_001) }, { notes: 'longTextTooLong' }],
    ['no year-end month', { fiscalEndMonth: null }, { fiscalYearEnd: 'fiscalMonthRequired' }],
    ['Feb 30', { fiscalEndMonth: 2, fiscalEndDay: 30 }, { fiscalYearEnd: 'fiscalDayInvalid' }],
    ['Apr 31', { fiscalEndMonth: 4, fiscalEndDay: 31 }, { fiscalYearEnd: 'fiscalDayInvalid' }],
  ])('rejects %s', (_description, patch, expectedErrors) => {
    expect(validateClientDraft({ ...validDraft, ...patch })).toEqual(expectedErrors);
  });

  it('counts the length of a name in code points', () => {
    expect(validateClientDraft({ ...validDraft, tradeName: '𠮷'.repeat(100) })).toEqual({});
  });
});
