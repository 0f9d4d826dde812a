import { buildItem, buildLog } from '../../tests/support/fixtures';
import { compareLogs, summarizeLogsByItem } from './logs';

function summarizeItem(...logFields) {
  const item = buildItem();
  const logs = logFields.map(fields => buildLog({ item, ...fields }));
  return summarizeLogsByItem(logs.sort(compareLogs)).get(item.id);
}

test('uses the later of two ratings on one day', () => {
  const summary = summarizeItem(
    { rating: 7, createdAt: '2026-06-14T10:00:00.000Z' },
    { rating: 9, createdAt: '2026-06-14T11:00:00.000Z' },
  );

  expect(summary.rating).toBe(9);
});

test('counts two logs on one day as two plays', () => {
  expect(summarizeItem({ rating: 7 }, { rating: 9 }).playCount).toBe(2);
});

test.each([
  [
    'an earlier listen that was logged later',
    {
      listenedOn: '2020-01-01',
      createdAt: '2026-07-01T00:00:00.000Z',
      rating: 2,
    },
  ],
  ['an undated log', { listenedOn: null, rating: 2 }],
  [
    'a later listen without a rating',
    { listenedOn: '2026-06-15', rating: null },
  ],
])('keeps the rating despite %s', (description, otherLog) => {
  const summary = summarizeItem(otherLog, {
    listenedOn: '2026-06-14',
    rating: 8,
  });

  expect(summary.rating).toBe(8);
});
