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

/**
 * Returns `entry` with defaults, and with null in the fields that its kind does not
 * have. The fields are listed because spreading defaults dominates an import's CPU time.
 */
export function completeEntry(entry) {
  return {
    id: entry.id ?? null,
    idempotencyKey: entry.idempotencyKey ?? null,
    kind: entry.kind,
    source: entry.source ?? 'manual',
    sourceId: entry.sourceId ?? null,
    sourceRank: entry.sourceRank ?? null,
    title: entry.title,
    artistName: entry.kind === 'artist' ? null : entry.artistName || null,
    albumTitle: entry.kind === 'song' ? entry.albumTitle || null : null,
    year: entry.year ?? null,
    artUrl: entry.artUrl ?? null,
    artistId: entry.artistId ?? null,
    otherArtistIds: entry.otherArtistIds ?? null,
    albumId: entry.albumId ?? null,
    releaseCount: entry.releaseCount ?? 0,
    popularity: entry.popularity ?? 0,
    createdBy: entry.createdBy ?? null,
    isOperatorSupplied: !entry.createdBy,
  };
}
