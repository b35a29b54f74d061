import type { CalendarDate } from '../calendarDate';
import { sortTradeIds } from '../catalog';
import { clientTextSchema } from '../clientDraft';
import type { ChangeFields, ClientFields, FiscalYearEnd } from '../types';
import { getFieldErrors } from '../validation';
import { type CellError, type CellResult, parseEach } from './cellError';
import { parseChanges } from './changesCell';
import type { TableColumn } from './columns';
import { endsBeforeExpiry, parseDate, parseLicenseDate } from './dateCell';
import { createRowReader, type RowReader } from './rowReader';
import type { TableRow } from './splitTable';
import { parseAuthority, parseLicenseType, parseStatus } from './termCells';
import { parseTrades } from './tradesCell';
import { isDayOnly, parseYearEnd, parseYearEndInMonth } from './yearEndCell';

/** A client as a table row states it. */
export interface RowFields extends Omit<ClientFields, 'firstTrackedPeriodEnd' | 'priorPeriodEnds'> {
  unfiledPeriodEnds: CalendarDate[];
  renewalFiledOn: CalendarDate | null;
  unfiledChanges: ChangeFields[];
}

export interface ParsedRow {
  rowNumber: number;
  /** As pasted, to identify the row also when it has errors. */
  tradeName: string;
  /** Null if the row has errors. */
  fields: RowFields | null;
  errors: CellError[];
  /** True if the row does not state its authority or its license type, which then take their defaults. */
  usesLicenseDefaults: boolean;
}

const DITTO_PATTERN = /^(?:〃|同上)$/;

function readTexts(reader: RowReader): Pick<RowFields, 'tradeName' | 'licenseNumber' | 'notes'> | undefined {
  const noteLines = [
    ...reader.listCells('notes').map(({ text }) => text),
    ...reader
      .listCells('unmatched')
      .map(({ column, text }) => (column.header ? `${column.header}: ${text}` : text)),
  ];
  const { data, error } = clientTextSchema.safeParse({
    tradeName: reader.getText('tradeName'),
    licenseNumber: reader.getText('licenseNumber'),
    notes: noteLines.join('\n'),
  });
  const errors = getFieldErrors(error);
  if (errors.tradeName)
    reader.addError(
      errors.tradeName === 'tradeNameRequired' ? 'tradeNameMissing' : 'shortTextTooLong',
      'tradeName',
    );
  if (DITTO_PATTERN.test(reader.getText('tradeName'))) reader.addError('tradeNameMissing', 'tradeName');
  if (errors.licenseNumber) reader.addError('mediumTextTooLong', 'licenseNumber');
  if (errors.notes) reader.addError('longTextTooLong', 'notes');
  return data;
}

function readYearEnd(reader: RowReader, hasMonthColumn: boolean): FiscalYearEnd | undefined {
  if (reader.getText('fiscalMonth') !== '') {
    const [monthEnd] = reader.parseValues('fiscalMonth', parseYearEnd);
    if (!monthEnd) return undefined;
    return (
      reader.parseValues('fiscalYearEnd', (text) => parseYearEndInMonth(text, monthEnd.fiscalEndMonth))[0] ??
      monthEnd
    );
  }
  const text = reader.getText('fiscalYearEnd');
  if (text !== '' && !(hasMonthColumn && isDayOnly(text)))
    return reader.parseValues('fiscalYearEnd', parseYearEnd)[0];
  reader.addError('yearEndMissing', hasMonthColumn ? 'fiscalMonth' : 'fiscalYearEnd');
  return undefined;
}

function readLicenseDate(reader: RowReader): CalendarDate | null {
  const dates = reader.parseValues('licenseDate', (text, column) =>
    parseLicenseDate(text, column.mayHoldExpiryDate),
  );
  if (new Set(dates).size > 1) reader.addError('dateConflict', 'licenseDate');
  const [licenseDate] = dates;
  if (licenseDate === undefined) return null;
  for (const { column, text } of reader.listCells('unmatched')) {
    const isExpiryColumn = column.headerKind === 'expiry' || column.headerKind === 'validity';
    if (isExpiryColumn && endsBeforeExpiry(licenseDate, text))
      reader.errors.push({ code: 'expiryConflict', column: column.header, value: text });
  }
  return licenseDate;
}

/** Reads `field` from its own column, else from the other one (知事・一般), else from the license number. */
function readClassification<Term>(
  reader: RowReader,
  field: 'authority' | 'licenseType',
  parse: (text: string) => CellResult<Term>,
): Term | undefined {
  if (reader.getText(field) !== '') return reader.parseValues(field, parse)[0];
  for (const sourceField of [field === 'authority' ? 'licenseType' : 'authority', 'licenseNumber'] as const) {
    const result = parse(reader.getText(sourceField));
    if (!result.code) return result.value;
  }
  return undefined;
}

function readOpenFilings(
  reader: RowReader,
): Pick<RowFields, 'unfiledPeriodEnds' | 'renewalFiledOn' | 'unfiledChanges'> {
  for (const field of ['unfiledPeriods', 'renewalFiledOn'] as const) {
    if (reader.getText(field) !== '' && reader.getText('licenseDate') === '')
      reader.addError('licenseDateRequired', field);
  }
  const periodEnds = reader.parseValues('unfiledPeriods', (text) =>
    parseEach(text.split(/[,、，;\n]+/).filter(Boolean), parseDate),
  );
  return {
    unfiledPeriodEnds: [...new Set(periodEnds.flat())].sort(),
    renewalFiledOn: reader.parseValues('renewalFiledOn', parseDate)[0] ?? null,
    unfiledChanges: reader.parseValues('unfiledChanges', parseChanges).flat(),
  };
}

export function parseRow(
  columns: readonly TableColumn[],
  { rowNumber, cells }: TableRow,
  isSharedRegister: boolean,
): ParsedRow {
  const reader = createRowReader(columns, cells, isSharedRegister);
  const texts = readTexts(reader);
  const licenseDate = readLicenseDate(reader);
  const yearEnd = readYearEnd(
    reader,
    columns.some(({ field }) => field === 'fiscalMonth'),
  );
  const authority = readClassification(reader, 'authority', parseAuthority);
  const licenseType = readClassification(reader, 'licenseType', parseLicenseType);
  const otherFields = {
    licenseDate,
    authority: authority ?? 'governor',
    licenseType: licenseType ?? 'general',
    trades: sortTradeIds(reader.parseValues('trades', parseTrades).flat()),
    status: reader.parseValues('status', parseStatus)[0] ?? (licenseDate === null ? 'prospect' : 'engaged'),
    ...readOpenFilings(reader),
  };
  return {
    rowNumber,
    tradeName: reader.getText('tradeName'),
    fields: texts && yearEnd && reader.errors.length === 0 ? { ...texts, ...yearEnd, ...otherFields } : null,
    errors: reader.errors,
    usesLicenseDefaults: !authority || !licenseType,
  };
}
