import { getQuoteTotals } from '../domain/quote';
import type { QuoteFields } from '../domain/types';
import type { Locale } from './locale';
import { formatYen } from './numberFormats';

/** Writes a quote as plain text whose lines add up to its total. */
export function formatQuoteText({ t }: Locale, quote: QuoteFields, clientName: string | undefined): string {
  function formatLine(label: string, amountYen: number): string {
    return t('quote.textLine', { label, amount: formatYen(amountYen) });
  }

  const statutoryLabel = t('quote.statutoryLine', {
    authority: t(`authority.${quote.authority}`),
    procedure: t(`procedure.${quote.procedure}`),
  });
  const { taxYen, totalYen } = getQuoteTotals(quote.lines, quote.taxRatePct);
  return [
    t('quote.textHeading'),
    ...(clientName === undefined ? [] : [t('quote.textClient', { name: clientName })]),
    '',
    ...quote.lines.map(({ label, amountYen, statutory }) =>
      formatLine(statutory ? statutoryLabel : label || t('quote.officeFee'), amountYen),
    ),
    ...(quote.taxRatePct === null
      ? []
      : [formatLine(t('quote.textTax', { rate: quote.taxRatePct }), taxYen)]),
    formatLine(t('quote.textTotal'), totalYen),
    '',
    t('quote.textFooter'),
  ].join('\n');
}
