import { beforeEach, expect, test } from 'vitest';
import { clearCatalog, findDetail, importCsv, listItems } from './support.js';

const PETER_GABRIEL_ROWS = [1977, 1978, 1980].map(
  year => `album,Peter Gabriel,Peter Gabriel,,${year}`,
);

beforeEach(clearCatalog);

test('imports the values of a row', async () => {
  await importCsv('Album,Post,Björk,,1995.0,91,https://example.com/post.jpg');

  expect(await listItems()).toMatchObject([
    {
      kind: 'album',
      source: 'manual',
      title: 'Post',
      artistName: 'Björk',
      year: 1995,
      popularity: 91,
      artUrl: 'https://example.com/post.jpg',
      createdBy: null,
    },
  ]);
});

test('imports three albums titled Peter Gabriel', async () => {
  await importCsv(...PETER_GABRIEL_ROWS);

  expect(await listItems()).toHaveLength(3);
});

test('links a song to the album of its year when several have the title', async () => {
  await importCsv(
    'song,Biko,Peter Gabriel,Peter Gabriel,1980',
    ...PETER_GABRIEL_ROWS,
  );

  expect((await findDetail('Biko')).album).toMatchObject({ year: 1980 });
});

test('links a song to an album and an artist from a later file', async () => {
  await importCsv('song,Isobel,Björk,Post,1994');

  await importCsv('artist,Björk', 'album,Post,Björk,,1995');

  const [artist, song, album] = await listItems();
  expect(song).toMatchObject({ artistId: artist.id, albumId: album.id });
});

test.each([
  ['without an artist', ['song,Intro', 'song,Intro']],
  [
    'with several candidates',
    [...PETER_GABRIEL_ROWS, 'album,Peter Gabriel,Peter Gabriel'],
  ],
])('imports rows %s only once', async (name, rows) => {
  await importCsv(...rows);

  await importCsv(...rows);

  expect(await listItems()).toHaveLength(rows.length);
});

test('shortens a title to 300 code points', async () => {
  await importCsv(`song,${'𝄞'.repeat(301)},Björk`);

  expect(await listItems()).toMatchObject([{ title: '𝄞'.repeat(300) }]);
});

test.each([
  ['film,Post', 'kind must be one of album, song, artist, received "film"'],
  ['album,,Björk', 'title is required'],
  ['album,Post,Björk,,95', 'year must be at least 1000, received 95'],
  ['album,Post,Björk,,,1.000', 'popularity must be a whole number'],
  ['album,Post,Björk,,,,post.jpg', 'art_url must be a valid url'],
])('names the line and the cause for %s', async (row, expectedCause) => {
  await expect(importCsv(row)).rejects.toThrow(
    `catalog.csv: line 2: ${expectedCause}`,
  );
});
