import { expect, test } from 'vitest';
import { parseDate } from '../../src/imports/csv/dates.js';
import {
  inferRatingScale,
  parseRating,
} from '../../src/imports/csv/ratings.js';

test.each([
  ['2024-03-02', '2024-03-02'],
  ['2024-03-02T23:30:00-08:00', '2024-03-02'],
  ['2024/3/2', '2024-03-02'],
  ['02.03.2024', '2024-03-02'],
  ['2/3/24 8:00 PM', '2024-03-02'],
  ['2/3/87', '1987-03-02'],
  ['2-Mar-24', '2024-03-02'],
  ['Saturday, March 2nd, 2024', '2024-03-02'],
  ['30/02/2024', null],
  ['March 2024', null],
  ['45353', null],
])('reads the day-first date %s as %s', (text, expectedDate) => {
  expect(parseDate(text, 'day_first')).toBe(expectedDate);
});

test.each([
  ['8,5', { value: 8.5 }],
  ['4/5', { value: 4, scale: 5 }],
  ['85%', { value: 85, scale: 100 }],
  ['★★★½', { value: 3.5, unit: 'stars' }],
  ['TBD', null],
  ['-1', null],
])('reads the rating %s', (text, expectedRating) => {
  expect(parseRating(text)).toEqual(expectedRating);
});

test.each([
  ['rating', [3, 8.5], 10],
  ['rating', [4, 65], 100],
  ['stars', [1, 4.5], 5],
  ['rating_out_of_10', [2, 3], 10],
  ['rating', [1, 2.5, 3], undefined],
  ['rating', [7, 8, 9, 6, 88], undefined],
  ['rating', [12, 17], undefined],
])(
  'infers from the column %s and the values %j the scale %s',
  (column, values, expectedScale) => {
    const ratings = values.map(value => ({ value }));

    expect(inferRatingScale(column, ratings)).toBe(expectedScale);
  },
);
