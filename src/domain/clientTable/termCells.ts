import { normalizeSearchText } from '../searchText';
import type { Authority, ClientStatus, LicenseType } from '../types';
import type { CellErrorCode, CellResult } from './cellError';

type TermPatterns<Term> = readonly (readonly [Term, RegExp])[];

// The patterns match text that has passed through normalizeSearchText.
const AUTHORITY_PATTERNS: TermPatterns<Authority> = [
  ['governor', /知事|governor|[都道府県]$/],
  ['minister', /大臣|国土交通|国交|整備局|地整|開発局|総合事務局|minister|mlit/],
];
const LICENSE_TYPE_PATTERNS: TermPatterns<LicenseType> = [
  ['general', /般|general|ordinary/],
  ['special', /特(?!別)|special/],
];
const STATUS_PATTERNS: TermPatterns<ClientStatus> = [
  ['prospect', /^(?:見込み?(?:客|顧客)?|(?:相談|商談|見積り?)中?|prospect(?:ive)?|lead)$/],
  ['engaged', /^(?:受任(?:中|済み?)?|すぽっと|申請中|engaged)$/],
  ['retainer', /^(?:顧問(?:先|契約中?)?|retainer|retained)$/],
];

/** Text that matches no term, or more than one, is an error. */
function parseTerm<Term>(text: string, patterns: TermPatterns<Term>, code: CellErrorCode): CellResult<Term> {
  const normalizedText = normalizeSearchText(text);
  const [match, otherMatch] = patterns.filter(([, pattern]) => pattern.test(normalizedText));
  return match && !otherMatch ? { value: match[0] } : { code };
}

export function parseAuthority(text: string): CellResult<Authority> {
  return parseTerm(text, AUTHORITY_PATTERNS, 'authorityUnknown');
}

export function parseLicenseType(text: string): CellResult<LicenseType> {
  return parseTerm(text, LICENSE_TYPE_PATTERNS, 'licenseTypeUnknown');
}

export function parseStatus(text: string): CellResult<ClientStatus> {
  return parseTerm(text, STATUS_PATTERNS, 'statusUnknown');
}
