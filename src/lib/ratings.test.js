import { getRatingAtOffset, getRatingColor } from './ratings';

test.each([
  [4, 'danger'],
  [4.1, 'warning'],
  [7.9, 'warning'],
  [8, 'success'],
])('colors the rating %d as %s', (rating, expected) => {
  expect(getRatingColor(rating)).toBe(expected);
});

test.each([
  [-20, 1],
  [29, 1],
  [31, 2],
  [400, 10],
])(
  'maps the offset %d in a row of 300 to the rating %d',
  (offset, expected) => {
    expect(getRatingAtOffset(offset, 300)).toBe(expected);
  },
);
