import path from 'node:path';
import { times } from 'lodash-es';
import { beforeAll, expect, test } from 'vitest';
import { importCatalogFile } from '../../src/catalog/import/importCatalogFile.js';
import { server } from '../support/api.js';
import { importCsv, searchItems, searchTitles, user } from './support.js';

beforeAll(() =>
  importCatalogFile(
    server.pool,
    path.join(import.meta.dirname, '../../data/catalog.csv'),
  ),
);

test.each([
  ['bjork', 'Björk'],
  ['sigur ros', 'Sigur Rós'],
  ['acdc', 'AC/DC'],
  ['acdc back', 'Back in Black'],
  ['radiohed', 'Radiohead'],
  ['beatels abbey', 'Abbey Road'],
  ['joni blue', 'Blue'],
  ['joni mitch b', 'Blue'],
  ['simon and garfunkel', 'Simon & Garfunkel'],
  ['The The', 'The The'],
  ['!!!', '!!!'],
  ['÷', '÷'],
])('ranks first for %s: %s', async (query, expectedTitle) => {
  const [title] = await searchTitles(query);

  expect(title).toBe(expectedTitle);
});

test('treats % as a literal character', async () => {
  await importCsv('song,%,Anonymous');

  expect(await searchTitles('%')).toEqual(['%', '99.9%']);
});

test.each(['ヒカル', '多田', 'ル'])(
  'finds a CJK name by the substring %s',
  async query => {
    expect(await searchTitles(query, 'artist')).toContain('宇多田ヒカル');
  },
);

test('returns only the requested kind', async () => {
  const items = await searchItems('blue', 'song');

  expect(new Set(items.map(item => item.kind))).toEqual(new Set(['song']));
});

test('pins three exact titles above a more popular match', async () => {
  await importCsv(
    ...times(4, index => `song,Quokka,Band ${index}`),
    'song,Quokka Dance,Band,,,90',
  );

  expect(await searchTitles('quokka')).toEqual([
    'Quokka',
    'Quokka',
    'Quokka',
    'Quokka Dance',
    'Quokka',
  ]);
});

test('ranks the most popular of more than 1,000 matches first', async () => {
  await importCsv(
    ...times(1100, index => `artist,Numbat ${index},,,,10`),
    'artist,Numbat Trio,,,,11',
  );

  const [title] = await searchTitles('numbat');

  expect(title).toBe('Numbat Trio');
});

test('returns each result once across pages', async () => {
  const expectedTitles = times(30, index => `Wombat ${index}`);
  await importCsv(
    ...expectedTitles.map(
      (title, index) => `song,${title},Band,,,${30 - index}`,
    ),
  );

  const first = await user.get('/catalog/search', { q: 'wombat' });
  const second = await user.get('/catalog/search', {
    q: 'wombat',
    cursor: first.body.nextCursor,
  });

  const items = [...first.body.items, ...second.body.items];
  expect(items.map(item => item.title)).toEqual(expectedTitles);
  expect(second.body.nextCursor).toBeNull();
});

test.each([
  ['a blank query', ' '],
  ['tsquery syntax', "\\':*|"],
  ['a symbol sequence that normalization lengthens', '⨌'.repeat(200)],
])('returns no item for %s', async (name, query) => {
  expect(await searchItems(query, 'album')).toEqual([]);
});

test('refuses a query of more than 200 characters', async () => {
  await user.get('/catalog/search', { q: 'a'.repeat(201) }).expect(422);
});
