import { buildConcert } from '../../tests/support/concertFixtures';
import { buildLog } from '../../tests/support/fixtures';
import { createConcertEntry, createLogEntry } from './diary';
import {
  findAnniversaryEntries,
  formatAnniversary,
  pickFeaturedEntry,
} from './onThisDay';

const TODAY = '2027-01-08';

test("finds today's month and day in earlier years only", () => {
  const logs = [TODAY, '2026-01-09', '2024-01-08', '2023-11-08', null].map(
    listenedOn => buildLog({ listenedOn }),
  );
  const concerts = [buildConcert({ attendedOn: '2025-01-08' })];

  const entries = findAnniversaryEntries(logs, concerts, TODAY);

  expect(entries.map(entry => entry.date)).toEqual([
    '2025-01-08',
    '2024-01-08',
  ]);
});

test('features a concert over a better rated log', () => {
  const entries = [
    createLogEntry(buildLog({ rating: 10 })),
    createConcertEntry(buildConcert({ experienceRating: 6 })),
  ];

  expect(pickFeaturedEntry(entries).kind).toBe('concert');
});

test('features the best rated of several logs', () => {
  const entries = [null, 9, 4].map(rating =>
    createLogEntry(buildLog({ rating })),
  );

  expect(pickFeaturedEntry(entries).post.rating).toBe(9);
});

test.each([
  ['2026-01-08', 'A year ago today'],
  ['2024-01-08', '3 years ago today'],
])('formats the anniversary of %s', (date, expected) => {
  expect(formatAnniversary(date, TODAY)).toBe(expected);
});
