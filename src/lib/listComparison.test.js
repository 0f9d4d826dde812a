import times from 'lodash/times';
import {
  buildArtist,
  buildConcert,
  buildVenue,
} from '../../tests/support/concertFixtures';
import { buildItem } from '../../tests/support/fixtures';
import { buildList } from '../../tests/support/listFixtures';
import { compareEntries, getChartColumns } from './listComparison';

const venue = buildVenue();

function compareContents(viewerContents, otherContents) {
  return compareEntries(
    buildList({ entries: viewerContents }).entries,
    buildList({ entries: otherContents }).entries,
  );
}

function buildItemContents(count) {
  return times(count, () => ({ item: buildItem() }));
}

function buildConcertContent(fields) {
  return {
    concert: buildConcert({ headlinerText: 'Björk', venue, ...fields }),
  };
}

function getPositions(pairs) {
  return pairs.map(({ viewerEntry, otherEntry }) => [
    viewerEntry.position,
    otherEntry.position,
  ]);
}

test("pairs common items in the viewer's order", () => {
  const [first, second, third] = buildItemContents(3);

  const { pairs } = compareContents([first, second], [second, third, first]);

  expect(getPositions(pairs)).toEqual([
    [1, 3],
    [2, 1],
  ]);
});

test('lists the entries that only one user has', () => {
  const [common, viewerEntry, otherEntry] = buildItemContents(3);

  expect(
    compareContents([viewerEntry, common], [common, otherEntry]),
  ).toMatchObject({
    viewerOnly: [viewerEntry],
    otherOnly: [otherEntry],
  });
});

test('pairs a venue by its id', () => {
  const { pairs } = compareContents(
    [{ venue }],
    [{ venue: buildVenue() }, { venue }],
  );

  expect(getPositions(pairs)).toEqual([[1, 2]]);
});

test.each([
  ['the same headliner, date and venue', {}, 1],
  ['another spelling of the headliner', { headlinerText: 'BJORK' }, 1],
  [
    'a catalog headliner',
    { headliner: buildArtist('Björk'), headlinerText: null },
    1,
  ],
  ['another headliner', { headlinerText: 'Arca' }, 0],
  ['another date', { attendedOn: '2026-06-15' }, 0],
  ['another venue', { venue: buildVenue() }, 0],
])('counts the pairs of a concert with %s', (description, fields, expected) => {
  const { pairs } = compareContents(
    [buildConcertContent()],
    [buildConcertContent(fields)],
  );

  expect(pairs).toHaveLength(expected);
});

test('pairs festivals without a headliner by event name', () => {
  const buildFestival = eventName =>
    buildConcertContent({ type: 'festival', headlinerText: null, eventName });

  const { pairs } = compareContents(
    [buildFestival('Rewire')],
    [buildFestival('Lowlands'), buildFestival('Rewire')],
  );

  expect(getPositions(pairs)).toEqual([[1, 2]]);
});

test('pairs a concert once when the viewer logged it twice', () => {
  const { pairs } = compareContents(
    times(2, () => buildConcertContent()),
    [buildConcertContent()],
  );

  expect(getPositions(pairs)).toEqual([[1, 1]]);
});

test('counts private concerts without listing them', () => {
  expect(compareContents([], [{}, {}])).toMatchObject({
    otherOnly: [],
    privateCount: 2,
  });
});

test('pairs two lists of 500 entries', () => {
  const contents = buildItemContents(500);

  const { pairs } = compareContents(contents, [...contents].reverse());

  expect(getPositions(pairs)).toEqual(
    times(500, index => [index + 1, 500 - index]),
  );
});

test('charts the pairs with the lowest sum of positions, in both orders', () => {
  const [first, second, third, fourth, fifth] = buildItemContents(5);
  const { pairs } = compareContents(
    [first, second, third],
    [third, second, fourth, fifth, first],
  );

  const { viewerOrder, otherOrder } = getChartColumns(pairs, 2);

  expect(viewerOrder).toEqual([pairs[1], pairs[2]]);
  expect(otherOrder).toEqual([pairs[2], pairs[1]]);
});
