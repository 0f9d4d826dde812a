import { z } from 'zod';
import {
  zConcertCreate,
  zConcertUpdate,
  zVenueCreate,
} from '../../api/generated/schemas';
import { getMaxLength } from '../../api/limits';
import { hasHeadlinerOrFestivalName } from '../../lib/concerts';
import { FUTURE_DATE_MESSAGE, isFutureDate } from '../../lib/dates';
import { formatNumber } from '../../lib/format';

const { attendedOn, eventName, notes, performers } = zConcertCreate.shape;

const MAX_NAME_LENGTH = getMaxLength(eventName);
export const MAX_NOTES_LENGTH = getMaxLength(notes);
export const MAX_PERFORMER_COUNT = z.toJSONSchema(performers).maxItems;

export const FIELD_MESSAGES = {
  eventName: `Shorten this to ${MAX_NAME_LENGTH} characters`,
  venue: 'Choose the venue',
  performers: `Keep up to ${MAX_PERFORMER_COUNT} names, each of up to ${MAX_NAME_LENGTH} characters`,
  experienceRating: 'Rate the show from 1 to 10',
  venueRating: 'Rate the venue from 1 to 10',
  notes: `Shorten this to ${formatNumber(MAX_NOTES_LENGTH)} characters`,
};

function buildFormSchema(requestSchema) {
  return requestSchema
    .omit({ venueId: true })
    .extend({
      headliner: z.object({ title: z.string() }).nullable(),
      venue: zVenueCreate,
      lineupDraft: z
        .string()
        .refine(
          text => text.trim() === '',
          'Open “Paste a lineup” to add or clear the names there',
        ),
      attendedOn: attendedOn.refine(
        date => !isFutureDate(date),
        FUTURE_DATE_MESSAGE,
      ),
    })
    .refine(hasHeadlinerOrFestivalName, {
      path: ['headliner'],
      error: ({ input }) =>
        input.type === 'festival'
          ? 'Add a headliner or name the festival'
          : 'Add the headliner',
      // By default zod skips this check while another field is invalid.
      when: () => true,
    });
}

export const ratedConcertSchema = buildFormSchema(zConcertCreate);

/** The ratings of an imported concert may be null. */
export const importedConcertSchema = buildFormSchema(zConcertUpdate);
