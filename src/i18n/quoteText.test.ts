import { buildQuote } from '../../test/support/builders';
import { LOCALES } from './locale';
import { formatQuoteText } from './quoteText';

const quote = buildQuote({
  lines: [
    { label: '', amountYen: 95_000, statutory: true },
    { label: '', amountYen: 200_000, statutory: false },
    { label: 'R&D <visit>', amountYen: 5000, statutory: false },
  ],
  taxRatePct: 10,
});

describe('formatQuoteText', () => {
  it('writes the heading, a line per item, the tax, the total and the footer', () => {
    expect(formatQuoteText(LOCALES.en, quote, undefined).split('\n')).toEqual([
      'Quote (reference)',
      '',
      'Statutory fee (Governor, New): ¥95,000',
      'Office fee: ¥200,000',
      'R&D <visit>: ¥5,000',
      'Tax on office fees (10%): ¥20,500',
      'Total: ¥320,500',
      '',
      'Fees are reference values; confirm with the authority.',
    ]);
  });

  it('addresses the client in Japanese', () => {
    expect(formatQuoteText(LOCALES.ja, quote, 'みどり造園')).toMatch(
      /^お見積り（参考）\nみどり造園 御中\n\n法定費用（知事・新規）：¥95,000\n/,
    );
  });

  it('has no tax line when the rate is empty', () => {
    expect(formatQuoteText(LOCALES.en, { ...quote, taxRatePct: null }, undefined)).toContain(
      '¥5,000\nTotal: ¥300,000',
    );
  });
});
