const KATAKANA_PATTERN = /[\u30A1-\u30F6\u30FD\u30FE]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const EMOJI_VARIATION_SELECTOR_PATTERN = /\uFE0E|\uFE0F/g;

/** Removes the differences that search ignores: case, width, and hiragana versus katakana. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(EMOJI_VARIATION_SELECTOR_PATTERN, '')
    .replace(KATAKANA_PATTERN, (character) =>
      String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

export function splitSearchTerms(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
