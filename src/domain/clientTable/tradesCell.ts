import { type Trade, TRADES } from '../catalog';
import { normalizeSearchText } from '../searchText';
import type { CellResult } from './cellError';

const SEPARATOR_PATTERN = /(?:[\s,、。.・·;:/|+&()[\]【】]|及び|および|\band\b)+/i;
/** Registers often note the license type beside each trade. */
const LICENSE_TYPE_PATTERN = /^(?:一?般|特定?)$/;
const MAX_NAME_WORD_COUNT = 3;

/** Work types whose names differ from the trade's, and other spellings that identify one trade. */
const OTHER_STEMS: Partial<Record<string, string[]>> = {
  civilEngineering: ['土木一式'],
  buildingConstruction: ['建築一式'],
  scaffoldingEarthwork: ['とび・土工・コンクリート', 'とび', 'とび土', '鳶', '鳶・土工'],
  tileBrickBlock: ['タイル', 'タイル・れんが・ブロツク'],
  steelStructure: ['鋼構造'],
  paving: ['ほ装', 'ほ'],
  dredging: ['浚渫', 'しゆんせつ', 'しゆ'],
  interiorFinishing: ['内装', '内装仕上げ'],
  machineryInstallation: ['機械器具'],
  telecommunications: ['通信'],
  fireProtection: ['消防'],
};

function splitWords(text: string): string[] {
  return text.normalize('NFKC').split(SEPARATOR_PATTERN).filter(Boolean);
}

function listSpellings({ id, label, abbreviation }: Trade): string[] {
  const stems = [label.ja.replace(/工事業$/, ''), ...(OTHER_STEMS[id] ?? [])];
  return [
    label.en,
    abbreviation,
    ...stems.flatMap((stem) => [stem, `${stem}工事`, `${stem}工事業`, `${stem}業`]),
  ];
}

/** A name of several words has two keys: its words joined by a space, and joined by nothing. */
const TRADE_IDS_BY_NAME = new Map(
  TRADES.flatMap((trade) =>
    listSpellings(trade).flatMap((spelling) => {
      const words = splitWords(spelling).map(normalizeSearchText);
      return [[words.join(' '), trade.id] as const, [words.join(''), trade.id] as const];
    }),
  ),
);

/** Finds the longest trade name at the start of `words`. Some names contain separators themselves. */
function matchTrade(words: readonly string[]): { tradeId: string; wordCount: number } | undefined {
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const tradeId = TRADE_IDS_BY_NAME.get(words.slice(0, wordCount).join(' '));
    if (tradeId) return { tradeId, wordCount };
  }
  return undefined;
}

/** Reads trade ids. Abbreviations need a separator, since 建具 is not 建 and 具. */
export function parseTrades(text: string): CellResult<string[]> {
  const words = splitWords(text).filter((word) => !LICENSE_TYPE_PATTERN.test(word));
  const normalizedWords = words.map(normalizeSearchText);
  const tradeIds: string[] = [];
  let index = 0;
  while (index < words.length) {
    const match = matchTrade(normalizedWords.slice(index, index + MAX_NAME_WORD_COUNT));
    if (!match) return { code: 'tradeUnknown', invalidText: words[index] };
    tradeIds.push(match.tradeId);
    index += match.wordCount;
  }
  return { value: tradeIds };
}
