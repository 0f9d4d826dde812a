import { createSelector } from '@reduxjs/toolkit';
import { hasPerformer } from '../lib/concerts';
import { getUtcOffsetMinutes } from '../lib/dates';
import {
  createTimestamp,
  enqueueDeletion,
  enqueueMutation,
} from '../sync/enqueueMutation';
import { createRowsSelector } from '../sync/selectors';
import { buildPostUpdate } from './buildPostUpdate';

/** Returns the user's concerts, from the most recent to the oldest. */
export const selectConcerts = createRowsSelector('concerts');

export const selectConcert = createSelector(
  [selectConcerts, (state, concertId) => concertId],
  (concerts, concertId) => concerts.find(concert => concert.id === concertId),
);

export const selectVenueConcerts = createSelector(
  [selectConcerts, (state, venueId) => venueId],
  (concerts, venueId) =>
    concerts.filter(concert => concert.venueId === venueId),
);

/** Returns the concerts at which the catalog item `artist` played, as headliner or not. */
export const selectArtistConcerts = createSelector(
  [
    selectConcerts,
    (state, artist) => artist.id,
    (state, artist) => artist.title,
  ],
  (concerts, id, title) =>
    concerts.filter(concert => hasPerformer(concert, { id, title })),
);

function enqueueConcertWrite(type, { row, values }) {
  const { headliner, venue, ...fields } = values;
  const references = {
    headlinerItemId: headliner?.id ?? null,
    venueId: venue.id,
  };
  return enqueueMutation({
    type,
    row: { ...row, ...references },
    rowId: row.id,
    updatedAt: row.updatedAt,
    dependencyIds: Object.values(references).filter(Boolean),
    values: {
      ...fields,
      ...references,
      utcOffsetMinutes: getUtcOffsetMinutes(),
    },
  });
}

/** `values` are the editable fields of a Concert, with the rows `headliner` and `venue` instead of their ids. */
export function createConcert({ id, values }) {
  return (dispatch, getState, { userId }) => {
    const updatedAt = dispatch(createTimestamp());
    const row = {
      ...values,
      id,
      userId,
      isImported: false,
      createdAt: updatedAt,
      updatedAt,
    };
    return dispatch(enqueueConcertWrite('concerts/create', { row, values }));
  };
}

export function updateConcert(concert, values) {
  return dispatch => {
    const update = dispatch(buildPostUpdate(concert, values));
    return dispatch(enqueueConcertWrite('concerts/update', update));
  };
}

export function deleteConcert(concert) {
  return enqueueDeletion('concerts/delete', concert);
}
