import { buildArtist, buildConcert } from '../../tests/support/concertFixtures';
import { buildItem } from '../../tests/support/fixtures';
import { rankLoggedArtists, rankSeenArtists } from './artistRanking';

function rankItems(items) {
  return rankLoggedArtists(items.map(item => ({ item, playCount: 2 })));
}

test('sums the logs of an artist, their linked items and items with their name', () => {
  const artist = buildArtist('Björk');

  const ranking = rankItems([
    buildItem(),
    buildItem({ artistName: 'bjork' }),
    artist,
    buildItem({ artistName: 'Björk', artistId: artist.id }),
  ]);

  expect(ranking).toMatchObject([
    { artist, count: 6 },
    { artist: { title: 'Joni Mitchell' }, count: 2 },
  ]);
});

test('keeps two catalog artists of one name apart', () => {
  expect(
    rankItems([buildArtist('Nirvana'), buildArtist('Nirvana')]),
  ).toHaveLength(2);
});

test('omits an item without an artist', () => {
  expect(rankItems([buildItem({ artistName: null })])).toEqual([]);
});

test('counts an artist once for each concert, as headliner or not', () => {
  const ranking = rankSeenArtists([
    buildConcert({ headlinerText: 'Big Thief', performers: ['Mitski'] }),
    buildConcert({ headliner: buildArtist('Mitski'), performers: ['mitski'] }),
    buildConcert({
      headlinerText: null,
      type: 'festival',
      eventName: 'Primavera',
    }),
  ]);

  expect(ranking).toMatchObject([
    { artist: { title: 'Mitski' }, count: 2 },
    { artist: { title: 'Big Thief' }, count: 1 },
  ]);
});

test.each(['Various', 'Various Artists'])('does not rank %s', artistName => {
  expect(rankItems([buildItem({ artistName })])).toEqual([]);
});
