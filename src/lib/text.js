import deburr from 'lodash/deburr';

/** Returns the length of `text` as the API counts it. */
export function countCodePoints(text) {
  return [...text].length;
}

/** Returns `text` without case, accents, curly quotes and extra whitespace, for comparison. */
export function normalizeText(text) {
  return deburr(text.normalize('NFKD'))
    .toLowerCase()
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isSameText(first, second) {
  return normalizeText(first) === normalizeText(second);
}

/** Returns the normalized `fields`, repeated without punctuation so that "acdc" finds AC/DC. */
export function buildSearchText(fields) {
  const text = normalizeText(fields.join(' '));
  return `${text} ${text.replace(/[.,'/:-]/g, '')}`;
}

/** Returns a predicate that is true for normalized text that contains every word of `query`. */
export function createTextMatcher(query) {
  const words = normalizeText(query).split(' ');
  return normalizedText => words.every(word => normalizedText.includes(word));
}

/** Returns the trimmed text of an optional field, or null when it is blank. */
export function trimToNull(text) {
  return text.trim() || null;
}
