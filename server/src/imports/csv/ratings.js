export const RATING_SCALES = [5, 10, 20, 100];

const EARMARK_SCALE = 10;
const STAR_SCALE = 5;
const PERCENT_SCALE = 100;
/** Fewer values above the next smaller scale could be typing errors. */
const MIN_EVIDENCE_RATIO = 0.25;
/** Ratings up to 5 or 20 can also be low ratings of a larger scale. */
const LOWER_BOUND_BY_INFERABLE_SCALE = { 10: 5, 100: 20 };

const NUMERIC_RATING =
  /^(?<number>\d+([.,]\d+)?|[.,]\d+)\s*((\/|out of|of)\s*(?<scale>[1-9]\d*)|(?<percent>%)|(?<stars>stars?|★))?$/i;
const STAR_RATING = /^(?=.)(?<stars>[★⭐*]*)(?<half>½?)☆*$/u;
const SCALE_IN_COLUMN = /_(5|10|20|100)(_|$)/;

/** Returns `{ value, scale }`, or null. `scale` is set only when `text` states it, as in `4/5`. */
export function parseRating(text) {
  const starGroups = text.replaceAll('\ufe0f', '').match(STAR_RATING)?.groups;
  if (starGroups) {
    const value = starGroups.stars.length + (starGroups.half ? 0.5 : 0);
    return { value, scale: STAR_SCALE };
  }
  const groups = text.match(NUMERIC_RATING)?.groups;
  if (!groups) {
    return null;
  }
  const unitScale = groups.percent ? PERCENT_SCALE : groups.stars && STAR_SCALE;
  return {
    value: Number(groups.number.replace(',', '.')),
    scale: groups.scale ? Number(groups.scale) : unitScale,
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

/** Returns the scale that the snake_case `column` or its `values` establish, or undefined. */
export function inferRatingScale(column, values) {
  const [, statedScale] = column.match(SCALE_IN_COLUMN) ?? [];
  if (statedScale) {
    return Number(statedScale);
  }
  const scale = RATING_SCALES.find(candidate =>
    values.every(value => value <= candidate),
  );
  if (scale === STAR_SCALE && column.includes('star')) {
    return scale;
  }
  const lowerBound = LOWER_BOUND_BY_INFERABLE_SCALE[scale] ?? Infinity;
  const evidence = values.filter(value => value > lowerBound);
  return evidence.length >= values.length * MIN_EVIDENCE_RATIO
    ? scale
    : undefined;
}
