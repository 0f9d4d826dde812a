import { buildConcert } from '../../tests/support/concertFixtures';
import { buildItem, buildLog } from '../../tests/support/fixtures';
import { createConcertEntry, createLogEntry } from './diary';
import { filterDiaryEntries, indexDiaryEntries } from './diarySearch';

const albumLog = buildLog({ review: 'Missed my stop' });
const song = buildItem({ kind: 'song', title: 'Jóga', artistName: 'Björk' });
const entries = [
  createLogEntry(albumLog),
  createLogEntry(buildLog({ item: song })),
  createConcertEntry(
    buildConcert({
      performers: ['宇多田ヒカル', 'AC/DC'],
      notes: 'Unplugged encore',
    }),
  ),
];

test.each([
  ['BLUE', null, ['album']],
  ['bjork jog', null, ['song']],
  ['missed', null, ['album']],
  ['big thief', null, ['concert']],
  ['paradiso', null, ['concert']],
  ['ヒカル', null, ['concert']],
  ['acdc', null, ['concert']],
  ['encore', null, ['concert']],
  ['null', null, []],
  ['.*', null, []],
  [' ', null, ['album', 'song', 'concert']],
  ['', 'concert', ['concert']],
  ['blue', 'song', []],
])('query %j with kind %s finds %j', (query, kind, expectedKinds) => {
  const matches = filterDiaryEntries(entries, { query, kind });

  expect(matches.map(entry => entry.kind)).toEqual(expectedKinds);
});

test('searches the new text of a log that was edited after indexing', () => {
  indexDiaryEntries(entries);
  const editedEntry = createLogEntry({ ...albumLog, review: 'A grower' });

  expect(
    filterDiaryEntries([editedEntry], { query: 'grower', kind: null }),
  ).toEqual([editedEntry]);
});
