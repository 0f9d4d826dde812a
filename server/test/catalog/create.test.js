import { randomUUID } from 'node:crypto';
import { times } from 'lodash-es';
import { beforeEach, expect, test } from 'vitest';
import { findOrCreateItems } from '../../src/catalog/storage.js';
import { createUser, server } from '../support/api.js';
import { createItem } from '../support/factories.js';
import {
  clearCatalog,
  importCsv,
  listItems,
  listTitles,
  searchTitles,
  user,
} from './support.js';

const ALBUM = { kind: 'album', title: 'Post', artistName: 'Björk', year: 1995 };

beforeEach(clearCatalog);

test.each([
  ['case, accents and spaces', {}, { title: 'POST ', artistName: 'bjork' }],
  ['Cyrillic case', { title: 'Кино' }, { title: 'КИНО' }],
  ['the style of an apostrophe', { title: "It's" }, { title: 'It’s' }],
  ['a missing year', {}, { year: null }],
  ['the year of a song', { kind: 'song' }, { kind: 'song', year: 2002 }],
])('returns the existing item despite %s', async (name, first, second) => {
  const existingItem = await createItem(user, { ...ALBUM, ...first });

  const item = await createItem(user, {
    ...ALBUM,
    ...second,
    id: randomUUID(),
  });

  expect(item).toEqual(existingItem);
});

test.each([
  ['another kind', {}, { kind: 'song' }],
  ['another artist', {}, { artistName: 'Paul Kelly' }],
  ['another album year', {}, { year: 1996 }],
  ['albums without an artist', { artistName: null }, { artistName: '' }],
])('creates a second item for %s', async (name, first, second) => {
  await createItem(user, { ...ALBUM, ...first });

  await createItem(user, { ...ALBUM, ...second });

  expect(await listItems()).toHaveLength(2);
});

test('creates an item when two candidates match', async () => {
  await importCsv('album,Weezer,Weezer,,1994', 'album,Weezer,Weezer,,2001');

  await createItem(user, { title: 'Weezer', artistName: 'Weezer' });

  expect(await listItems()).toHaveLength(3);
});

test.each([1994, null])(
  'returns the album with the year %s when another has no year',
  async year => {
    const album = { title: 'Weezer', artistName: 'Weezer' };
    await importCsv('album,Weezer,Weezer,,1994', 'album,Weezer,Weezer,,2001');
    await createItem(user, album);

    const item = await createItem(user, { ...album, year });

    expect(item.year).toBe(year);
    expect(await listItems()).toHaveLength(3);
  },
);

test('creates one manual artist for a name that two Discogs artists have', async () => {
  const artist = { kind: 'artist', title: 'Nirvana' };
  const entries = ['artist:1', 'artist:2'].map(sourceId => ({
    ...artist,
    source: 'discogs',
    sourceId,
  }));
  await server.db.runTransaction(db => findOrCreateItems(db, entries));
  const manualArtist = await createItem(user, artist);

  expect(await createItem(await createUser(), artist)).toEqual(manualArtist);
});

test('links a song to the album of its year when another has no year', async () => {
  const album = { title: 'Weezer', artistName: 'Weezer' };
  const { id: albumId } = await createItem(user, { ...album, year: 1994 });
  await createItem(user, { ...album, year: 2001 });
  await createItem(user, album);

  await importCsv('song,Buddy Holly,Weezer,Weezer,1994');

  expect(await listItems('song')).toMatchObject([{ albumId }]);
});

test('creates one item when requests race', async () => {
  await Promise.all(
    times(8, () => createItem(user, { ...ALBUM, id: randomUUID() })),
  );

  expect(await listItems()).toHaveLength(1);
});

test('returns the same item for a repeated id', async () => {
  const body = { ...ALBUM, id: randomUUID(), artistName: null };
  const item = await createItem(user, body);

  expect(await createItem(user, body)).toEqual({ ...item, id: body.id });
});

test('repeats a match after a second candidate appears', async () => {
  const existingItem = await createItem(user, ALBUM);
  const body = { ...ALBUM, id: randomUUID(), year: null };
  await createItem(user, body);
  await createItem(user, { ...ALBUM, year: 2005 });

  expect(await createItem(user, body)).toEqual(existingItem);
});

test("refuses the id of another user's item", async () => {
  const { id } = await createItem(await createUser(), ALBUM);

  const response = await user.post('/catalog', {
    ...ALBUM,
    id,
    title: 'Debut',
  });

  expect(response.body.code).toBe('not_owner');
  expect(await listTitles()).toEqual(['Post']);
});

test('links an item to its artist', async () => {
  const artist = await createItem(user, { kind: 'artist', title: 'bjork' });

  expect((await createItem(user, ALBUM)).artistId).toBe(artist.id);
});

test('omits the creator from the response', async () => {
  const item = await createItem(user, ALBUM);

  expect(JSON.stringify(item)).not.toContain(user.id);
});

test('makes a new item searchable at once', async () => {
  await createItem(user, { ...ALBUM, title: 'Vespertine' });

  expect(await searchTitles('vesp')).toEqual(['Vespertine']);
});
