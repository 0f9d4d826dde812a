import { randomUUID } from 'node:crypto';
import { map, times } from 'lodash-es';
import sql from 'sql-template-tag';
import { beforeEach, expect, test, vi } from 'vitest';
import { downloadJson } from '../exports/support.js';
import { importFile } from '../imports/support.js';
import { createUser, server } from '../support/api.js';
import {
  buildLogBody,
  createConcert,
  createEntry,
  createFollowee,
  createFollowPair,
  createList,
  createLog,
  getTimestamp,
} from '../support/factories.js';
import { getBody, getIds, getItems } from '../support/reads.js';

let follower;
let followee;
beforeEach(async () => {
  ({ follower, followee } = await createFollowPair());
});

function createLogs(count) {
  return Promise.all(times(count, () => createLog(followee)));
}

async function createPosts(user) {
  const log = await createLog(user);
  const concert = await createConcert(user);
  const entry = await createEntry(user, await createList(user));
  return { log, concert, entry };
}

async function countFeedQueries() {
  const query = vi.spyOn(server.pool, 'query').mockClear();
  await getBody(follower, '/feed');
  return query.mock.calls.length;
}

test('shows a card for each type of post, newest first', async () => {
  const { log, concert, entry } = await createPosts(followee);

  expect(await getItems(follower, '/feed')).toMatchObject([
    { type: 'list', list: { entryCount: 1, coverEntries: [entry] } },
    { type: 'concert', concert },
    { type: 'log', log, user: { id: followee.id } },
  ]);
});

test('orders by the time at which the server received a post', async () => {
  const onlineLog = await createLog(followee);
  const offlineLog = await createLog(followee, {
    updatedAt: getTimestamp('10:00'),
  });

  expect(await getIds(follower, '/feed')).toEqual([
    offlineLog.id,
    onlineLog.id,
  ]);
});

test('does not move the card of an edited log', async () => {
  const olderLog = await createLog(followee);
  const newerLog = await createLog(followee);

  await followee
    .put(`/logs/${olderLog.id}`, { visibility: 'followers' })
    .expect(200);

  expect(await getIds(follower, '/feed')).toEqual([newerLog.id, olderLog.id]);
});

test('moves the one card of a list up when its entries change', async () => {
  const list = await createList(followee);
  await createEntry(followee, list);
  const log = await createLog(followee);

  await createEntry(followee, list);

  expect(await getIds(follower, '/feed')).toEqual([list.id, log.id]);
});

test('has no card for an empty list', async () => {
  await createList(followee);
  const entry = await createEntry(followee, await createList(followee));

  await followee.delete(`/lists/${entry.listId}/entries/${entry.id}`);

  expect(await getIds(follower, '/feed')).toEqual([]);
});

test('removes the cards of deleted posts', async () => {
  const { log, concert, entry } = await createPosts(followee);

  await followee.delete(`/logs/${log.id}`);
  await followee.delete(`/concerts/${concert.id}`);
  await followee.delete(`/lists/${entry.listId}`);

  expect(await getIds(follower, '/feed')).toEqual([]);
});

test('has no card for an imported log, concert or list', async () => {
  const exporter = await createUser();
  await createPosts(exporter);
  const backupText = await downloadJson(exporter);

  await importFile(followee, backupText);

  expect(await getIds(follower, `/users/${followee.id}/lists`)).toHaveLength(1);
  expect(await getIds(follower, '/feed')).toEqual([]);
});

test('has one card when retries of a create race', async () => {
  const body = await buildLogBody(followee, { id: randomUUID() });

  await Promise.all(times(3, () => createLog(followee, body)));

  expect(await getIds(follower, '/feed')).toEqual([body.id]);
});

test('returns each of 45 cards with equal timestamps once while 2 arrive', async () => {
  const logs = await createLogs(45);
  await server.db.execute(
    sql`UPDATE activities SET posted_at = now() WHERE user_id = ${followee.id}`,
  );

  const { items, nextCursor: cursor } = await getBody(follower, '/feed');
  await createLogs(2);
  const cards = [...items, ...(await getItems(follower, '/feed', { cursor }))];

  expect(map(cards, 'id').sort()).toEqual(map(logs, 'id').sort());
});

test('orders the cards of more followees than a page holds', async () => {
  const followees = await Promise.all(
    times(23, () => createFollowee(follower)),
  );
  const body = await buildLogBody(followee);
  const expectedIds = [];
  for (const author of [...followees, ...followees]) {
    expectedIds.unshift((await createLog(author, body)).id);
  }

  expect(await getIds(follower, '/feed')).toEqual(expectedIds);
});

test('returns the cards of 23 followees with equal timestamps', async () => {
  const logs = await Promise.all(
    times(23, async () => createLog(await createFollowee(follower))),
  );
  const logIds = map(logs, 'id');
  await server.db.execute(
    sql`UPDATE activities SET posted_at = now() WHERE id = ANY(${logIds})`,
  );

  expect(await getIds(follower, '/feed')).toEqual(logIds.sort().reverse());
});

test('takes the same number of queries for 1 card as for 20', async () => {
  await createEntry(followee, await createList(followee));
  const singleCardQueryCount = await countFeedQueries();

  await Promise.all(times(7, () => createPosts(followee)));

  expect(singleCardQueryCount).toBeGreaterThan(0);
  expect(await countFeedQueries()).toBe(singleCardQueryCount);
});
