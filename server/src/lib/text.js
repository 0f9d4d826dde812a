import { deburr } from 'lodash-es';

const ASCII_TEXT = /^[ -~]*$/;

export function collapseWhitespace(text) {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/**
 * Returns `text` without differences of case, accents, character width, spacing
 * and typographic punctuation. PostgreSQL cannot do this in locale C.
 */
export function normalizeText(text) {
  if (ASCII_TEXT.test(text)) {
    return collapseWhitespace(text.toLowerCase());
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
  return text.length <= maxLength
    ? text
    : [...text].slice(0, maxLength).join('');
}
