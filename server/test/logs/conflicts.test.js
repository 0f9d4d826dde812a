import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createUser } from '../support/api.js';
import { createLog, getTimestamp } from '../support/factories.js';

let user;
let log;

function updateLogAt(time, fields, client = user) {
  const { itemId, listenedOn } = log;
  return client.put(`/logs/${log.id}`, {
    itemId,
    listenedOn,
    updatedAt: getTimestamp(time),
    ...fields,
  });
}

function deleteLogAt(time, client = user) {
  return client.delete(`/logs/${log.id}`, { updatedAt: getTimestamp(time) });
}

beforeEach(async () => {
  user = await createUser();
  log = await createLog(user, { updatedAt: getTimestamp('09:00') });
});

describe('two updates', () => {
  test('keeps the later write when it arrives first', async () => {
    await updateLogAt('10:05', { rating: 9 });

    const response = await updateLogAt('10:00', { rating: 3 });

    expect(response.body.rating).toBe(9);
  });

  test('clamps a future timestamp to the server time', async () => {
    const response = await updateLogAt('10:00', {
      updatedAt: '2999-01-01T00:00:00Z',
    });

    expect(Date.parse(response.body.updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  const restrictVisibility = () =>
    updateLogAt('10:00', { visibility: 'private', review: 'Teh best' });
  const correctReview = () => updateLogAt('10:05', { review: 'The best' });

  test.each([
    ['first', restrictVisibility, correctReview],
    ['second', correctReview, restrictVisibility],
  ])(
    'combines a later correction with a stricter visibility that arrives %s',
    async (_, sendFirst, sendSecond) => {
      await sendFirst();

      const response = await sendSecond();

      expect(response.body).toMatchObject({
        visibility: 'private',
        review: 'The best',
      });
    },
  );

  test('ignores an older change to a less restricted visibility', async () => {
    await updateLogAt('10:05', { visibility: 'private' });

    const response = await updateLogAt('10:00', { visibility: 'public' });

    expect(response.body.visibility).toBe('private');
  });
});

describe('an update and a deletion', () => {
  test('refuses an update that is older than the deletion', async () => {
    await deleteLogAt('10:05');

    const response = await updateLogAt('10:00', { rating: 3 });

    expect(response.body.code).toBe('row_deleted');
  });

  test('ignores a deletion that is older than the update', async () => {
    await updateLogAt('10:05', { rating: 3 });

    await deleteLogAt('10:00').expect(204);

    await user.get(`/logs/${log.id}`).expect(200);
  });

  test('recreates the log as private for a later update', async () => {
    await deleteLogAt('10:00');

    const response = await updateLogAt('10:05', { rating: 3 });

    expect(response.body).toMatchObject({ rating: 3, visibility: 'private' });
  });
});

test('keeps the fields that an update omits', async () => {
  await updateLogAt('10:00', { review: 'Kept' });

  const response = await user.put(`/logs/${log.id}`, { rating: 6 });

  expect(response.body).toMatchObject({ rating: 6, review: 'Kept' });
});

test('accepts the deletion of a missing log', async () => {
  await user.delete(`/logs/${randomUUID()}`).expect(204);
});

test('refuses an update of a log that never existed', async () => {
  const response = await user.put(`/logs/${randomUUID()}`, log);

  expect(response.body.code).toBe('not_found');
});

test('refuses to remove the date of a log that was not imported', async () => {
  const response = await updateLogAt('10:00', { listenedOn: null });

  expect(response.body.errors).toMatchObject([{ field: 'listenedOn' }]);
});

test.each([
  ['an update', client => updateLogAt('10:00', { rating: 1 }, client)],
  ['a deletion', client => deleteLogAt('10:00', client)],
])('refuses %s by another user', async (_, sendWrite) => {
  const response = await sendWrite(await createUser());

  expect(response.body.code).toBe('not_owner');
  expect((await user.get('/logs')).body.items).toEqual([log]);
});
