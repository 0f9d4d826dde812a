import uniqBy from 'lodash/uniqBy';
import { normalizeText } from './text';

/** Returns the non-blank lines of `lineup`. Commas and slashes are parts of names. */
export function parseLineup(lineup) {
  return lineup
    .split(/[\n\r\u2028\u2029]/)
    .map(line => line.trim())
    .filter(Boolean);
}

/** Appends the `names` that are not among `performers`, ignoring case and accents. */
export function mergePerformers(performers, names) {
  return uniqBy([...performers, ...names], normalizeText);
}

export function appendPerformersToNotes(notes, performers) {
  return `${notes.trim()}\n\nAlso played: ${performers.join(', ')}`.trim();
}
