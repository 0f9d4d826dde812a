import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { deleteAccount } from '../../src/account/deleteAccount.js';
import { createBookmark } from '../../src/bookmarks/service.js';
import { createLog, deleteLog } from '../../src/logs/service.js';
import { createUser, server } from '../support/api.js';
import { buildLogBody, getTimestamp } from '../support/factories.js';
import { waitForBlockedConnections } from '../support/locks.js';
import { pullRows } from '../support/reads.js';

let user;
let body;
beforeEach(async () => {
  user = await createUser();
  body = await buildLogBody(user, {
    id: randomUUID(),
    visibility: 'public',
    utcOffsetMinutes: 0,
  });
});

/** Posts `body`, and commits the transaction of `runWrite` once that request waits for its lock. */
async function postLogDuring(runWrite) {
  const { response } = await server.db.runTransaction(async db => {
    await runWrite(db);
    const pendingResponse = Promise.resolve(user.post('/logs', body));
    await waitForBlockedConnections(1);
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

test('refuses an id that another user commits while the request waits', async () => {
  const otherUser = await createUser();

  const response = await postLogDuring(db => createLog(db, otherUser, body));

  expect(response.body.code).toBe('not_owner');
});

test('refuses a log whose account is deleted while the request waits', async () => {
  const response = await postLogDuring(db => deleteAccount(db, user.id));

  expect(response.body.code).toBe('not_owner');
});

test('refuses a future date in a transaction, as the single statement does', async () => {
  const input = { ...body, listenedOn: '2999-01-01' };

  const creation = server.db.runTransaction(db => createLog(db, user, input));

  await expect(creation).rejects.toThrow('listenedOn');
});
