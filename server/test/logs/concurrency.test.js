import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { beforeEach, expect, test } from 'vitest';
import { createBookmark } from '../../src/bookmarks/service.js';
import { createLog, deleteLog } from '../../src/logs/service.js';
import { createUser, server } from '../support/api.js';
import { buildLogBody, getTimestamp } from '../support/factories.js';
import { pullRows } from '../support/reads.js';

const LOCK_WAIT_TIMEOUT_MS = 10_000;

let user;
let body;
beforeEach(async () => {
  user = await createUser();
  body = await buildLogBody(user, { id: randomUUID(), visibility: 'public' });
});

function countBlockedConnections() {
  return server.db.execute(sql`
    SELECT
    FROM pg_stat_activity
    WHERE datname = current_database()
      AND wait_event_type = 'Lock'
  `);
}

/** Posts `body`, and commits the transaction of `runWrite` once that request waits for its lock. */
async function postLogDuring(runWrite) {
  const { response } = await server.db.runTransaction(async db => {
    await runWrite(db);
    const pendingResponse = Promise.resolve(user.post('/logs', body));
    await expect
      .poll(countBlockedConnections, { timeout: LOCK_WAIT_TIMEOUT_MS })
      .toBe(1);
    return { response: pendingResponse };
  });
  return response;
}

test('clears a bookmark that commits while the request waits', async () => {
  const bookmark = { itemId: body.itemId, updatedAt: getTimestamp('10:00') };

  await postLogDuring(db => createBookmark(db, user, bookmark));

  expect(await pullRows(user)).toMatchObject({
    logs: [{ id: body.id }],
    bookmarks: [],
  });
});

test('returns the log that commits while its repeated request waits', async () => {
  const response = await postLogDuring(db => createLog(db, user, body));

  expect(response).toMatchObject({ status: 201, body: { id: body.id } });
});

test('does not undo a deletion that commits while the request waits', async () => {
  const response = await postLogDuring(db => deleteLog(db, user, body.id, {}));

  expect(response.body.code).toBe('row_deleted');
});
