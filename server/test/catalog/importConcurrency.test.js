import { noop } from 'lodash-es';
import sql from 'sql-template-tag';
import { beforeEach, expect, test } from 'vitest';
import { correctManualItem } from '../../src/catalog/correctManualItem.js';
import { refreshCatalog } from '../../src/catalog/import/refreshCatalog.js';
import { createUser, server } from '../support/api.js';
import { createItem } from '../support/factories.js';
import { waitForBlockedConnections } from '../support/locks.js';
import { buildRelease } from './discogsXml.js';
import { clearCatalog, importReleases, listItems } from './support.js';

let creator;
let album;
let artist;

// The album is older than its artist, so it has no link to it.
beforeEach(async () => {
  await clearCatalog();
  creator = await createUser();
  album = await createItem(creator, {
    kind: 'album',
    title: 'Blue',
    artistName: 'Joni Mitchell',
    year: 1971,
  });
  artist = await createItem(creator, {
    kind: 'artist',
    title: 'Joni Mitchell',
  });
});

/** Takes the lock of a foreign-key check. */
function lockItemKey(db, itemId) {
  return db.execute(
    sql`SELECT FROM catalog_items WHERE id = ${itemId} FOR KEY SHARE`,
  );
}

test('completes an import that deadlocks with another transaction', async () => {
  let pendingImport;

  await server.db.runTransaction(async db => {
    await lockItemKey(db, album.id);
    pendingImport = importReleases(buildRelease());
    pendingImport.catch(noop);
    await waitForBlockedConnections(1);
    // PostgreSQL may abort either transaction.
    await lockItemKey(db, artist.id).catch(noop);
  });

  expect(await pendingImport).toMatchObject({
    createdCounts: { artist: 0, album: 0, song: 1 },
    mergedManualItemCount: 2,
  });
});

test('keeps the merged items of an account that is deleted between the two steps', async () => {
  let pendingWrites;

  await server.db.runTransaction(async db => {
    await lockItemKey(db, album.id);
    const pendingImport = importReleases(buildRelease());
    await waitForBlockedConnections(1);
    const pendingDeletion = creator.delete('/me').expect(204);
    pendingWrites = Promise.all([pendingImport, pendingDeletion]);
    await waitForBlockedConnections(2);
  });
  await pendingWrites;

  expect(await listItems('song')).toMatchObject([
    { artistId: artist.id, albumId: album.id },
  ]);
});

test('does not link an item to the artist that a concurrent correction replaces', async () => {
  const correction = { title: 'Blue', artistName: 'Weezer', year: 1994 };
  let pendingRefresh;

  await server.db.runTransaction(async db => {
    await correctManualItem(db, creator, album.id, correction);
    pendingRefresh = refreshCatalog(server.db);
    await waitForBlockedConnections(1);
  });
  await pendingRefresh;

  expect(await listItems('album')).toMatchObject([
    { artistName: 'Weezer', artistId: null },
  ]);
});
