import { z } from 'zod';

const MIN_DATE = '1900-01-01';
export const MAX_NAME_LENGTH = 300;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

function isStorableText(text) {
  return !text.includes('\0') && text.isWellFormed();
}

function isSupportedDate(isoString) {
  return isoString >= MIN_DATE;
}

/** Returns a schema for trimmed user text of at most `maxLength` code points. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorableText, 'must not contain NUL or a lone surrogate');
}

export function createPageSchema(itemSchema) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);

export const dateSchema = z.iso
  .date()
  .refine(isSupportedDate, `must not be before ${MIN_DATE}`);

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(isSupportedDate, `must not be before ${MIN_DATE}`);

export const utcOffsetSchema = z
  .int()
  .min(-MAX_UTC_OFFSET_MINUTES)
  .max(MAX_UTC_OFFSET_MINUTES)
  .meta({ description: 'Minutes east of UTC when the write was made.' });

export const ratingSchema = z
  .int('must be an integer from 1 to 10')
  .min(1)
  .max(10);

export const visibilitySchema = z
  .enum(['public', 'followers', 'private'])
  .meta({ id: 'Visibility' });
