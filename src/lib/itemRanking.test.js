import fc from 'fast-check';
import orderBy from 'lodash/orderBy';
import { buildItem, buildLog } from '../../tests/support/fixtures';
import { findRecentTopItems, findTopItems, TOP_COUNT } from './itemRanking';

test('finds the same top items as a stable sort by play count and rating', () => {
  const summary = fc.record({
    id: fc.nat(),
    playCount: fc.integer({ min: 1, max: 3 }),
    rating: fc.option(fc.integer({ min: 1, max: 10 })),
  });
  const property = fc.property(
    fc.array(summary, { size: 'medium' }),
    summaries => {
      const sorted = orderBy(
        summaries,
        ['playCount', ({ rating }) => rating ?? 0],
        ['desc', 'desc'],
      );
      expect(findTopItems(summaries)).toEqual(sorted.slice(0, TOP_COUNT));
    },
  );

  fc.assert(property, { seed: 1 });
});

test('counts the logs of today and the 29 days before it', () => {
  const item = buildItem();
  const logs = ['2027-01-08', '2026-12-10', '2026-12-09', null].map(
    listenedOn => buildLog({ item, listenedOn }),
  );

  expect(findRecentTopItems(logs, '2027-01-08')).toMatchObject([
    { item, playCount: 2 },
  ]);
});
