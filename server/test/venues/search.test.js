import { times } from 'lodash-es';
import { beforeAll, expect, test } from 'vitest';
import { importVenueFile } from '../../src/venues/importVenueFile.js';
import { createUser, server } from '../support/api.js';
import { createVenue } from '../support/factories.js';

let user;

async function searchVenues(q, cursor) {
  return (await user.get('/venues', { q, cursor }).expect(200)).body;
}

beforeAll(async () => {
  user = await createUser();
  await importVenueFile(server.db);
});

test.each([
  ['elysee', 'Élysée Montmartre'],
  ['ÉLY', 'Élysée Montmartre'],
  ['montm', 'Élysée Montmartre'],
  ['paris bata', 'Bataclan'],
  ['Bataclan, Paris', 'Bataclan'],
  ['olympia paris', "L'Olympia"],
  ['930', '9:30 Club'],
])('finds a venue for %j', async (q, expectedName) => {
  const { items } = await searchVenues(q);

  expect(items[0].name).toBe(expectedName);
});

test('ranks a name that starts with the query above a matching city', async () => {
  const cityMatch = await createVenue(user, { name: 'Arena', city: 'Zwolle' });
  const nameMatch = await createVenue(user, { name: 'Zwolle Hall' });

  const { items } = await searchVenues('zwol');

  expect(items).toEqual([nameMatch, cityMatch]);
});

test.each(['', '%', '\\', 'qqqq'])('finds nothing for %j', async q => {
  expect(await searchVenues(q)).toEqual({ items: [], nextCursor: null });
});

test('pages through the venues of a city', async () => {
  const venues = await Promise.all(
    times(25, () => createVenue(user, { city: 'Tromsø' })),
  );

  const firstPage = await searchVenues('tromso');
  const lastPage = await searchVenues('tromso', firstPage.nextCursor);

  expect(new Set([...firstPage.items, ...lastPage.items])).toEqual(
    new Set(venues),
  );
  expect(lastPage.nextCursor).toBeNull();
});
