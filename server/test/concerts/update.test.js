import sql from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import { createUser, server } from '../support/api.js';
import {
  createConcert,
  createImportedConcert,
  createVenue,
  getTimestamp,
} from '../support/factories.js';

let user;
let concert;

function putConcert(fields) {
  return user.put(`/concerts/${concert.id}`, fields);
}

function deleteConcert() {
  return user.delete(`/concerts/${concert.id}`).expect(204);
}

function findVenueRatings() {
  return server.db.getRows(
    sql`SELECT venue_id, rating FROM venue_ratings WHERE concert_id = ${concert.id}`,
  );
}

beforeEach(async () => {
  user = await createUser();
  concert = await createConcert(user, {
    performers: ['Tucker Zimmerman'],
    updatedAt: getTimestamp('09:00'),
  });
});

test('keeps the fields that an update omits', async () => {
  const fields = { notes: 'Loud', updatedAt: getTimestamp('10:00') };

  const response = await putConcert(fields);

  expect(response.body).toEqual({ ...concert, ...fields });
});

test('moves the venue rating to the new venue', async () => {
  const { id: venueId } = await createVenue(user);

  await putConcert({ venueId, venueRating: 3 });

  expect(await findVenueRatings()).toEqual([{ venueId, rating: 3 }]);
});

test('keeps the venue rating of the later write', async () => {
  await putConcert({ venueRating: 9, updatedAt: getTimestamp('10:05') });

  const response = await putConcert({
    venueRating: 2,
    updatedAt: getTimestamp('10:00'),
  });

  expect(response.body.venueRating).toBe(9);
});

test.each([
  ['experienceRating', null],
  ['venueRating', null],
  ['headlinerText', null],
  ['attendedOn', '2999-01-01'],
])('refuses to set %s to %j', async (field, value) => {
  const response = await putConcert({ [field]: value });

  expect(response.body).toMatchObject({ status: 422, errors: [{ field }] });
});

test('deletes the venue rating with the concert', async () => {
  await deleteConcert();

  expect(await findVenueRatings()).toEqual([]);
});

test('recreates the venue rating for an update after the deletion', async () => {
  await deleteConcert();

  const response = await putConcert({ ...concert, updatedAt: undefined });

  expect(response.body).toMatchObject({
    venueRating: concert.venueRating,
    isImported: false,
  });
});

describe('an imported concert', () => {
  beforeEach(async () => {
    concert = await createImportedConcert(user);
  });

  test('can be edited without ratings', async () => {
    const fields = { notes: 'Loud', experienceRating: null, venueRating: null };

    const response = await putConcert(fields);

    expect(response.body).toMatchObject(fields);
  });

  test('can gain one rating without the other', async () => {
    const response = await putConcert({ venueRating: 5 });

    expect(response.body).toMatchObject({
      experienceRating: null,
      venueRating: 5,
    });
  });

  test('is recreated as imported', async () => {
    await deleteConcert();

    const response = await putConcert({ ...concert, updatedAt: undefined });

    expect(response.body.isImported).toBe(true);
  });
});
