import { getMarkerOffsets } from './ratingGap';

test('puts the ratings 1 and 10 at the ends of the track', () => {
  expect(
    getMarkerOffsets({ viewerRating: 10, otherRating: 1 }, 130, 20),
  ).toEqual({
    viewerOffset: 110,
    otherOffset: 0,
  });
});

test('keeps the markers of adjacent ratings from overlapping', () => {
  const offsets = getMarkerOffsets(
    { viewerRating: 7, otherRating: 8 },
    130,
    20,
  );

  expect(offsets.otherOffset - offsets.viewerOffset).toBeGreaterThan(20);
});
