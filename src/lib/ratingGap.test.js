import { getMarkerOffsets } from './ratingGap';

test('puts the ratings 1 and 10 at the ends of the track', () => {
  expect(getMarkerOffsets({ yourRating: 10, theirRating: 1 }, 130, 20)).toEqual(
    {
      yourOffset: 110,
      theirOffset: 0,
    },
  );
});

test('keeps the markers of adjacent ratings from overlapping', () => {
  const offsets = getMarkerOffsets({ yourRating: 7, theirRating: 8 }, 130, 20);

  expect(offsets.theirOffset - offsets.yourOffset).toBeGreaterThan(20);
});
