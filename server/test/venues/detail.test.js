import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createUser } from '../support/api.js';
import {
  createConcert,
  createImportedConcert,
  createVenue,
} from '../support/factories.js';

let user;
let venueId;

beforeEach(async () => {
  user = await createUser();
  venueId = (await createVenue(user)).id;
});

test('shows an average of 6 after a festival with experience 9 and venue 6', async () => {
  const festival = await createConcert(user, {
    venueId,
    type: 'festival',
    experienceRating: 9,
    venueRating: 6,
  });

  const { body } = await user.get(`/venues/${venueId}`);

  expect(body).toMatchObject({ averageRating: 6, concerts: [festival] });
});

test('averages only the concerts that have a venue rating', async () => {
  await createConcert(user, { venueId, venueRating: 6 });
  await createConcert(user, { venueId, venueRating: 9 });
  await createImportedConcert(user, { venueId });

  const { body } = await user.get(`/venues/${venueId}`);

  expect(body.averageRating).toBe(7.5);
});

test('orders the concerts by date, latest first', async () => {
  const later = await createConcert(user, {
    venueId,
    attendedOn: '2020-01-01',
  });
  const earlier = await createConcert(user, {
    venueId,
    attendedOn: '1995-01-01',
  });

  const { body } = await user.get(`/venues/${venueId}`);

  expect(body.concerts).toEqual([later, earlier]);
});

test("excludes another user's concerts", async () => {
  await createConcert(await createUser(), { venueId });

  const { body } = await user.get(`/venues/${venueId}`);

  expect(body).toMatchObject({ averageRating: null, concerts: [] });
});

test('does not reveal who added the venue', async () => {
  const viewer = await createUser();

  const response = await viewer.get(`/venues/${venueId}`).expect(200);

  expect(response.text).not.toContain(user.id);
});

test('answers an unknown id with 404', async () => {
  await user.get(`/venues/${randomUUID()}`).expect(404);
});
