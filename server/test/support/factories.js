import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { createUser, server } from './api.js';

export async function createItem(user, fields) {
  const response = await user
    .post('/catalog', {
      kind: 'album',
      title: `Album ${randomUUID()}`,
      artistName: 'Joni Mitchell',
      ...fields,
    })
    .expect(201);
  return response.body;
}

/** Returns a valid body for POST /logs. Creates an item unless `fields.itemId` is set. */
export async function buildLogBody(user, fields = {}) {
  const itemId = fields.itemId ?? (await createItem(user)).id;
  return { itemId, listenedOn: '2024-06-14', ...fields };
}

export async function createLog(user, fields) {
  const body = await buildLogBody(user, fields);
  const response = await user.post('/logs', body).expect(201);
  return response.body;
}

export async function createVenue(user, fields) {
  const body = { name: `Venue ${randomUUID()}`, city: 'Leeds', ...fields };
  const response = await user.post('/venues', body).expect(201);
  return response.body;
}

/** Returns a valid body for POST /concerts. Creates a venue unless `fields.venueId` is set. */
export async function buildConcertBody(user, fields = {}) {
  return {
    headlinerText: 'Big Thief',
    type: 'concert',
    attendedOn: '2024-06-14',
    venueId: fields.venueId ?? (await createVenue(user)).id,
    experienceRating: 8,
    venueRating: 7,
    ...fields,
  };
}

export async function createConcert(user, fields) {
  const body = await buildConcertBody(user, fields);
  const response = await user.post('/concerts', body).expect(201);
  return response.body;
}

/** Creates an imported concert that has no ratings. */
export async function createImportedConcert(user, fields) {
  const { id } = await createConcert(user, fields);
  await server.db.execute(
    sql`UPDATE concerts SET is_imported = true WHERE id = ${id}`,
  );
  await server.db.execute(
    sql`UPDATE sync_records SET is_imported = true WHERE row_id = ${id}`,
  );
  const response = await user
    .put(`/concerts/${id}`, { experienceRating: null, venueRating: null })
    .expect(200);
  return response.body;
}

export async function createList(user, fields) {
  const body = { title: 'Favorites', kind: 'album', ...fields };
  const response = await user.post('/lists', body).expect(201);
  return response.body;
}

/** Creates the item, venue or concert that an entry of a list of `kind` refers to. */
export function createRef(user, kind) {
  if (kind === 'venue') {
    return createVenue(user);
  }
  return kind === 'concert' ? createConcert(user) : createItem(user, { kind });
}

/** Adds an entry to `list`. Creates its ref unless `fields.refId` is set. */
export async function createEntry(user, list, fields = {}) {
  const refId = fields.refId ?? (await createRef(user, list.kind)).id;
  const response = await user
    .post(`/lists/${list.id}/entries`, { refId, ...fields })
    .expect(201);
  return response.body;
}

/** Returns the timestamp of `time` (HH:MM) on a fixed day in the past. */
export function getTimestamp(time) {
  return `2025-01-01T${time}:00.000Z`;
}

export function followUser(follower, followee) {
  return follower.put(`/follow/${followee.id}`).expect(204);
}

export function blockUser(blocker, blockedUser) {
  return blocker.put(`/blocks/${blockedUser.id}`).expect(204);
}

export async function createFollowee(follower, profile) {
  const followee = await createUser(profile);
  await followUser(follower, followee);
  return followee;
}

export async function createFollowPair() {
  const follower = await createUser();
  return { follower, followee: await createFollowee(follower) };
}

/** `postPath` is the path of a log, concert or list. */
export async function createComment(user, postPath, fields) {
  const response = await user
    .post(`${postPath}/comments`, { text: 'Agreed', ...fields })
    .expect(201);
  return response.body;
}

/** Creates an item unless `fields.itemId` is set. */
export async function createBookmark(user, fields = {}) {
  const itemId = fields.itemId ?? (await createItem(user)).id;
  const response = await user
    .post('/bookmarks', { itemId, ...fields })
    .expect(201);
  return response.body;
}
