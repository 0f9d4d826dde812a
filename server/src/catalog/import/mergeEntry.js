import { min } from 'lodash-es';

function isPreferredSource(entry, item) {
  return (
    entry.sourceRank !== null &&
    entry.sourceRank <= (item.sourceRank ?? Infinity)
  );
}

/** Returns the earliest year, except that Discogs replaces a year that a user typed. */
function selectYear(item, entry) {
  const isUserItem = item.source === 'manual' && item.createdBy !== null;
  if (isUserItem && entry.source === 'discogs') {
    return entry.year ?? item.year;
  }
  return min([item.year, entry.year]) ?? null;
}

/** Returns the album that a CSV row names, which a Discogs compilation must not replace. */
function getNamedAlbumId({ albumTitle, albumId }) {
  return albumTitle ? albumId : null;
}

/**
 * Returns `item` with the fields of an imported `entry` merged in. Names and links
 * come from the source with the lowest rank, whichever was imported first.
 * The fields are listed because spreading `item` is several times slower.
 */
export function mergeEntry(item, entry) {
  const [preferred, other] = isPreferredSource(entry, item)
    ? [entry, item]
    : [item, entry];
  return {
    id: item.id,
    kind: item.kind,
    source: preferred.source,
    sourceId: preferred.sourceId,
    sourceRank: preferred.sourceRank,
    title: preferred.title,
    artistName: preferred.artistName,
    artistId: preferred.artistId ?? other.artistId,
    otherArtistIds: preferred.otherArtistIds,
    albumTitle: item.albumTitle ?? entry.albumTitle,
    albumId:
      getNamedAlbumId(item) ??
      getNamedAlbumId(entry) ??
      preferred.albumId ??
      other.albumId,
    year: selectYear(item, entry),
    artUrl: item.artUrl ?? entry.artUrl,
    releaseCount: item.releaseCount + entry.releaseCount,
    popularity: Math.max(item.popularity, entry.popularity),
    createdBy: item.createdBy,
    isOperatorSupplied: true,
  };
}
