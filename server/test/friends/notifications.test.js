import { filter, map, noop } from 'lodash-es';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createUser, disableLogging, server } from '../support/api.js';
import {
  createComment,
  createList,
  createLog,
  followUser,
} from '../support/factories.js';
import { findTablesContaining } from '../support/findTablesContaining.js';
import { getBody, getIds, getItems } from '../support/reads.js';

let actor;
let recipient;
beforeEach(async () => {
  actor = await createUser({ displayName: 'Maya' });
  recipient = await createUser();
});

/** Each function causes one notification and returns the id of its subject. */
const triggerByType = {
  async follow() {
    await followUser(actor, recipient);
    return actor.id;
  },
  async list_share() {
    const { id } = await createList(actor);
    await followUser(recipient, actor);
    await actor.put(`/lists/${id}/shares/${recipient.id}`).expect(204);
    return id;
  },
  async like() {
    const { id } = await createLog(recipient);
    await actor.put(`/logs/${id}/like`).expect(200);
    return id;
  },
  async comment() {
    const { id } = await createList(recipient);
    await createComment(actor, `/lists/${id}`);
    return id;
  },
};

function getSentMessages() {
  return filter(server.pushSender.messages, { userId: recipient.id });
}

describe.each([
  ['follow', 'notifyOnFollow', 'user', 'Maya started following you'],
  ['list_share', 'notifyOnListShare', 'list', 'Maya sent you a list'],
  ['like', 'notifyOnLike', 'log', 'Maya liked your log'],
  ['comment', 'notifyOnComment', 'list', 'Maya commented on Favorites'],
])('the type %s', (type, setting, subjectType, title) => {
  test('is stored with its actor and subject', async () => {
    const subjectId = await triggerByType[type]();

    expect(await getItems(recipient, '/notifications')).toMatchObject([
      { type, title, subjectType, subjectId, actor: { id: actor.id } },
    ]);
  });

  test(`is not sent when ${setting} is false`, async () => {
    await recipient.patch('/me', { [setting]: false }).expect(200);

    await triggerByType[type]();

    expect(getSentMessages()).toEqual([]);
  });
});

test('does not notify again when a user follows again', async () => {
  await followUser(actor, recipient);
  await actor.delete(`/follow/${recipient.id}`).expect(204);

  await followUser(actor, recipient);

  expect(getSentMessages()).toHaveLength(1);
});

test('does not notify users of their own action', async () => {
  actor = recipient;

  await triggerByType.comment();

  expect(getSentMessages()).toEqual([]);
});

test('calls the PushSender after the commit', async () => {
  const send = vi
    .spyOn(server.pushSender, 'send')
    .mockImplementation(() =>
      getIds(actor, `/users/${recipient.id}/followers`),
    );

  await followUser(actor, recipient);

  expect(await send.mock.results[0].value).toEqual([actor.id]);
});

test.each([
  ['rejects', () => Promise.reject(new Error('simulated push failure'))],
  ['never settles', () => new Promise(noop)],
])('completes the request when the PushSender %s', async (name, send) => {
  disableLogging();
  vi.spyOn(server.pushSender, 'send').mockImplementation(send);

  await actor.put(`/follow/${recipient.id}`).expect(204);
});

test('stores a message that is sent without data', async () => {
  await server.pushSender.send(recipient.id, 'Title', 'Body');

  expect(await getItems(recipient, '/notifications')).toMatchObject([
    { type: 'message', title: 'Title', body: 'Body' },
  ]);
});

test('polls only the notifications after the cursor', async () => {
  await triggerByType.follow();
  const { nextCursor: cursor } = await getBody(recipient, '/notifications/new');

  await triggerByType.like();

  expect(
    await getBody(recipient, '/notifications/new', { cursor }),
  ).toMatchObject({ items: [{ type: 'like' }], unreadCount: 2 });
});

test('leaves a notification after newestId unread', async () => {
  await triggerByType.follow();
  await triggerByType.like();
  const [newestId] = await getIds(recipient, '/notifications');
  await triggerByType.comment();

  await recipient.post('/notifications/read', { newestId }).expect(204);

  expect(map(await getItems(recipient, '/notifications'), 'isRead')).toEqual([
    false,
    true,
    true,
  ]);
});

test('polls nothing after all notifications are read', async () => {
  await triggerByType.follow();

  await recipient.post('/notifications/read').expect(204);

  expect(await getBody(recipient, '/notifications/new')).toEqual({
    items: [],
    nextCursor: null,
    unreadCount: 0,
  });
});

test('passes a device token to the PushSender', async () => {
  const device = { token: 'phone', platform: 'android' };

  await actor.post('/devices', device).expect(204);

  expect(server.pushSender.registrations).toContainEqual({
    userId: actor.id,
    ...device,
  });
});

test('assigns a device token to the user who registered it last', async () => {
  const device = { token: 'installation', platform: 'ios' };
  await actor.post('/devices', device).expect(204);

  await recipient.post('/devices', device).expect(204);

  expect(await findTablesContaining(recipient.id)).toContain('device_tokens');
  expect(await findTablesContaining(actor.id)).not.toContain('device_tokens');
});
