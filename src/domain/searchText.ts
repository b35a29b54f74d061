const KATAKANA_PATTERN = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
export const DASH_PATTERN = /[‐‑‒–—―−ー]/g;
const SPACE_AND_BRACKET_PATTERN = /[\s()[\]{}<>「」『』【】〔〕〈〉《》]/g;

/** Removes differences of width, letter case, kana script, spacing, brackets and dash character. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(SPACE_AND_BRACKET_PATTERN, '')
    .replace(DASH_PATTERN, '-')
    .replace(KATAKANA_PATTERN, (character) =>
      String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}
