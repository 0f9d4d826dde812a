export const RATING_SCALES = [5, 10, 20, 100];

const EARMARK_SCALE = 10;
const STAR_SCALE = 5;
const PERCENT_SCALE = 100;
/** The fraction of values that must exceed the lower bound of a scale. Fewer could be typing errors. */
const MIN_RATIO_ABOVE_BOUND = 0.25;
/** Ratings up to 5 or 20 can also be low ratings of a larger scale. */
const LOWER_BOUND_BY_INFERABLE_SCALE = { 10: 5, 100: 20 };

const NUMERIC_RATING =
  /^(?<number>\d+([.,]\d+)?|[.,]\d+)\s*((\/|out of|of)\s*(?<scale>[1-9]\d*)|(?<percent>%)|(?<stars>stars?|★))?$/i;
const STAR_RATING = /^(?=.)(?<stars>[★⭐*]*)(?<half>½?)(?<emptyStars>☆*)$/u;

/** Empty stars complete the scale, as in ★★★☆☆. */
function parseStarSymbols(text) {
  const groups = text.match(STAR_RATING)?.groups;
  if (!groups) {
    return null;
  }
  const value = groups.stars.length + (groups.half ? 0.5 : 0);
  return groups.emptyStars && RATING_SCALES.includes(text.length)
    ? { value, scale: text.length }
    : { value, unit: 'stars' };
}

/**
 * Returns `{ value, scale, unit }`, or null. `scale` is set only when `text` states
 * it, as in `4/5`. The `unit` of `4 stars` is only evidence for the scale of the file.
 */
export function parseRating(text) {
  const groups = text.match(NUMERIC_RATING)?.groups;
  if (!groups) {
    return parseStarSymbols(text.replaceAll('\ufe0f', ''));
  }
  return {
    value: Number(groups.number.replace(',', '.')),
    scale: groups.scale
      ? Number(groups.scale)
      : groups.percent && PERCENT_SCALE,
    unit: groups.stars && 'stars',
  };
}

/**
 * Returns `{ rating, isRounded }` on the scale of 1 to 10, or null when `value` is out
 * of range. Zero is a score only out of 100; on other scales it usually means unrated.
 */
export function convertRating(value, scale) {
  if (value > scale || (value === 0 && scale !== PERCENT_SCALE)) {
    return null;
  }
  const exactRating = (value * EARMARK_SCALE) / scale;
  const rating = Math.max(1, Math.round(exactRating));
  return { rating, isRounded: rating !== exactRating };
}

/** Returns the scale that the snake_case `column` or its parsed `ratings` establish, or undefined. */
export function inferRatingScale(column, ratings) {
  const values = ratings.map(rating => rating.value);
  const includesAllValues = candidate =>
    values.every(value => value <= candidate);
  // A header can also name the lowest rating, as in "Score (0.5-10)".
  const statedScale = RATING_SCALES.findLast(candidate =>
    column.split('_').includes(String(candidate)),
  );
  if (statedScale) {
    return includesAllValues(statedScale) ? statedScale : undefined;
  }
  const scale = RATING_SCALES.find(includesAllValues);
  const hasStars =
    column.includes('star') || ratings.every(({ unit }) => unit === 'stars');
  if (scale === STAR_SCALE && hasStars) {
    return scale;
  }
  const lowerBound = LOWER_BOUND_BY_INFERABLE_SCALE[scale] ?? Infinity;
  const valuesAboveBound = values.filter(value => value > lowerBound);
  return valuesAboveBound.length >= values.length * MIN_RATIO_ABOVE_BOUND
    ? scale
    : undefined;
}
