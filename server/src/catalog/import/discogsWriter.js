import { sortBy, uniqBy } from 'lodash-es';
import { normalizeText } from '../../lib/text.js';
import { completeEntry } from '../entries.js';
import { computeKey } from '../keys.js';
import { mergeDuplicateAlbums } from './duplicateAlbums.js';
import { mergeEntry } from './mergeEntry.js';
import { insertReleaseIds, upsertTrackLists } from './queries.js';
import { saveEntries } from './saveEntries.js';

/** Returns the masters, and the releases that no import has counted yet. */
async function selectNewRecords(db, records) {
  const releaseIds = records.map(record => record.releaseId).filter(Boolean);
  const newIds = new Set(await insertReleaseIds(db, releaseIds));
  // delete returns true once, so a release that the batch repeats is selected once.
  return records.filter(
    ({ releaseId }) => releaseId === null || newIds.delete(releaseId),
  );
}

function getArtistSourceId(artist) {
  return `artist/${artist.id}`;
}

/** Discogs has no song ids. A song is its title and its artists, or its album when it has none. */
function computeSongSourceId({ title, credit }, record) {
  const artistIds = credit.artists.map(artist => artist.id).sort();
  const scope =
    artistIds.join() || `${record.albumSourceId} ${credit.name ?? ''}`;
  return `song/${computeKey(scope, normalizeText(title))}`;
}

/** Returns `record` with one track for each song, and the `sourceId` of the song in it. */
function identifySongs(record) {
  const tracks = record.tracks.map(track => ({
    sourceId: computeSongSourceId(track, record),
    ...track,
  }));
  return { ...record, tracks: uniqBy(tracks, 'sourceId') };
}

function buildEntry(record, fields) {
  return completeEntry({
    source: 'discogs',
    sourceRank: record.rank,
    releaseCount: record.releaseId === null ? 0 : 1,
    ...fields,
  });
}

/** Orders "Nirvana" before "Nirvana (2)", so that a manual item merges with the artist without a number. */
function buildArtistEntries(records) {
  const credits = records.flatMap(record => {
    const artists = [record, ...record.tracks].flatMap(
      ({ credit }) => credit.artists,
    );
    return uniqBy(artists, 'id').map(artist => ({ artist, record }));
  });
  return sortBy(credits, ({ artist }) => artist.namesakeNumber).map(
    ({ artist, record }) =>
      buildEntry(record, {
        kind: 'artist',
        sourceId: getArtistSourceId(artist),
        title: artist.name,
      }),
  );
}

function buildCreditFields(credit, matchesBySourceId) {
  const [artistId = null, ...otherArtistIds] = credit.artists.map(
    artist => matchesBySourceId.get(getArtistSourceId(artist)).item.id,
  );
  return {
    artistName: credit.name,
    artistId,
    otherArtistIds: otherArtistIds.length > 0 ? otherArtistIds : null,
  };
}

function buildAlbumEntry(record, matchesBySourceId) {
  return buildEntry(record, {
    kind: 'album',
    sourceId: record.albumSourceId,
    title: record.title,
    year: record.year,
    ...buildCreditFields(record.credit, matchesBySourceId),
  });
}

function buildSongEntries(record, matchesBySourceId) {
  const albumId = record.isAlbum
    ? matchesBySourceId.get(record.albumSourceId).item.id
    : null;
  return record.tracks.map(track =>
    buildEntry(record, {
      kind: 'song',
      sourceId: track.sourceId,
      title: track.title,
      year: record.year,
      albumId,
      ...buildCreditFields(track.credit, matchesBySourceId),
    }),
  );
}

/** Returns the track list of the lowest-ranked release of each album. */
function buildTrackLists(albumRecords, matchesBySourceId) {
  const releases = albumRecords.filter(record => record.tracks.length > 0);
  return uniqBy(sortBy(releases, 'rank'), 'albumSourceId').map(release => ({
    albumId: matchesBySourceId.get(release.albumSourceId).item.id,
    sourceRank: release.rank,
    songIds: release.tracks.map(
      track => matchesBySourceId.get(track.sourceId).item.id,
    ),
    positions: release.tracks.map(track => track.position),
  }));
}

/** Merges the entries of each source id, so that an album is matched by its earliest year. */
function mergeRepeatedEntries(entries) {
  const entriesBySourceId = new Map();
  for (const entry of entries) {
    const previousEntry = entriesBySourceId.get(entry.sourceId);
    entriesBySourceId.set(
      entry.sourceId,
      previousEntry ? mergeEntry(previousEntry, entry) : entry,
    );
  }
  return [...entriesBySourceId.values()];
}

/** Saves the artists, albums, songs and track lists of `batch`, and returns their Matches. */
export async function saveDiscogsRecords(db, batch) {
  const records = (await selectNewRecords(db, batch)).map(identifySongs);
  const albumRecords = records.filter(record => record.isAlbum);
  const matchesBySourceId = new Map();
  async function saveAndIndexEntries(entries) {
    for (const match of await saveEntries(db, entries)) {
      matchesBySourceId.set(match.item.sourceId, match);
    }
  }

  await saveAndIndexEntries(mergeRepeatedEntries(buildArtistEntries(records)));

  const albums = mergeRepeatedEntries(
    albumRecords.map(record => buildAlbumEntry(record, matchesBySourceId)),
  );
  await mergeDuplicateAlbums(db, albums);
  await saveAndIndexEntries(albums);

  const songs = mergeRepeatedEntries(
    records.flatMap(record => buildSongEntries(record, matchesBySourceId)),
  );
  await saveAndIndexEntries(songs);

  await upsertTrackLists(db, buildTrackLists(albumRecords, matchesBySourceId));
  return [...matchesBySourceId.values()];
}
