import { buildMatchText } from '../keys.js';
import {
  buildAlbumEntry,
  buildArtistEntries,
  buildSongEntries,
  buildTrackLists,
  countReleases,
  identifyItems,
  mergeRepeatedEntries,
} from './discogsEntries.js';
import { mergeDuplicateAlbums } from './duplicateAlbums.js';
import { partitionByKeys } from './partitionByKeys.js';
import {
  findNewReleaseIds,
  insertPendingCounts,
  insertReleaseIds,
  upsertTrackLists,
} from './queries.js';
import { saveEntries } from './saveEntries.js';
import {
  awaitTransactions,
  PARTITION_COUNT,
  runSaveTransaction,
} from './transactions.js';

function listReleaseIds(records) {
  return records.map(record => record.releaseId).filter(Boolean);
}

/** Returns the masters, and the releases that no import has counted yet. */
async function selectNewRecords(db, records) {
  const newIds = new Set(await findNewReleaseIds(db, listReleaseIds(records)));
  // delete returns true once, so a release that the batch repeats is selected once.
  return records.filter(
    ({ releaseId }) => releaseId === null || newIds.delete(releaseId),
  );
}

async function saveAndIndexEntries(db, entries, matchesBySourceId) {
  for (const match of await saveEntries(db, entries)) {
    matchesBySourceId.set(match.item.sourceId, match);
  }
}

/** Changes no release count, so it can be repeated after an interruption. */
async function saveArtistsAndAlbums(db, records, matchesBySourceId) {
  const artists = mergeRepeatedEntries(buildArtistEntries(records));
  await saveAndIndexEntries(db, artists, matchesBySourceId);

  const albums = mergeRepeatedEntries(
    records
      .filter(record => record.isAlbum)
      .map(record => buildAlbumEntry(record, matchesBySourceId)),
  );
  await mergeDuplicateAlbums(db, albums);
  await saveAndIndexEntries(db, albums, matchesBySourceId);
}

/** Saves the songs, track lists and counts together with the release ids, so each release counts once. */
async function saveReleases(db, releases, matchesBySourceId) {
  await insertReleaseIds(db, listReleaseIds(releases));
  await insertPendingCounts(db, countReleases(releases));
  const songs = mergeRepeatedEntries(
    releases.flatMap(release => buildSongEntries(release, matchesBySourceId)),
  );
  await saveAndIndexEntries(db, songs, matchesBySourceId);
  await upsertTrackLists(db, buildTrackLists(releases, matchesBySourceId));
}

/** Releases without a common key write different track lists, Discogs songs and manual songs. */
function listConflictKeys({ albumSourceId, tracks }) {
  return [
    albumSourceId,
    ...tracks.map(track => track.sourceId),
    ...tracks.map(({ title, credit }) =>
      buildMatchText({ kind: 'song', title, artistName: credit.name }),
    ),
  ];
}

/** Saves the artists, albums, songs and track lists of `batch`, and returns their Matches. */
export async function saveDiscogsRecords(database, batch) {
  const matchesBySourceId = new Map();
  const releases = await runSaveTransaction(database, async db => {
    const records = (await selectNewRecords(db, batch)).map(identifyItems);
    await saveArtistsAndAlbums(db, records, matchesBySourceId);
    return records.filter(record => record.releaseId !== null);
  });

  const partitions = partitionByKeys(
    releases,
    listConflictKeys,
    PARTITION_COUNT,
  );
  await awaitTransactions(
    partitions.map(partition =>
      runSaveTransaction(database, db =>
        saveReleases(db, partition, matchesBySourceId),
      ),
    ),
  );
  return [...matchesBySourceId.values()];
}
