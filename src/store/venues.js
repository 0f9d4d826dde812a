import { createSelector } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import { v4 as generateUuid } from 'uuid';
import { isSameText } from '../lib/text';
import { createTimestamp, enqueueMutation } from '../sync/enqueueMutation';
import { createRowsSelector } from '../sync/selectors';
import { selectConcerts } from './concerts';
import { selectLists } from './lists';

const selectCreatedVenues = createRowsSelector('venues');

/** Returns the venues that are available offline, most recently visited first. */
export const selectLocalVenues = createSelector(
  [selectConcerts, selectCreatedVenues, selectLists],
  (concerts, createdVenues, lists) =>
    uniqBy(
      [
        ...concerts.map(concert => concert.venue),
        ...createdVenues,
        ...lists.flatMap(list =>
          list.entries.flatMap(entry => entry.venue ?? []),
        ),
      ],
      'id',
    ),
);

export function selectLocalVenue(state, venueId) {
  return selectLocalVenues(state).find(venue => venue.id === venueId);
}

/** Resolves with a new venue, or with the venue on the phone that has this `name` and `city`. */
export function createVenue({ name, city }) {
  return async (dispatch, getState) => {
    const existingVenue = selectLocalVenues(getState()).find(
      venue => isSameText(venue.name, name) && isSameText(venue.city, city),
    );
    if (existingVenue) {
      return existingVenue;
    }
    const createdAt = dispatch(createTimestamp());
    const row = { id: generateUuid(), name, city, createdAt };
    await dispatch(
      enqueueMutation({
        type: 'venues/create',
        rowId: row.id,
        row,
        values: { name, city },
        updatedAt: createdAt,
      }),
    );
    return row;
  };
}
