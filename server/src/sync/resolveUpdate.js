import { maxBy } from 'lodash-es';
import { visibilitySchema } from '../http/schemas.js';

/** Ignores an undefined value. */
export function getStricterVisibility(...visibilities) {
  return maxBy(visibilities, value => visibilitySchema.options.indexOf(value));
}

/**
 * Returns the values to store after `update`, given the result of `recordUpdate`.
 * `storedRow` is undefined when the update recreates a deleted row.
 *
 * The latest write wins, with two rules that protect privacy: an older update
 * still applies a stricter visibility, and a recreated row is private unless
 * the update sets its visibility.
 */
export function resolveUpdate(storedRow, update, { isLatest, updatedAt }) {
  const storedVisibility = storedRow?.visibility ?? 'private';
  const visibility = update.visibility ?? storedVisibility;
  if (isLatest) {
    return { ...storedRow, ...update, visibility, updatedAt };
  }
  return {
    ...storedRow,
    visibility: getStricterVisibility(storedVisibility, visibility),
  };
}
