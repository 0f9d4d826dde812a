import { randomUUID } from 'node:crypto';
import { times, uniqBy } from 'lodash-es';
import { expect, test } from 'vitest';
import { createUser } from '../support/api.js';
import { createConcert, createVenue } from '../support/factories.js';

test('returns the venue with the client id for a repeated request', async () => {
  const user = await createUser();
  const fields = { id: randomUUID(), name: 'Brudenell Social Club' };
  await createVenue(user, fields);

  const venue = await createVenue(user, fields);

  expect(venue).toMatchObject(fields);
});

test('saves the concerts of two users at one venue that they spell differently', async () => {
  async function createConcertAt(name, city) {
    const user = await createUser();
    const venue = await createVenue(user, { id: randomUUID(), name, city });
    return createConcert(user, { venueId: venue.id });
  }
  const first = await createConcertAt('Élysée Montmartre', 'Paris');

  const second = await createConcertAt(' élysée montmartre', 'PARIS');

  expect(second.venue).toEqual(first.venue);
});

test('creates one venue when eight users race', async () => {
  const users = await Promise.all(times(8, () => createUser()));

  const venues = await Promise.all(
    users.map(user =>
      createVenue(user, { id: randomUUID(), name: 'Belgrave' }),
    ),
  );

  expect(uniqBy(venues, 'id')).toHaveLength(1);
});

test('creates a second venue for the same name in another city', async () => {
  const user = await createUser();
  const first = await createVenue(user, { name: 'Olympia', city: 'Paris' });

  const second = await createVenue(user, { name: 'Olympia', city: 'Dublin' });

  expect(second.id).not.toBe(first.id);
});

test('refuses the id of a different venue', async () => {
  const { id } = await createVenue(await createUser());
  const user = await createUser();

  const response = await user.post('/venues', { id, name: 'A', city: 'B' });

  expect(response.body.code).toBe('not_owner');
});

test.each([
  ['only spaces', '  ', 422],
  ['301 letters', 'a'.repeat(301), 422],
  ['300 ligatures that normalization expands', 'ﷺ'.repeat(300), 201],
  ['tsvector syntax', "a':1 \\", 201],
])('answers a name of %s', async (_, name, expectedStatus) => {
  const user = await createUser();

  const response = await user.post('/venues', { name, city: 'Leeds' });

  expect(response.status).toBe(expectedStatus);
});
