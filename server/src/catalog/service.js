import { orderBy } from 'lodash-es';
import { createNotFoundProblem, Problem } from '../http/problems.js';
import { deleteItemAlias } from '../imports/itemAliases.js';
import { findFriendsItemRating } from '../ratings/queries.js';
import { recordCreation } from '../sync/writes.js';
import { lockCatalog } from './bulkQueries.js';
import { isItemCorrectable } from './correctionQueries.js';
import {
  findAlbumTracks,
  findArtistItems,
  findItem,
  findItemWithCreator,
} from './queries.js';
import { findOrCreateItems } from './storage.js';

const MAX_TRACK_COUNT = 500;
const MAX_ARTIST_ALBUM_COUNT = 100;
const MAX_ARTIST_SONG_COUNT = 20;

export async function createManualItem(db, user, input) {
  await lockCatalog(db);
  const storedRow = input.id && (await findItemWithCreator(db, input.id));
  if (storedRow && storedRow.createdBy !== user.id) {
    const detail = `id must not identify another catalog item, received ${input.id}`;
    throw new Problem('not_owner', detail);
  }
  if (storedRow) {
    return storedRow.item;
  }
  const idempotencyKey = input.id && `request:${input.id}`;
  const [match] = await findOrCreateItems(db, [
    { ...input, idempotencyKey, createdBy: user.id },
  ]);
  const rowId = match.item.id;
  if (match.storedItem === null) {
    await recordCreation(db, { entity: 'items', rowId, userId: user.id });
    // The names can be those that another item had before its correction.
    await deleteItemAlias(db, match.item);
  }
  return findItem(db, rowId);
}

async function listReleases(db, artistId) {
  const [albums, songs] = await Promise.all([
    findArtistItems(db, {
      artistId,
      kind: 'album',
      limit: MAX_ARTIST_ALBUM_COUNT,
    }),
    findArtistItems(db, {
      artistId,
      kind: 'song',
      limit: MAX_ARTIST_SONG_COUNT,
    }),
  ]);
  return [...orderBy(albums, album => album.year ?? 0, 'desc'), ...songs];
}

export async function getItemDetail(db, viewer, itemId) {
  const { item, createdBy } = (await findItemWithCreator(db, itemId)) ?? {};
  if (!item) {
    throw createNotFoundProblem('catalog item', itemId);
  }
  return {
    ...item,
    ...(await findFriendsItemRating(db, itemId, viewer.id)),
    ...(createdBy === viewer.id && {
      isCorrectable: await isItemCorrectable(db, item, createdBy),
    }),
    album: item.albumId ? await findItem(db, item.albumId) : null,
    tracks:
      item.kind === 'album'
        ? await findAlbumTracks(db, itemId, MAX_TRACK_COUNT)
        : [],
    releases: item.kind === 'artist' ? await listReleases(db, itemId) : [],
  };
}
