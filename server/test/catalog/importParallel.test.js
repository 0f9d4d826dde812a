import { times } from 'lodash-es';
import { beforeEach, expect, test } from 'vitest';
import { importCatalogFile } from '../../src/catalog/import/importCatalogFile.js';
import { server } from '../support/api.js';
import { buildMaster, buildRelease } from './discogsXml.js';
import {
  clearCatalog,
  importCsv,
  importFixture,
  importReleases,
  listItems,
  writeFixture,
} from './support.js';

function buildSongRelease(id, title, fields) {
  const tracks = [{ position: '1', title }];
  return buildRelease({ id, masterId: id, tracks, ...fields });
}

/** Returns the error of an import whose connection ends during the COPY of the song Coyote. */
async function importWithLostConnection(releases) {
  await server.pool.query(`
    ALTER TABLE catalog_items ADD CONSTRAINT injected_failure
    CHECK (title <> 'Coyote' OR pg_terminate_backend(pg_backend_pid()))
  `);
  const error = await importReleases(...releases).catch(cause => cause);
  await server.pool.query(
    'ALTER TABLE catalog_items DROP CONSTRAINT injected_failure',
  );
  expect(error).toBeInstanceOf(Error);
  return error;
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

test('says how to resume after a lost connection', async () => {
  const error = await importWithLostConnection([buildSongRelease(1, 'Coyote')]);

  expect(error.message).toMatch(
    /releases\.xml: the database is unavailable \(.+\); repeat the command to resume$/,
  );
});

test('counts each release once when an import resumes a partly saved batch', async () => {
  const releases = [
    buildSongRelease(1, 'River'),
    buildSongRelease(2, 'Coyote'),
  ];
  await importWithLostConnection(releases);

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

test('ends a batch of few records when their XML is large', async () => {
  const notes = `<notes>${'a'.repeat(6_000_000)}</notes>`;
  const masters = times(3, index =>
    buildMaster({ id: index + 1 }).replace('</master>', `${notes}</master>`),
  );
  const xml = `<masters>${masters.join('')}</masters>`;
  const recordCounts = [];

  await importCatalogFile(
    server.pool,
    await writeFixture('masters.xml', xml),
    ({ recordCount }) => recordCounts.push(recordCount),
  );

  expect(recordCounts).toEqual([2, 3]);
});
