import { z } from 'zod';
import { catalogItemCreateSchema } from '../catalog/schemas.js';
import { commentCreateSchema } from '../comments/schemas.js';
import { concertRecreateSchema } from '../concerts/schemas.js';
import {
  dateSchema,
  idSchema,
  nameSchema,
  timestampSchema,
  utcOffsetSchema,
  visibilitySchema,
} from '../http/schemas.js';
import { getLocalDate } from '../lib/dates.js';
import {
  entryUpdateSchema,
  MAX_ENTRY_COUNT,
} from '../lists/entries/schemas.js';
import { listCreateSchema } from '../lists/schemas.js';
import { logCreateSchema } from '../logs/schemas.js';
import { clampTimestamp } from '../sync/writes.js';
import { venueCreateSchema } from '../venues/schemas.js';

export const BACKUP_FORMAT = 'earmark';
/** Increment it for a change that an older server would misread. Every earlier version must stay readable. */
export const BACKUP_VERSION = 1;

const pastDateSchema = dateSchema.refine(
  date => date <= getLocalDate(utcOffsetSchema.maxValue),
  'must not be in the future',
);
const pastTimestampSchema = timestampSchema.transform(clampTimestamp);

const itemSchema = catalogItemCreateSchema
  .extend({
    id: idSchema,
    discogsId: nameSchema.nullish(),
    albumTitle: nameSchema.nullish(),
  })
  .transform(item => ({ ...item, key: item.id }));

const venueSchema = venueCreateSchema.omit({ id: true });

const metadataFields = {
  id: idSchema,
  visibility: visibilitySchema,
  createdAt: pastTimestampSchema,
  updatedAt: pastTimestampSchema,
};

function hasValidHeadliner({ headliner, headlinerText, type, eventName }) {
  return headliner
    ? headliner.kind === 'artist'
    : Boolean(headlinerText || (type === 'festival' && eventName));
}

function getEntryKind(entry) {
  return entry.item?.kind ?? (entry.venue ? 'venue' : 'concert');
}

const logSchema = logCreateSchema.pick({ rating: true, review: true }).extend({
  ...metadataFields,
  item: itemSchema,
  listenedOn: pastDateSchema.nullish(),
  onRepeat: z.boolean(),
});

const concertSchema = concertRecreateSchema
  .omit({ headlinerItemId: true, venueId: true, utcOffsetMinutes: true })
  .extend({
    ...metadataFields,
    headliner: itemSchema.nullish(),
    attendedOn: pastDateSchema,
    venue: venueSchema,
  })
  .required({ performers: true })
  .refine(
    hasValidHeadliner,
    'must have an artist as its headliner unless it is a named festival',
  );

const noteSchema = entryUpdateSchema.pick({ note: true });
const entrySchema = z.union([
  noteSchema.extend({ item: itemSchema }),
  noteSchema.extend({ venue: venueSchema }),
  noteSchema.extend({
    concert: z.object({
      id: idSchema,
      attendedOn: dateSchema,
      venue: venueSchema,
    }),
  }),
]);

const listSchema = listCreateSchema
  .extend({
    ...metadataFields,
    entries: z.array(entrySchema).max(MAX_ENTRY_COUNT),
  })
  .refine(
    list => list.entries.every(entry => getEntryKind(entry) === list.kind),
    'must have only entries of its kind',
  );

const commentSchema = commentCreateSchema
  .pick({ text: true })
  .extend({ postId: idSchema, createdAt: pastTimestampSchema });

const bookmarkSchema = z.object({
  item: itemSchema,
  fromUserId: idSchema.nullish(),
  createdAt: pastTimestampSchema,
});

/** The schema of one row of each array in the JSON export. */
export const BACKUP_ROW_SCHEMAS = {
  logs: logSchema,
  concerts: concertSchema,
  lists: listSchema,
  bookmarks: bookmarkSchema,
  comments: commentSchema,
};
