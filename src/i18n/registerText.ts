import Papa from 'papaparse';

import type { CalendarDate } from '../domain/calendarDate';
import { listTrades } from '../domain/catalog';
import { listUnfiledChanges } from '../domain/changes';
import { getSearchKey } from '../domain/clientSearch';
import { formatChanges } from '../domain/clientTable/changesCell';
import { FORMULA_PATTERN } from '../domain/clientTable/formulaEscape';
import { groupByKey } from '../domain/collections';
import { listUnfiledPeriodEnds } from '../domain/fiscalPeriods';
import { getLicenseTerm } from '../domain/renewal';
import type { ClientCase } from '../domain/types';
import { formatYearEnd, joinDetails } from './labels';
import type { Locale } from './locale';
import * as messages from './messages';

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
  // Constant labels are read directly: a `t` call per cell would take most of the export time.
  const { language } = locale;
  const { client } = clientCase;
  const cells: Record<(typeof EXPORTED_FIELDS)[number], string> = {
    tradeName: client.tradeName,
    licenseNumber: client.licenseNumber ?? '',
    authority: messages.authority[client.authority][language],
    licenseType: messages.licenseType[client.licenseType][language],
    trades: listTrades(client.trades)
      .map(({ label }) => label[language])
      .join(messages.registerExport.tradeSeparator[language]),
    licenseDate: client.licenseDate ?? '',
    fiscalYearEnd: formatYearEnd(locale, client),
    unfiledPeriods: listUnfiledPeriodEnds(clientCase, today).join(', '),
    renewalFiledOn: getLicenseTerm(clientCase)?.renewalFiledOn ?? '',
    unfiledChanges: formatChanges(listUnfiledChanges(clientCase), language),
    notes: client.notes,
    status: messages.status[client.status][language],
  };
  return formatRow(EXPORTED_FIELDS.map((field) => cells[field]));
}

function splitIntoParts(rowGroups: readonly string[][]): string[][] {
  const parts: string[][] = [];
  let partLength = 0;
  for (const rows of rowGroups) {
    const groupLength = rows.join('\n').length + 1;
    const currentPart = parts.at(-1);
    if (currentPart && partLength + groupLength <= MAX_PART_LENGTH) {
      currentPart.push(...rows);
      partLength += groupLength;
    } else {
      parts.push([...rows]);
      partLength = PREAMBLE_LENGTH + groupLength;
    }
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
  // Import skips a row that matches a stored client, so clients with one name and number share a part.
  const caseGroups = [...groupByKey(clientCases, ({ client }) => getSearchKey(client)).values()];
  const parts = splitIntoParts(
    caseGroups.map((group) => group.map((clientCase) => formatClientRow(locale, clientCase, today))),
  );
  return parts.map((rows, index) => {
    const title = joinDetails([
      t('registerExport.tableTitle', { count: rows.length }),
      parts.length > 1 ? t('registerExport.part', { partNumber: index + 1, partCount: parts.length }) : null,
      today,
    ]);
    return { text: [title, header, ...rows].join('\n'), clientCount: rows.length };
  });
}
