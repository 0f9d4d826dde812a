import { findItem } from '../catalog/queries.js';
import { mapConstraintErrors } from '../db/errors.js';
import {
  createFieldProblem,
  createReferenceProblem,
  createWrongKindProblem,
} from '../http/problems.js';
import {
  recordConcertChange,
  removeConcertEntries,
} from '../lists/entries/concertChanges.js';
import {
  deleteConcertRow,
  deleteVenueRating,
  findConcert,
  upsertConcert,
  upsertVenueRating,
} from './queries.js';
import { concertRecreateSchema } from './schemas.js';

const RATING_FIELDS = ['experienceRating', 'venueRating'];

function findNullRatingField(concert) {
  return RATING_FIELDS.find(field => concert[field] === null);
}

function assertRatedOrImported(concert) {
  const field = findNullRatingField(concert);
  if (field && !concert.isImported) {
    const message = `${field} must be set unless the concert was imported, received null`;
    throw createFieldProblem('validation_failed', field, message);
  }
}

async function assertHeadlinerIsArtist(db, { headlinerItemId }) {
  if (!headlinerItemId) {
    return;
  }
  const item = await findItem(db, headlinerItemId);
  if (!item) {
    throw createReferenceProblem('headlinerItemId', headlinerItemId);
  }
  if (item.kind !== 'artist') {
    throw createWrongKindProblem('headlinerItemId', 'artist', item.kind);
  }
}

async function writeConcertRows(db, concert) {
  await mapConstraintErrors(upsertConcert(db, concert), {
    concerts_venue_id_fkey: () =>
      createReferenceProblem('venueId', concert.venueId),
    concerts_headliner_required: () =>
      createFieldProblem(
        'validation_failed',
        'headlinerText',
        'headlinerText or headlinerItemId is required unless type is festival and eventName is set',
      ),
  });
  if (concert.venueRating === null) {
    await deleteVenueRating(db, concert.id);
  } else {
    await upsertVenueRating(db, concert);
  }
}

async function storeConcert(db, values) {
  const concert = { isImported: false, ...values };
  assertRatedOrImported(concert);
  await assertHeadlinerIsArtist(db, concert);
  await writeConcertRows(db, concert);
  await recordConcertChange(db, concert.id, concert.userId);
  return findConcert(db, concert.id);
}

async function deleteConcertWithEntries(db, concertId, userId) {
  await removeConcertEntries(db, concertId, userId);
  await deleteConcertRow(db, concertId);
}

/** @type {import('../sync/rows.js').Repository} */
export const concertRepository = {
  entity: 'concerts',
  findRow: findConcert,
  storeRow: storeConcert,
  deleteRow: deleteConcertWithEntries,
  recreateSchema: concertRecreateSchema,
};
