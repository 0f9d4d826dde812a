import clamp from 'lodash/clamp';
import mean from 'lodash/mean';

export const MIN_RATING = 1;
export const MAX_RATING = 10;

const MIN_HIGH_RATING = 8;
const MAX_LOW_RATING = 4;

/** Returns the key of the theme color for `rating`. */
export function getRatingColor(rating) {
  if (rating >= MIN_HIGH_RATING) {
    return 'success';
  }
  return rating <= MAX_LOW_RATING ? 'danger' : 'warning';
}

/** Returns the mean of the `ratings` that are not null, or null when there are none. */
export function calculateAverageRating(ratings) {
  const definedRatings = ratings.filter(Boolean);
  return definedRatings.length > 0 ? mean(definedRatings) : null;
}

/** Formats a rating, or an average with at most one decimal. */
export function formatRating(rating) {
  return String(Math.round(rating * 10) / 10);
}

/** Returns the rating of the cell at `offset` in a row of equal cells that is `rowWidth` wide. */
export function getRatingAtOffset(offset, rowWidth) {
  return clamp(
    Math.ceil((offset / rowWidth) * MAX_RATING),
    MIN_RATING,
    MAX_RATING,
  );
}
