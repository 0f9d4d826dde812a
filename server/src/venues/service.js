import { meanBy } from 'lodash-es';
import { buildSearchQuery, tokenizeQuery } from '../catalog/search/tokens.js';
import { findConcertsAtVenue } from '../concerts/queries.js';
import { forceIndexScans } from '../db/forceIndexScans.js';
import { buildSinglePage, loadOffsetPage } from '../http/pagination.js';
import { createNotFoundProblem, Problem } from '../http/problems.js';
import { findFriendsVenueRating } from '../ratings/queries.js';
import { recordCreation } from '../sync/writes.js';
import {
  findMatchingVenue,
  findVenue,
  findVenuesByText,
  insertMissingVenues,
} from './queries.js';

/** Returns the venue with the name and city of `input`, which is created when none exists. */
export async function createVenue(db, user, input) {
  // The insert waits for a concurrent insert of the same venue, so the query finds the committed row.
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
    return buildSinglePage([]);
  }
  await forceIndexScans(db);
  const searchQuery = buildSearchQuery(tokens);
  return loadOffsetPage(cursor, limit =>
    findVenuesByText(db, { text: q, searchQuery, limit }),
  );
}

export async function getVenueDetail(db, viewer, venueId) {
  const venue = await findVenue(db, venueId);
  if (!venue) {
    throw createNotFoundProblem('venue', venueId);
  }
  const concerts = await findConcertsAtVenue(db, venueId, viewer.id);
  const ratedConcerts = concerts.filter(
    concert => concert.venueRating !== null,
  );
  const averageRating =
    ratedConcerts.length > 0 ? meanBy(ratedConcerts, 'venueRating') : null;
  const friendsRating = await findFriendsVenueRating(db, venueId, viewer.id);
  return { ...venue, ...friendsRating, averageRating, concerts };
}
