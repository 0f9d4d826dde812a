import { meanBy } from 'lodash-es';
import { forceIndexScans } from '../catalog/queries.js';
import { buildSearchQuery, tokenizeQuery } from '../catalog/search/tokens.js';
import { findConcertsAtVenue } from '../concerts/queries.js';
import { PAGE_SIZE } from '../http/pagination.js';
import { createNotFoundProblem, Problem } from '../http/problems.js';
import { findFriendsVenueRating } from '../ratings/queries.js';
import { recordCreation } from '../sync/writes.js';
import {
  findMatchingVenue,
  findVenue,
  findVenuesByText,
  insertMissingVenues,
} from './queries.js';

const MAX_RESULT_COUNT = 100;

/** Returns the venue with the name and city of `input`, which is created when none exists. */
export async function createVenue(db, user, input) {
  // The insert waits for a concurrent insert of the same venue, so the query finds the winner.
  const insertedCount = await insertMissingVenues(db, [
    { ...input, createdBy: user.id },
  ]);
  const venue = await findMatchingVenue(db, input);
  if (!venue) {
    const detail = `id must not identify another venue, received ${input.id}`;
    throw new Problem('not_owner', detail);
  }
  if (insertedCount > 0) {
    await recordCreation(db, {
      entity: 'venues',
      rowId: venue.id,
      userId: user.id,
    });
  }
  return venue;
}

/** Returns a page of Venues. `cursor` is an offset, and `db` must be a transaction. */
export async function searchVenues(db, { q, cursor }) {
  const tokens = tokenizeQuery(q);
  if (tokens.length === 0) {
    return { items: [], nextCursor: null };
  }
  const startIndex = Number(cursor);
  const endIndex = startIndex + PAGE_SIZE;
  await forceIndexScans(db);
  const venues = await findVenuesByText(db, {
    text: q,
    searchQuery: buildSearchQuery(tokens),
    limit: Math.min(endIndex + 1, MAX_RESULT_COUNT),
  });
  return {
    items: venues.slice(startIndex, endIndex),
    nextCursor: venues.length > endIndex ? String(endIndex) : null,
  };
}

export async function getVenueDetail(db, viewer, venueId) {
  const venue = await findVenue(db, venueId);
  if (!venue) {
    throw createNotFoundProblem('venue', venueId);
  }
  const concerts = await findConcertsAtVenue(db, venueId, viewer.id);
  const rated = concerts.filter(concert => concert.venueRating !== null);
  const averageRating = rated.length > 0 ? meanBy(rated, 'venueRating') : null;
  const friendsRating = await findFriendsVenueRating(db, venueId, viewer.id);
  return { ...venue, ...friendsRating, averageRating, concerts };
}
