import { countBy, sortBy, uniq, uniqBy } from 'lodash-es';
import { normalizeText } from '../../lib/text.js';
import { completeEntry } from '../entries.js';
import { computeKey } from '../keys.js';
import { mergeEntry } from './mergeEntry.js';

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

/** Returns `record` with its distinct `artists`, and with one track for each song, which has its `sourceId`. */
export function identifyItems(record) {
  const allTracks = record.tracks.map(track => ({
    sourceId: computeSongSourceId(track, record),
    title: track.title,
    position: track.position,
    credit: track.credit,
  }));
  const tracks = uniqBy(allTracks, 'sourceId');
  const credits = uniq([record, ...tracks].map(({ credit }) => credit));
  const artists = uniqBy(
    credits.flatMap(credit => credit.artists),
    'id',
  );
  return { ...record, artists, tracks };
}

function buildEntry(record, fields) {
  return completeEntry({
    source: 'discogs',
    sourceRank: record.rank,
    ...fields,
  });
}

/** Orders "Nirvana" before "Nirvana (2)", so that a manual item merges with the artist without a number. */
export function buildArtistEntries(records) {
  const credits = records.flatMap(record =>
    record.artists.map(artist => ({ artist, record })),
  );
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

export function buildAlbumEntry(record, matchesBySourceId) {
  return buildEntry(record, {
    kind: 'album',
    sourceId: record.albumSourceId,
    title: record.title,
    year: record.year,
    ...buildCreditFields(record.credit, matchesBySourceId),
  });
}

export function buildSongEntries(record, matchesBySourceId) {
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
      releaseCount: 1,
      ...buildCreditFields(track.credit, matchesBySourceId),
    }),
  );
}

/** Returns the track list of the lowest-ranked release of each album. */
export function buildTrackLists(records, matchesBySourceId) {
  const releases = records.filter(
    record => record.isAlbum && record.tracks.length > 0,
  );
  return uniqBy(sortBy(releases, 'rank'), 'albumSourceId').map(release => ({
    albumId: matchesBySourceId.get(release.albumSourceId).item.id,
    sourceRank: release.rank,
    songIds: release.tracks.map(
      track => matchesBySourceId.get(track.sourceId).item.id,
    ),
    positions: release.tracks.map(track => track.position),
  }));
}

/** Returns the number of `releases` that each of their artists and albums has. */
export function countReleases(releases) {
  const sourceIds = releases.flatMap(release => [
    ...release.artists.map(getArtistSourceId),
    ...(release.isAlbum ? [release.albumSourceId] : []),
  ]);
  return Object.entries(countBy(sourceIds)).map(([sourceId, increment]) => ({
    sourceId,
    increment,
  }));
}

/** Merges the entries of each source id, so that an album is matched by its earliest year. */
export function mergeRepeatedEntries(entries) {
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
