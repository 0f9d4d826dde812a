import { v4 as generateUuid } from 'uuid';
import {
  zAccount,
  zCatalogItem,
  zLog,
  zProblem,
} from '../../src/api/generated/schemas';

// Each fixture passes through its generated schema, so it cannot drift from the API.

export const FIXTURE_TIMESTAMP = '2026-06-14T12:00:00.000Z';

export function buildAccount(fields) {
  return zAccount.parse({
    id: generateUuid(),
    email: 'noor@example.com',
    handle: 'noor',
    displayName: 'Noor',
    avatarUrl: null,
    defaultVisibility: 'public',
    hasPassword: false,
    discoverableByPhone: false,
    notifyOnFollow: true,
    notifyOnListShare: true,
    notifyOnLike: true,
    notifyOnComment: true,
    createdAt: FIXTURE_TIMESTAMP,
    ...fields,
  });
}

export function buildItem(fields) {
  return zCatalogItem.parse({
    id: generateUuid(),
    kind: 'album',
    source: 'manual',
    sourceId: '1',
    title: 'Blue',
    artistName: 'Joni Mitchell',
    disambiguation: null,
    year: 1971,
    artUrl: null,
    artistId: null,
    albumId: null,
    cachedAt: FIXTURE_TIMESTAMP,
    ...fields,
  });
}

export function buildLog({ item = buildItem(), ...fields } = {}) {
  return zLog.parse({
    id: generateUuid(),
    userId: generateUuid(),
    itemId: item.id,
    item,
    listenedOn: '2026-06-14',
    rating: null,
    review: null,
    onRepeat: false,
    visibility: 'public',
    isImported: false,
    createdAt: FIXTURE_TIMESTAMP,
    updatedAt: FIXTURE_TIMESTAMP,
    ...fields,
  });
}

/** Returns the values of the log form. */
export function buildLogValues(fields) {
  return {
    listenedOn: '2026-06-14',
    rating: null,
    review: null,
    onRepeat: false,
    visibility: 'public',
    ...fields,
  };
}

export function buildProblem(status, code) {
  return zProblem.parse({
    title: code,
    status,
    code,
    detail: code,
    errors: [],
  });
}
