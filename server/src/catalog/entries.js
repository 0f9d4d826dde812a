/**
 * A description of an item that may or may not be in the catalog.
 *
 * @typedef {object} Entry
 * @property {'album' | 'song' | 'artist'} kind
 * @property {string} title
 * @property {?string} [artistName]
 * @property {?string} [albumTitle] The album of a song.
 * @property {?number} [year]
 * @property {string} [id] The id to use when the entry creates an item.
 * @property {string} [createdBy]
 * @property {string} [idempotencyKey] Entries with equal keys always resolve to
 *   one item, even when the matching rule is ambiguous or does not apply.
 */

const DEFAULT_FIELDS = {
  source: 'manual',
  sourceId: null,
  sourceRank: null,
  artUrl: null,
  artistId: null,
  otherArtistIds: null,
  albumId: null,
  releaseCount: 0,
  popularity: 0,
  createdBy: null,
};

/** Returns `entry` with defaults, and with null in the fields that its kind does not have. */
export function completeEntry(entry) {
  return {
    ...DEFAULT_FIELDS,
    ...entry,
    artistName: entry.kind === 'artist' ? null : entry.artistName || null,
    albumTitle: entry.kind === 'song' ? entry.albumTitle || null : null,
    year: entry.year ?? null,
  };
}
