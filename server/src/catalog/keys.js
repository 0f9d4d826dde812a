import { hash } from 'node:crypto';
import { normalizeText } from '../lib/text.js';

const SEPARATOR = '\0';

/** Returns 32 hexadecimal digits, which fit a uuid column however long the `parts` are. */
export function computeKey(...parts) {
  return hash('sha256', parts.join(SEPARATOR)).slice(0, 32);
}

/** Returns the text that the match key is the hash of. */
export function buildMatchText({ kind, title, artistName }) {
  return [kind, normalizeText(title), normalizeText(artistName ?? '')].join(
    SEPARATOR,
  );
}

export function computeMatchKey(entry) {
  return computeKey(buildMatchText(entry));
}
