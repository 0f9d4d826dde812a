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

export async function createFollowPair() {
  const follower = await createUser();
  const followee = await createUser();
  await server.db.execute(sql`
    INSERT INTO follows (follower_id, followee_id)
    VALUES (${follower.id}, ${followee.id})
  `);
  return { follower, followee };
}
