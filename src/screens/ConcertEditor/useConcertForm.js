import omit from 'lodash/omit';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import { useForm } from '../../hooks/useForm';
import { getHeadlinerName } from '../../lib/concerts';
import { getToday } from '../../lib/dates';
import { trimToNull } from '../../lib/text';
import { showSaveToast } from '../../overlays/toast';
import { useAccount } from '../../session/SessionContext';
import { createConcert, updateConcert } from '../../store/concerts';
import { createVenue } from '../../store/venues';
import {
  FIELD_MESSAGES,
  importedConcertSchema,
  ratedConcertSchema,
} from './concertFormSchema';

/**
 * In the form, `headliner` is `{ name, item }` or null, and its `item` is null for free text.
 * A new `venue` has no id, because it is public and is created only with the concert.
 */
function getFormValues(concert) {
  const name = getHeadlinerName(concert);
  return {
    type: concert.type,
    headliner: name ? { name, item: concert.headliner } : null,
    eventName: concert.eventName ?? '',
    venue: concert.venue ?? null,
    attendedOn: concert.attendedOn,
    performers: concert.performers,
    lineupDraft: '',
    experienceRating: concert.experienceRating,
    venueRating: concert.venueRating,
    notes: concert.notes ?? '',
    visibility: concert.visibility,
  };
}

function getPayload({ headliner, eventName, notes, ...values }) {
  const { name = null, item = null } = headliner ?? {};
  return {
    ...values,
    headliner: item,
    headlinerText: item ? null : name,
    eventName: trimToNull(eventName),
    notes: trimToNull(notes),
  };
}

/** Edits `concert`, or creates one with `headliner` and `venue` preset. `onSaved` receives its id and values. */
export function useConcertForm({ concert, headliner, venue, onSaved }) {
  const dispatch = useDispatch();
  const { defaultVisibility } = useAccount();
  const [initialConcert] = useState(
    () =>
      concert ?? {
        id: generateUuid(),
        type: 'concert',
        headliner,
        venue,
        attendedOn: getToday(),
        performers: [],
        experienceRating: null,
        venueRating: null,
        visibility: defaultVisibility,
      },
  );
  const { id, isImported } = initialConcert;

  return useForm({
    initialValues: getFormValues(initialConcert),
    schema: isImported ? importedConcertSchema : ratedConcertSchema,
    messages: FIELD_MESSAGES,
    immediateErrorFields: ['attendedOn'],
    getPayload,
    async onSubmit(payload) {
      const values = {
        ...omit(payload, 'lineupDraft'),
        venue: payload.venue.id
          ? payload.venue
          : await dispatch(createVenue(payload.venue)),
      };
      await dispatch(
        concert
          ? updateConcert(concert, values)
          : createConcert({ id, values }),
      );
      showSaveToast('Show saved', id);
      await onSaved({ id, ...values });
    },
  });
}
