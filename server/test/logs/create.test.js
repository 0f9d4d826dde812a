import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createUser } from '../support/api.js';
import { buildLogBody, createLog } from '../support/factories.js';

async function postLog(fields) {
  const user = await createUser();
  return user.post('/logs', await buildLogBody(user, fields));
}

test('stores every field', async () => {
  const fields = {
    listenedOn: '2026-06-14',
    rating: 8,
    review: 'Nothing missing.',
    onRepeat: true,
    visibility: 'followers',
  };

  const response = await postLog(fields);

  expect(response.body).toMatchObject(fields);
});

test("defaults visibility to the user's setting", async () => {
  const user = await createUser({ defaultVisibility: 'private' });

  const log = await createLog(user);

  expect(log.visibility).toBe('private');
});

describe('validation', () => {
  test.each([0, 11, 7.5, '8'])('refuses the rating %j', async rating => {
    const response = await postLog({ rating });

    expect(response.body).toMatchObject({
      status: 422,
      detail: `rating must be an integer from 1 to 10, received ${JSON.stringify(rating)}`,
    });
  });

  test.each([
    ['2,000 emoji', '🎸'.repeat(2000), 201],
    ['2,001 letters', 'a'.repeat(2001), 422],
    ['a NUL character', 'a\0b', 422],
    ['a lone surrogate', 'a\ud83c', 422],
  ])('answers a review of %s', async (_, review, expectedStatus) => {
    const response = await postLog({ review });

    expect(response.status).toBe(expectedStatus);
  });

  test.each(['2023-02-30', '0000-01-01', '14/06/2024', null])(
    'refuses the date %j',
    async listenedOn => {
      const response = await postLog({ listenedOn });

      expect(response.body.errors[0].field).toBe('listenedOn');
    },
  );

  test('refuses an unknown itemId', async () => {
    const response = await postLog({ itemId: randomUUID() });

    expect(response.body.code).toBe('unknown_reference');
  });
});

describe('in Auckland at 09:00 on 13 March', () => {
  afterEach(() => vi.useRealTimers());

  function postLogFromAuckland(listenedOn) {
    vi.setSystemTime('2026-03-13T09:00:00+13:00');
    return postLog({ listenedOn, utcOffsetMinutes: 13 * 60 });
  }

  test('accepts 13 March', async () => {
    const response = await postLogFromAuckland('2026-03-13');

    expect(response.body.listenedOn).toBe('2026-03-13');
  });

  test('refuses 14 March', async () => {
    const response = await postLogFromAuckland('2026-03-14');

    expect(response.body.code).toBe('future_date');
  });
});

describe('a repeated request', () => {
  test('creates one log when two retries race', async () => {
    const user = await createUser();
    const body = await buildLogBody(user, { id: randomUUID() });
    const original = await user.post('/logs', body);

    const retries = await Promise.all([
      user.post('/logs', body),
      user.post('/logs', body),
    ]);

    expect(retries.map(retry => retry.body)).toEqual([
      original.body,
      original.body,
    ]);
    expect((await user.get('/logs')).body.items).toHaveLength(1);
  });

  test('does not undo a later edit', async () => {
    const user = await createUser();
    const body = await buildLogBody(user, { id: randomUUID(), rating: 7 });
    await user.post('/logs', body);
    await user.put(`/logs/${body.id}`, { ...body, rating: 9 });

    const response = await user.post('/logs', body);

    expect(response.body.rating).toBe(9);
  });

  test('does not undo a deletion', async () => {
    const user = await createUser();
    const body = await buildLogBody(user, { id: randomUUID() });
    await user.post('/logs', body);
    await user.delete(`/logs/${body.id}`);

    const response = await user.post('/logs', body);

    expect(response.body.code).toBe('row_deleted');
  });
});

test("refuses the id of another user's log", async () => {
  const log = await createLog(await createUser());

  const response = await postLog({ id: log.id });

  expect(response.body.code).toBe('not_owner');
});
