import { z } from 'zod';
import { concertCreateSchema } from '../concerts/schemas.js';
import { SECONDS_PER_HOUR } from '../http/rateLimiter.js';
import { nameSchema } from '../http/schemas.js';
import { entryUpdateSchema } from '../lists/entries/schemas.js';
import { listCreateSchema } from '../lists/schemas.js';
import { logCreateSchema } from '../logs/schemas.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_CSV_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_ROW_COUNT = 30_000;
/** Bounds the parsing time, to which blank rows also add. */
export const MAX_ROW_NUMBER = 100_000;
export const MAX_COLUMN_COUNT = 100;
/** An account can hold several imports of the maximum size, so its JSON export has higher limits. */
export const MAX_BACKUP_BYTES = 100 * BYTES_PER_MEGABYTE;
export const MAX_BACKUP_OBJECT_COUNT = 1_000_000;

export const MAX_NAME_LENGTH = nameSchema.maxLength;
export const MAX_REVIEW_LENGTH = logCreateSchema.shape.review
  .unwrap()
  .unwrap().maxLength;
export const MAX_NOTES_LENGTH = concertCreateSchema.shape.notes
  .unwrap()
  .unwrap().maxLength;
export const MAX_PERFORMER_COUNT = z.toJSONSchema(
  concertCreateSchema.shape.performers,
).maxItems;
export const MAX_LIST_TITLE_LENGTH = listCreateSchema.shape.title.maxLength;
export const MAX_ENTRY_NOTE_LENGTH =
  entryUpdateSchema.shape.note.unwrap().maxLength;

export const PREVIEW_LIMIT = {
  name: 'import previews',
  points: 300,
  durationSeconds: SECONDS_PER_HOUR,
};

export const IMPORT_LIMIT = {
  name: 'imports',
  points: 30,
  durationSeconds: SECONDS_PER_HOUR,
};
