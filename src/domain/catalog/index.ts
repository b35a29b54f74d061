import type { CalendarDate } from '../calendarDate';
import type { ChangeCategory, FilingWindow, Language, LicenseType, Procedure, SelfCheckArea } from '../types';
import changeCategories from './changeCategories.json';
import documentTemplates from './documentTemplates.json';
import selfCheckAreas from './selfCheckAreas.json';
import trades from './trades.json';

type LocalizedText = Record<Language, string>;

export interface Trade {
  id: string;
  label: LocalizedText;
  abbreviation: string;
}

interface ChangeCategoryEntry {
  label: LocalizedText;
  defaultWindow: FilingWindow;
  legalBasis: LocalizedText | null;
  formNumber: LocalizedText | null;
  note: LocalizedText | null;
}

interface DocumentTemplate {
  id: string;
  label: LocalizedText;
  formNumber: LocalizedText | null;
  note: LocalizedText | null;
}

export interface SelfCheckGroup {
  id: string;
  rule: 'anyOf' | 'allOf';
  label: LocalizedText;
  /** Null when the group applies to both license types. */
  licenseType: LicenseType | null;
  /** Item ids, one of which must be checked for the group to apply. Null when it always applies. */
  appliesWhenAnyChecked: string[] | null;
  note: LocalizedText | null;
  items: { id: string; label: LocalizedText; legalBasis: LocalizedText }[];
}

interface SelfCheckAreaEntry {
  label: LocalizedText;
  groups: SelfCheckGroup[];
}

export const CATALOG_COMPILED_ON: CalendarDate = '2027-01-09';

/** The 29 trades in statutory order. */
export const TRADES: readonly Trade[] = trades;
export const DOCUMENT_TEMPLATES: Record<Procedure, readonly DocumentTemplate[]> = documentTemplates;

// JSON imports widen string literals; catalog.test.ts checks the values that these assertions narrow.
export const CHANGE_CATALOG = changeCategories as Record<ChangeCategory, ChangeCategoryEntry>;
export const SELF_CHECK_CATALOG = selfCheckAreas as Record<SelfCheckArea, SelfCheckAreaEntry>;

/** Lists the trades with the given ids once each, in statutory order. */
export function listTrades(tradeIds: readonly string[]): Trade[] {
  return TRADES.filter(({ id }) => tradeIds.includes(id));
}

export function sortTradeIds(tradeIds: readonly string[]): string[] {
  return listTrades(tradeIds).map(({ id }) => id);
}
