import { v4 as generateUuid } from 'uuid';
import { zConcert, zVenue } from '../../src/api/generated/schemas';
import { createConcert, selectConcert } from '../../src/store/concerts';
import { buildItem, FIXTURE_TIMESTAMP } from './fixtures';

export function buildArtist(title = 'Big Thief') {
  return buildItem({ kind: 'artist', title, artistName: null, year: null });
}

export function buildVenue(fields) {
  return zVenue.parse({
    id: generateUuid(),
    name: 'Paradiso',
    city: 'Amsterdam',
    createdAt: FIXTURE_TIMESTAMP,
    ...fields,
  });
}

/** Returns the values that the concert form submits. */
export function buildConcertValues(fields) {
  return {
    type: 'concert',
    headliner: null,
    headlinerText: fields?.headliner ? null : 'Big Thief',
    performers: [],
    eventName: null,
    attendedOn: '2026-06-14',
    venue: buildVenue(),
    experienceRating: 9,
    venueRating: 6,
    notes: null,
    visibility: 'public',
    ...fields,
  };
}

export function buildConcert(fields) {
  const values = buildConcertValues(fields);
  return zConcert.parse({
    id: generateUuid(),
    userId: generateUuid(),
    headlinerItemId: values.headliner?.id ?? null,
    venueId: values.venue.id,
    isImported: false,
    createdAt: FIXTURE_TIMESTAMP,
    updatedAt: FIXTURE_TIMESTAMP,
    ...values,
  });
}

/** Saves a new concert on `device`, as the Concert Editor does, and returns its row. */
export async function saveConcert(device, fields) {
  const id = generateUuid();
  await device.dispatch(
    createConcert({ id, values: buildConcertValues(fields) }),
  );
  return device.select(selectConcert, id);
}
