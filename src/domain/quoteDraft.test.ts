import {
  buildQuoteFields,
  createOfficeLine,
  createQuoteDraft,
  getDraftTotals,
  validateQuoteDraft,
} from './quoteDraft';

const draft = {
  ...createQuoteDraft(undefined, []),
  officeLines: [{ id: '1', label: 'Application', amount: '100000' }],
};

describe('getDraftTotals', () => {
  it('taxes the office lines and not the statutory fee', () => {
    expect(getDraftTotals(draft)).toEqual({ taxYen: 10_000, totalYen: 200_000 });
  });

  it('adds no tax when the rate is empty', () => {
    expect(getDraftTotals({ ...draft, taxRate: '' }).totalYen).toBe(190_000);
  });

  it('counts an erased amount as 0', () => {
    expect(getDraftTotals({ ...draft, statutoryAmount: '' }).totalYen).toBe(110_000);
  });
});

describe('validateQuoteDraft', () => {
  it.each(['0', '100', '8.25', '１０％', ''])('accepts the rate "%s"', (taxRate) => {
    expect(validateQuoteDraft({ ...draft, taxRate })).toEqual({});
  });

  it.each(['100.01', '8.255', '8,2', '-1'])('rejects the rate "%s"', (taxRate) => {
    expect(validateQuoteDraft({ ...draft, taxRate })).toEqual({ taxRate: 'taxRateInvalid' });
  });

  it('requires an amount on a line that has a label', () => {
    expect(validateQuoteDraft({ ...draft, officeLines: [{ id: '1', label: 'Travel', amount: '' }] })).toEqual(
      { 'officeLines.0.amount': 'amountRequired' },
    );
  });
});

describe('buildQuoteFields', () => {
  it('leaves out a blank office line', () => {
    expect(buildQuoteFields({ ...draft, officeLines: [createOfficeLine('1')] }).lines).toEqual([
      { label: '', amountYen: 90_000, statutory: true },
    ]);
  });
});
