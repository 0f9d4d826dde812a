import { randomUUID } from 'node:crypto';
import { times } from 'lodash-es';
import { beforeEach, expect, test } from 'vitest';
import { buildMaster, buildRelease } from './discogsXml.js';
import {
  clearCatalog,
  findDetail,
  importCsv,
  importMasters,
  importReleases,
  user,
} from './support.js';

beforeEach(clearCatalog);

test('returns the album of a song', async () => {
  await importReleases(buildRelease());

  expect((await findDetail('River')).album).toMatchObject({ title: 'Blue' });
});

test('returns the track list in order, then songs without a position', async () => {
  const tracks = [
    { position: '9', title: 'River' },
    { position: '10', title: 'Carey' },
  ];
  await importReleases(buildRelease({ tracks }));
  await importCsv(
    'song,All I Want,Joni Mitchell,Blue',
    'song,River,Joni Mitchell,Blue',
  );

  expect((await findDetail('Blue')).tracks).toMatchObject([
    ...tracks,
    { position: null, title: 'All I Want' },
  ]);
});

test('returns at most 500 tracks', async () => {
  const tracks = times(501, index => ({
    position: index + 1,
    title: `Take ${index}`,
  }));
  await importReleases(buildRelease({ tracks }));

  expect((await findDetail('Blue')).tracks).toHaveLength(500);
});

test("returns an artist's albums by year, then songs by popularity", async () => {
  await importCsv(
    'artist,Björk',
    'album,Debut,Björk,,1993,9',
    'album,Post,Björk,,1995,1',
    'song,Isobel,Björk,,,1',
    'song,Jóga,Björk,,,9',
  );

  const { releases } = await findDetail('Björk');

  expect(releases.map(item => item.title)).toEqual([
    'Post',
    'Debut',
    'Jóga',
    'Isobel',
  ]);
});

test('lists a collaboration under its second artist', async () => {
  const artists = [
    { id: 1, name: 'Fripp', join: '&amp;' },
    { id: 2, name: 'Eno (2)', join: ',' },
  ];
  await importMasters(buildMaster({ artists }));

  expect((await findDetail('Eno')).releases).toMatchObject([
    { artistName: 'Fripp & Eno' },
  ]);
});

test('answers 404 for an unknown id', async () => {
  await user.get(`/catalog/${randomUUID()}`).expect(404);
});
