import { randomUUID } from 'node:crypto';
import { times } from 'lodash-es';
import sql from 'sql-template-tag';
import { beforeEach, expect, test } from 'vitest';
import { createUser, server } from '../support/api.js';
import {
  buildConcertBody,
  createConcert,
  createItem,
} from '../support/factories.js';

let user;

async function postConcert(fields) {
  return user.post('/concerts', await buildConcertBody(user, fields));
}

beforeEach(async () => {
  user = await createUser();
});

test('stores every field', async () => {
  const headliner = await createItem(user, { kind: 'artist' });
  const fields = {
    headlinerItemId: headliner.id,
    headlinerText: null,
    performers: ['Earth, Wind & Fire', '"Weird Al" Yankovic', 'NULL'],
    eventName: 'Green Man',
    type: 'festival',
    attendedOn: '1995-08-18',
    experienceRating: 9,
    venueRating: 6,
    notes: 'Rain all day.',
    visibility: 'followers',
  };

  const response = await postConcert(fields);

  expect(response.body).toMatchObject({
    ...fields,
    headliner,
    isImported: false,
  });
});

test('writes one concert and one venue rating when retries race', async () => {
  const body = await buildConcertBody(user, {
    id: randomUUID(),
    venueRating: 6,
  });

  await Promise.all(times(3, () => user.post('/concerts', body).expect(201)));

  const ratings = await server.db.getRows(
    sql`SELECT concert_id, venue_id, rating FROM venue_ratings WHERE user_id = ${user.id}`,
  );
  expect(ratings).toEqual([
    { concertId: body.id, venueId: body.venueId, rating: 6 },
  ]);
});

test.each([
  ['festival', 'Green Man', 201],
  ['festival', ' ', 422],
  ['concert', 'Green Man', 422],
  ['other', 'Green Man', 422],
])(
  'answers type %s with no headliner and the event name %j with %i',
  async (type, eventName, expectedStatus) => {
    const response = await postConcert({ type, eventName, headlinerText: '' });

    expect(response.status).toBe(expectedStatus);
  },
);

test.each([
  ['experienceRating', 'validation_failed', null],
  ['venueRating', 'validation_failed', undefined],
  ['venueRating', 'validation_failed', 11],
  ['performers', 'validation_failed', times(21, String)],
  ['notes', 'validation_failed', 'a'.repeat(2001)],
  ['attendedOn', 'future_date', '2999-01-01'],
  ['venueId', 'unknown_reference', randomUUID()],
  ['headlinerItemId', 'unknown_reference', randomUUID()],
])('refuses an invalid %s with %s', async (field, code, value) => {
  const response = await postConcert({ [field]: value });

  expect(response.body).toMatchObject({ code, errors: [{ field }] });
  expect((await user.get('/concerts')).body.items).toEqual([]);
});

test('refuses a headliner that is not an artist', async () => {
  const album = await createItem(user);

  const response = await postConcert({ headlinerItemId: album.id });

  expect(response.body.code).toBe('wrong_kind');
});

test("refuses the id of another user's concert", async () => {
  const { id } = await createConcert(await createUser());

  const response = await postConcert({ id });

  expect(response.body.code).toBe('not_owner');
});
