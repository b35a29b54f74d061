import Papa from 'papaparse';

import type { CalendarDate } from '../domain/calendarDate';
import { listTrades } from '../domain/catalog';
import { listUnfiledChanges } from '../domain/changes';
import { formatChanges } from '../domain/clientTable/changesCell';
import { FORMULA_PATTERN } from '../domain/clientTable/formulaEscape';
import { listUnfiledPeriodEnds } from '../domain/fiscalPeriods';
import { getLicenseTerm } from '../domain/renewal';
import type { ClientCase } from '../domain/types';
import { formatYearEnd, joinDetails } from './labels';
import type { Locale } from './locale';

/** Android fails on very large shares, and some receiving apps truncate long text. */
const MAX_PART_LENGTH = 100_000;
/** An upper bound for the title and header rows of one part. */
const PREAMBLE_LENGTH = 500;

// The status comes last: it is never empty, which lets import detect a row that was cut off.
const EXPORTED_FIELDS = [
  'tradeName',
  'licenseNumber',
  'authority',
  'licenseType',
  'trades',
  'licenseDate',
  'fiscalYearEnd',
  'unfiledPeriods',
  'renewalFiledOn',
  'unfiledChanges',
  'notes',
  'status',
] as const;

function formatRow(cells: string[]): string {
  return Papa.unparse([cells], { delimiter: '\t', escapeFormulae: FORMULA_PATTERN });
}

function formatClientRow(locale: Locale, clientCase: ClientCase, today: CalendarDate): string {
  const { t, language } = locale;
  const { client } = clientCase;
  const cells: Record<(typeof EXPORTED_FIELDS)[number], string> = {
    tradeName: client.tradeName,
    licenseNumber: client.licenseNumber ?? '',
    authority: t(`authority.${client.authority}`),
    licenseType: t(`licenseType.${client.licenseType}`),
    trades: listTrades(client.trades)
      .map(({ label }) => label[language])
      .join(t('registerExport.tradeSeparator')),
    licenseDate: client.licenseDate ?? '',
    fiscalYearEnd: formatYearEnd(locale, client),
    unfiledPeriods: listUnfiledPeriodEnds(clientCase, today).join(', '),
    renewalFiledOn: getLicenseTerm(clientCase)?.renewalFiledOn ?? '',
    unfiledChanges: formatChanges(listUnfiledChanges(clientCase), language),
    notes: client.notes,
    status: t(`status.${client.status}`),
  };
  return formatRow(EXPORTED_FIELDS.map((field) => cells[field]));
}

function splitIntoParts(rows: readonly string[]): string[][] {
  const parts: string[][] = [];
  let partLength = Infinity;
  for (const row of rows) {
    if (partLength + row.length >= MAX_PART_LENGTH) {
      parts.push([]);
      partLength = PREAMBLE_LENGTH;
    }
    parts.at(-1)?.push(row);
    partLength += row.length + 1;
  }
  return parts;
}

export interface RegisterPart {
  text: string;
  clientCount: number;
}

/** Writes the register as tab-separated tables that `parseClientTable` reads back. Each part is complete. */
export function formatRegisterParts(
  locale: Locale,
  clientCases: readonly ClientCase[],
  today: CalendarDate,
): RegisterPart[] {
  const { t } = locale;
  const header = formatRow(EXPORTED_FIELDS.map((field) => t(`field.${field}`)));
  const parts = splitIntoParts(clientCases.map((clientCase) => formatClientRow(locale, clientCase, today)));
  return parts.map((rows, index) => {
    const title = joinDetails([
      t('registerExport.tableTitle', { count: rows.length }),
      parts.length > 1 ? t('registerExport.part', { partNumber: index + 1, partCount: parts.length }) : null,
      today,
    ]);
    return { text: [title, header, ...rows].join('\n'), clientCount: rows.length };
  });
}
