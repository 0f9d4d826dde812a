import { times } from 'lodash-es';
import { expect, test } from 'vitest';
import { createUser } from '../support/api.js';
import {
  createFollowPair,
  createItem,
  createLog,
} from '../support/factories.js';

test.each([
  ['public', 'nonFollower', 200],
  ['followers', 'follower', 200],
  ['followers', 'nonFollower', 403],
  ['private', 'owner', 200],
  ['private', 'follower', 403],
])(
  'answers a read of a %s log by the %s with %i',
  async (visibility, role, expectedStatus) => {
    const { follower, followee: owner } = await createFollowPair();
    const viewers = { owner, follower, nonFollower: await createUser() };
    const log = await createLog(owner, { visibility });

    const response = await viewers[role].get(`/logs/${log.id}`);

    expect(response.status).toBe(expectedStatus);
  },
);

test('pages through logs that have equal timestamps', async () => {
  const user = await createUser();
  const fields = {
    itemId: (await createItem(user)).id,
    updatedAt: '2025-01-01T00:00:00Z',
  };
  const logs = await Promise.all(times(25, () => createLog(user, fields)));

  const { body: firstPage } = await user.get('/logs');
  const { body: lastPage } = await user.get('/logs', {
    cursor: firstPage.nextCursor,
  });

  expect(new Set([...firstPage.items, ...lastPage.items])).toEqual(
    new Set(logs),
  );
  expect(lastPage.nextCursor).toBeNull();
});

test('refuses a malformed cursor', async () => {
  const user = await createUser();

  const response = await user.get('/logs', { cursor: 'abc_def' });

  expect(response.body.errors).toMatchObject([{ field: 'cursor' }]);
});
