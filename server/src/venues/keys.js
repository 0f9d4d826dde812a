import { computeKey } from '../catalog/keys.js';
import { buildSearchVector } from '../catalog/search/tokens.js';
import { normalizeText, truncateText } from '../lib/text.js';

/** Normalization can expand a name past the size limit of a B-tree entry. */
const MAX_SORT_NAME_LENGTH = 300;

/** Returns a key that is equal for venues that differ only in case, accents and spacing. */
export function computeVenueKey({ name, city }) {
  return computeKey(normalizeText(name), normalizeText(city));
}

export function computeSortName(name) {
  return truncateText(normalizeText(name), MAX_SORT_NAME_LENGTH);
}

/** Returns the text of a tsvector with the tokens that catalog search uses. */
export function buildVenueSearchVector({ name, city }) {
  return buildSearchVector({ title: `${name} ${city}` });
}
