import { CHANGE_CATALOG } from '../catalog';
import { normalizeSearchText } from '../searchText';
import {
  CHANGE_CATEGORIES,
  type ChangeFields,
  FILING_WINDOWS,
  type FilingWindow,
  type Language,
  LANGUAGES,
} from '../types';
import { mediumTextSchema } from '../validation';
import { type CellResult, parseEach } from './cellError';
import { parseDate } from './dateCell';

const WINDOW_NAMES: Record<FilingWindow, Record<Language, string>> = {
  '30d': { en: '30 days', ja: '30日以内' },
  '14d': { en: '2 weeks', ja: '2週間以内' },
};

/** Writes one change per line as `date | category | window | description`. */
export function formatChanges(changes: readonly ChangeFields[], language: Language): string {
  return changes
    .map(({ changeDate, category, window, description }) =>
      [
        changeDate,
        CHANGE_CATALOG[category].label[language],
        WINDOW_NAMES[window][language],
        description.replace(/[\r\n]+/g, ' '),
      ]
        .filter(Boolean)
        .join(' | '),
    )
    .join('\n');
}

function matchesName(text: string, names: Record<Language, string>): boolean {
  return LANGUAGES.some((language) => normalizeSearchText(names[language]) === normalizeSearchText(text));
}

function parseChangeLine(line: string): CellResult<ChangeFields> {
  const [dateText = '', categoryText = '', windowText = '', ...descriptionParts] = line.split('|');
  const changeDate = parseDate(dateText);
  const category = CHANGE_CATEGORIES.find((id) => matchesName(categoryText, CHANGE_CATALOG[id].label));
  const window = FILING_WINDOWS.find((id) => matchesName(windowText, WINDOW_NAMES[id]));
  const description = mediumTextSchema.safeParse(descriptionParts.join('|')).data;
  if (changeDate.code || !category || !window) return { code: 'changeInvalid' };
  if (description === undefined) return { code: 'mediumTextTooLong' };
  return { value: { changeDate: changeDate.value, category, window, description } };
}

export function parseChanges(text: string): CellResult<ChangeFields[]> {
  return parseEach(
    text.split('\n').filter((line) => line.trim() !== ''),
    parseChangeLine,
  );
}
