import type { CalendarDate } from './calendarDate';

export const LANGUAGES = ['en', 'ja'] as const;
export const AUTHORITIES = ['governor', 'minister'] as const;
export const LICENSE_TYPES = ['general', 'special'] as const;
export const CLIENT_STATUSES = ['prospect', 'engaged', 'retainer'] as const;
export const DEADLINE_KINDS = ['renewal', 'fiscal', 'change'] as const;
export const PROCEDURES = ['new', 'renewal', 'tradeAdd', 'fiscal'] as const;
export const FILING_WINDOWS = ['30d', '14d'] as const;
export const SELF_CHECK_AREAS = ['manager', 'engineer', 'financial', 'disqualification'] as const;
export const CHANGE_CATEGORIES = [
  'officer',
  'managementSupervisor',
  'dedicatedEngineer',
  'office',
  'tradeName',
  'capital',
  'other',
] as const;
export const SCHEDULE_STEP_NAMES = [
  'requirementCheck',
  'documentGathering',
  'application',
  'processing',
  'notice',
] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = Language | 'device';
export type Authority = (typeof AUTHORITIES)[number];
export type LicenseType = (typeof LICENSE_TYPES)[number];
export type ClientStatus = (typeof CLIENT_STATUSES)[number];
export type DeadlineKind = (typeof DEADLINE_KINDS)[number];
export type Procedure = (typeof PROCEDURES)[number];
export type FilingWindow = (typeof FILING_WINDOWS)[number];
export type SelfCheckArea = (typeof SELF_CHECK_AREAS)[number];
export type ChangeCategory = (typeof CHANGE_CATEGORIES)[number];
export type ScheduleStepName = (typeof SCHEDULE_STEP_NAMES)[number];

/** An instant in ISO 8601 UTC format. */
export type Timestamp = string;

export interface FiscalYearEnd {
  fiscalEndMonth: number;
  /** The month's maximum length (29 for February) means the end of the month. */
  fiscalEndDay: number;
}

/** The fields of a client that the user controls. */
export interface ClientFields extends FiscalYearEnd {
  tradeName: string;
  licenseNumber: string | null;
  authority: Authority;
  licenseType: LicenseType;
  /** Catalog trade ids in statutory order. */
  trades: readonly string[];
  licenseDate: CalendarDate | null;
  /** Every year-end from this one on is tracked. Null until a license date is first entered. */
  firstTrackedPeriodEnd: CalendarDate | null;
  /** Tracked periods outside that series, such as those of a former year-end. */
  priorPeriodEnds: readonly CalendarDate[];
  status: ClientStatus;
  notes: string;
}

export interface Client extends ClientFields {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** Identifies one filing obligation of a client. */
export interface FilingTarget {
  kind: DeadlineKind;
  /** The expiry date for a renewal, the period end date for a fiscal report, the change id for a notice. */
  periodKey: string;
}

export interface FiledMark extends FilingTarget {
  id: string;
  clientId: string;
  filedOn: CalendarDate;
}

/** Its filed state is the filed mark whose `periodKey` is its id. */
export interface ChangeEntry {
  id: string;
  clientId: string;
  category: ChangeCategory;
  description: string;
  changeDate: CalendarDate;
  window: FilingWindow;
}

export type ChangeFields = Omit<ChangeEntry, 'id' | 'clientId'>;

export interface ChecklistItem {
  id: string;
  /** Empty for a template item, whose label is read from the catalog in the current language. */
  label: string;
  checked: boolean;
  custom: boolean;
}

export interface Checklist {
  id: string;
  clientId: string;
  procedure: Procedure;
  /** The renewal or fiscal period that the checked items belong to. */
  periodKey: CalendarDate | null;
  items: readonly ChecklistItem[];
  updatedAt: Timestamp;
}

export interface ScheduleStep {
  name: ScheduleStepName;
  dayCount: number;
  start: CalendarDate;
  end: CalendarDate;
}

export interface Schedule {
  id: string;
  clientId: string;
  baseDate: CalendarDate;
  authority: Authority;
  processingDays: number;
  steps: readonly ScheduleStep[];
}

/** One area of a self-check. The four results that are saved together share an `interviewId`. */
export interface SelfCheckResult {
  id: string;
  interviewId: string;
  clientId: string | null;
  area: SelfCheckArea;
  licenseType: LicenseType;
  checkedIds: readonly string[];
  createdAt: Timestamp;
}

export type FeeKey = `${Authority}:${Procedure}`;

/** The user's override of one statutory fee. */
export interface FeeDefault {
  id: FeeKey;
  amountYen: number;
}

export interface QuoteLine {
  /** Empty for the statutory line, which is named after the procedure, and for an unnamed office line. */
  label: string;
  amountYen: number;
  statutory: boolean;
}

export interface QuoteFields {
  clientId: string | null;
  authority: Authority;
  procedure: Procedure;
  lines: readonly QuoteLine[];
  taxRatePct: number | null;
  totalYen: number;
}

export interface Quote extends QuoteFields {
  id: string;
  createdAt: Timestamp;
}

export interface AppMeta {
  disclaimerAccepted: boolean;
  language: LanguageSetting;
}

/** A client with the records that are deleted with it. */
export interface ClientCase {
  client: Client;
  filedMarks: readonly FiledMark[];
  changes: readonly ChangeEntry[];
  checklists: readonly Checklist[];
  schedules: readonly Schedule[];
}

/**
 * Everything stored. Schedules and fee defaults are ordered by id, other rows by insertion. Immutable: an
 * edit replaces the objects that it changes.
 */
export interface Records {
  clientCases: readonly ClientCase[];
  quotes: readonly Quote[];
  selfCheckResults: readonly SelfCheckResult[];
  feeDefaults: readonly FeeDefault[];
  appMeta: AppMeta;
}

export interface Progress {
  checkedCount: number;
  totalCount: number;
}
