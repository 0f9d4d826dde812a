import { MAX_RATING, MIN_RATING } from './ratings';

/**
 * Returns the left offsets of the markers of two different ratings on a track. The
 * higher marker is shifted by `markerSize`, so that adjacent ratings never overlap.
 */
export function getMarkerOffsets(
  { viewerRating, otherRating },
  trackWidth,
  markerSize,
) {
  const stepWidth = (trackWidth - 2 * markerSize) / (MAX_RATING - MIN_RATING);
  const getOffset = (rating, comparedRating) =>
    (rating - MIN_RATING) * stepWidth +
    (rating > comparedRating ? markerSize : 0);
  return {
    viewerOffset: getOffset(viewerRating, otherRating),
    otherOffset: getOffset(otherRating, viewerRating),
  };
}
