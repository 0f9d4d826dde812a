import { hash } from 'node:crypto';
import { normalizeText } from '../lib/text.js';

/** Returns 32 hexadecimal digits, which fit a uuid column however long the `parts` are. */
export function computeKey(...parts) {
  return hash('sha256', parts.join('\0')).slice(0, 32);
}

export function computeMatchKey({ kind, title, artistName }) {
  return computeKey(
    kind,
    normalizeText(title),
    normalizeText(artistName ?? ''),
  );
}
