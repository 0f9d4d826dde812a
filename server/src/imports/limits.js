import { SECONDS_PER_HOUR } from '../http/rateLimiter.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_CSV_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_ROW_COUNT = 30_000;
/** Bounds the parsing time, to which blank rows also add. */
export const MAX_ROW_NUMBER = 100_000;
export const MAX_COLUMN_COUNT = 100;
/** An account can hold several imports of the maximum size, so its JSON export has higher limits. */
export const MAX_BACKUP_BYTES = 100 * BYTES_PER_MEGABYTE;
export const MAX_BACKUP_OBJECT_COUNT = 1_000_000;

/** The number of new items and venues that a preview names. */
export const MAX_CATALOG_ADDITION_COUNT = 500;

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
