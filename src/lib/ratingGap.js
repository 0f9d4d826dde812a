import { MAX_RATING, MIN_RATING } from './ratings';

/**
 * Returns the left offsets of the markers of two different ratings on a track. The
 * higher marker is shifted by `markerSize`, so that adjacent ratings never overlap.
 */
export function getMarkerOffsets(
  { yourRating, theirRating },
  trackWidth,
  markerSize,
) {
  const stepWidth = (trackWidth - 2 * markerSize) / (MAX_RATING - MIN_RATING);
  const getOffset = (rating, otherRating) =>
    (rating - MIN_RATING) * stepWidth + (rating > otherRating ? markerSize : 0);
  return {
    yourOffset: getOffset(yourRating, theirRating),
    theirOffset: getOffset(theirRating, yourRating),
  };
}
