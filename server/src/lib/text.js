import { deburr } from 'lodash-es';

const NON_ASCII_OR_REPEATED_SPACE = /[^ -~]| {2}/;
const SURROGATE = /[\ud800-\udfff]/;

export function collapseWhitespace(text) {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/**
 * Returns `text` without differences of case, accents, character width, spacing
 * and typographic punctuation. PostgreSQL cannot do this in locale C.
 */
export function normalizeText(text) {
  if (!NON_ASCII_OR_REPEATED_SPACE.test(text)) {
    return text.toLowerCase().trim();
  }
  const foldedText = deburr(text.normalize('NFKD').toLowerCase())
    .replaceAll('ς', 'σ')
    .replaceAll(/[‘’ʼ]/g, "'")
    .replaceAll(/[“”]/g, '"')
    .replaceAll(/[‐‒–—−]/g, '-');
  return collapseWhitespace(foldedText).normalize('NFC');
}

/** Returns the first `maxLength` code points of `text`. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength || !SURROGATE.test(text)) {
    return text.slice(0, maxLength);
  }
  return [...text].slice(0, maxLength).join('');
}
