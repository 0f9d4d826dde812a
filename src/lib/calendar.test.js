import { getFirstColumnIndex, listDates, shiftMonth } from './calendar';

beforeEach(() => global.setTimeZone('America/Los_Angeles'));

test('ends February of a leap year on the 29th', () => {
  expect(listDates('2024-02').at(-1)).toBe('2024-02-29');
});

test('shifts a month across the end of a year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test.each([
  ['2026-06', 0],
  ['2026-11', 6],
])('starts %s in column %i', (month, expectedIndex) => {
  expect(getFirstColumnIndex(month)).toBe(expectedIndex);
});
