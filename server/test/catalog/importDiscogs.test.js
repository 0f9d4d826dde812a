import { find } from 'lodash-es';
import { beforeEach, describe, expect, test } from 'vitest';
import { createItem, createLog } from '../support/factories.js';
import { buildMaster, buildRelease } from './discogsXml.js';
import {
  clearCatalog,
  findDetail,
  importCsv,
  importMasters,
  importReleases,
  listItems,
  listTitles,
  searchItems,
  user,
} from './support.js';

const VARIOUS = { id: 194, name: 'Various' };
const MAIN_RELEASE = buildRelease({ isMainRelease: true });
const REISSUE = buildRelease({
  id: 50,
  title: 'BLUE',
  released: '2009',
  tracks: [{ position: '8', title: 'RIVER' }],
});
const NIRVANA_MASTERS = [
  buildMaster({
    id: 1,
    title: 'Local Anaesthetic',
    artists: [{ id: 8, name: 'Nirvana (2)' }],
  }),
  buildMaster({
    id: 2,
    title: 'Nevermind',
    year: 1991,
    artists: [{ id: 9, name: 'Nirvana' }],
  }),
];

beforeEach(clearCatalog);

test('imports a master as an album that links to its artist', async () => {
  await importMasters(buildMaster({ year: 0 }));

  expect((await findDetail('Joni Mitchell')).releases).toMatchObject([
    { title: 'Blue', source: 'discogs', sourceId: 'master/10', year: null },
  ]);
});

test('keeps two masters with equal title, artist and year apart', async () => {
  await importMasters(buildMaster({ id: 1 }), buildMaster({ id: 2 }));

  expect(await listItems('album')).toHaveLength(2);
});

test('describes two artists named Nirvana by their albums', async () => {
  await importMasters(...NIRVANA_MASTERS);

  const artists = await searchItems('nirvana', 'artist');

  expect(artists.map(artist => artist.disambiguation).sort()).toEqual([
    'Known for Local Anaesthetic (1971)',
    'Known for Nevermind (1991)',
  ]);
});

describe.each([
  ['in one file', [[REISSUE, MAIN_RELEASE]]],
  ['with the main release first', [[MAIN_RELEASE], [REISSUE]]],
  ['with the reissue first', [[REISSUE], [MAIN_RELEASE]]],
])('two pressings %s', (name, files) => {
  beforeEach(async () => {
    for (const releases of files) {
      await importReleases(...releases);
    }
  });

  test('give one album, artist and song, each with popularity 2', async () => {
    expect(await listItems()).toMatchObject([
      { title: 'Blue', year: 1971, popularity: 2 },
      { title: 'Joni Mitchell', popularity: 2 },
      { title: 'River', year: 1971, popularity: 2 },
    ]);
  });

  test('give the track list of the main release', async () => {
    expect((await findDetail('Blue')).tracks).toMatchObject([
      { position: 'B3' },
    ]);
  });
});

test('imports only the songs of a single', async () => {
  await importReleases(buildRelease({ format: 'Single' }));

  expect(await listTitles()).toEqual(['Joni Mitchell', 'River']);
});

test('imports sub-tracks but not headings or index tracks', async () => {
  const tracks = [
    { title: 'Side One' },
    { title: 'Suite', subTracks: [{ position: '1a', title: 'Allegro' }] },
  ];

  await importReleases(buildRelease({ tracks }));

  expect(await listTitles('song')).toEqual(['Suite: Allegro']);
});

test('credits a track of a compilation to its own artist', async () => {
  const tracks = [
    { position: '1', title: 'Jóga', artists: [{ id: 2, name: 'Björk' }] },
  ];

  await importReleases(buildRelease({ artists: [VARIOUS], tracks }));

  expect(await listItems()).toMatchObject([
    { kind: 'artist', title: 'Björk' },
    { kind: 'album', artistName: 'Various Artists' },
    { kind: 'song', artistName: 'Björk' },
  ]);
});

test('keeps songs without an artist on different albums apart', async () => {
  await importReleases(
    ...[1, 2].map(id => buildRelease({ id, masterId: 0, artists: [VARIOUS] })),
  );

  expect(await listTitles('song')).toEqual(['River', 'River']);
});

test('changes nothing when the files are imported again in another order', async () => {
  const imports = [
    () => importReleases(MAIN_RELEASE, REISSUE),
    () => importCsv('artist,Nirvana,,,,88', 'song,river,Joni Mitchell,Blue'),
    () => importMasters(buildMaster(), ...NIRVANA_MASTERS),
  ];
  for (const runImport of imports) {
    await runImport();
  }
  const expectedItems = await listItems();

  for (const runImport of imports.toReversed()) {
    await runImport();
  }

  expect(await listItems()).toEqual(expectedItems);
});

describe('takeover', () => {
  test('keeps the logs of the manual item', async () => {
    const { id } = await createItem(user, { title: 'blue' });
    const log = await createLog(user, { itemId: id });

    await importMasters(buildMaster());

    const response = await user.get(`/logs/${log.id}`);
    expect(response.body.item).toMatchObject({
      id,
      source: 'discogs',
      title: 'Blue',
      year: 1971,
    });
  });

  test('replaces a year that a user typed', async () => {
    await createItem(user, { kind: 'song', title: 'River', year: 1791 });

    await importReleases(MAIN_RELEASE);

    expect(await listItems('song')).toMatchObject([{ year: 1971 }]);
  });

  test('prefers the artist whose name has no number', async () => {
    await importCsv('artist,Nirvana,,,,88');

    await importMasters(...NIRVANA_MASTERS);

    expect((await findDetail('Nirvana')).sourceId).toBe('artist/9');
  });

  test('keeps a greater popularity', async () => {
    await importCsv('album,Blue,Joni Mitchell,,1971,97');

    await importReleases(MAIN_RELEASE);
    await importReleases(REISSUE);

    expect(await listItems('album')).toMatchObject([{ popularity: 97 }]);
  });

  test('keeps the album that a CSV row gave a song', async () => {
    await importCsv(
      'album,Blue,Joni Mitchell',
      'song,River,Joni Mitchell,Blue',
    );

    await importReleases(
      buildRelease({ title: 'Hits', format: 'Compilation' }),
    );

    expect((await findDetail('River')).album.title).toBe('Blue');
  });
});

describe('a master that follows a reissue of a manual album', () => {
  beforeEach(async () => {
    await importCsv('album,Blue,Joni Mitchell,,1971');
    await importReleases(REISSUE);
  });

  test('merges the two albums into the manual one', async () => {
    const manualAlbum = find(await listItems('album'), { year: 1971 });

    await importMasters(buildMaster());

    expect(await listItems('album')).toMatchObject([
      { id: manualAlbum.id, sourceId: 'master/10', popularity: 1 },
    ]);
    expect((await findDetail('Blue')).tracks).toMatchObject([
      { albumId: manualAlbum.id },
    ]);
  });

  test('keeps both albums when the reissue has a log', async () => {
    const reissuedAlbum = find(await listItems('album'), { year: 2009 });
    await createLog(user, { itemId: reissuedAlbum.id });

    await importMasters(buildMaster());

    expect(await listItems('album')).toHaveLength(2);
  });
});
