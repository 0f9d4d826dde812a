import { times } from 'lodash-es';
import { beforeEach, expect, test } from 'vitest';
import { server } from '../support/api.js';
import { buildRelease } from './discogsXml.js';
import {
  clearCatalog,
  importCsv,
  importFixture,
  importReleases,
  listItems,
} from './support.js';

function buildSongRelease(id, title, fields) {
  const tracks = [{ position: '1', title }];
  return buildRelease({ id, masterId: id, tracks, ...fields });
}

/** Imports `releases` while the database refuses the song Coyote. */
async function importWithFailure(releases) {
  await server.pool.query(
    "ALTER TABLE catalog_items ADD CONSTRAINT injected_failure CHECK (title <> 'Coyote')",
  );
  await expect(importReleases(...releases)).rejects.toThrow('injected_failure');
  await server.pool.query(
    'ALTER TABLE catalog_items DROP CONSTRAINT injected_failure',
  );
}

beforeEach(clearCatalog);

test('merges a manual song with only the first of two namesake songs', async () => {
  await importCsv('song,Sliver,Nirvana,,,50');

  await importReleases(
    buildSongRelease(1, 'Sliver', {
      artists: [{ id: 8, name: 'Nirvana' }],
      released: '1990',
    }),
    buildSongRelease(2, 'Sliver', {
      artists: [{ id: 9, name: 'Nirvana (2)' }],
      released: '1996',
    }),
  );

  expect(await listItems('song')).toMatchObject([
    { source: 'discogs', year: 1990, popularity: 50 },
    { source: 'discogs', year: 1996, popularity: 1 },
  ]);
});

test('counts each release once when an import resumes a partly saved batch', async () => {
  const releases = [
    buildSongRelease(1, 'River'),
    buildSongRelease(2, 'Coyote'),
  ];
  await importWithFailure(releases);

  await importReleases(...releases);

  expect(await listItems()).toMatchObject([
    { title: 'Blue', popularity: 1 },
    { title: 'Blue', popularity: 1 },
    { title: 'Coyote', popularity: 1 },
    { title: 'Joni Mitchell', popularity: 2 },
    { title: 'River', popularity: 1 },
  ]);
});

test('counts each release once when two imports run concurrently', async () => {
  const releases = times(8, index =>
    buildSongRelease(index + 1, `Take ${index}`),
  );
  const xml = `<releases>${releases.join('')}</releases>`;

  await Promise.all([
    importFixture('first.xml', xml),
    importFixture('second.xml', xml),
  ]);

  expect(await listItems('artist')).toMatchObject([{ popularity: 8 }]);
});
