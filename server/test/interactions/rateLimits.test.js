import { times } from 'lodash-es';
import { expect, test } from 'vitest';
import * as limits from '../../src/http/accountLimits.js';
import { createRateLimiter } from '../../src/http/rateLimiter.js';
import { IMPORT_LIMIT } from '../../src/imports/limits.js';
import { createUser, server } from '../support/api.js';
import { createComment, createLog } from '../support/factories.js';

const rateLimiter = createRateLimiter(server.pool, server.config.appSecret);
const log = await createLog(await createUser());
const report = { targetType: 'log', targetId: log.id, reason: 'spam' };

test.each([
  ['FOLLOW_LIMIT', user => user.put(`/follow/${log.userId}`)],
  [
    'COMMENT_LIMIT',
    user => user.post(`/logs/${log.id}/comments`, { text: 'Yes' }),
  ],
  ['REPORT_LIMIT', user => user.post('/reports', report)],
  [
    'ITEM_LIMIT',
    user => user.post('/catalog', { kind: 'artist', title: 'Can' }),
  ],
  [
    'VENUE_LIMIT',
    user => user.post('/venues', { name: 'Vera', city: 'Groningen' }),
  ],
])('refuses the first request past %s', async (limitName, sendRequest) => {
  const limit = limits[limitName];
  const user = await createUser();
  await rateLimiter.consumePoints([
    { limit, key: user.id, cost: limit.points - 1 },
  ]);

  const lastResponse = await sendRequest(user);
  const refusedResponse = await sendRequest(user).expect(429);

  expect(lastResponse.ok).toBe(true);
  expect(refusedResponse.body.detail).toContain(limit.name);
});

test('refuses an upload past its limit before it reads the body', async () => {
  const user = await createUser();
  await rateLimiter.consumePoints([
    { limit: IMPORT_LIMIT, key: user.id, cost: IMPORT_LIMIT.points },
  ]);

  await user.post('/imports', 'not multipart').expect(429);
});

test('serves more concurrent limited writes than the pool has connections', async () => {
  const user = await createUser();
  const requestCount = 3 * server.pool.options.max;

  const comments = await Promise.all(
    times(requestCount, () => createComment(user, `/logs/${log.id}`)),
  );

  expect(comments).toHaveLength(requestCount);
});
