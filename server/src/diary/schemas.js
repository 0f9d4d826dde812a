import { z } from 'zod';
import { itemKindSchema } from '../catalog/schemas.js';
import { concertSchema } from '../concerts/schemas.js';
import {
  createCursorSchema,
  LATEST_CURSOR,
  timeCursorFields,
} from '../http/pagination.js';
import { createPageSchema, dateSchema, idSchema } from '../http/schemas.js';
import { logSchema } from '../logs/schemas.js';

/** The sort key of a log without a date. It is earlier than every valid date. */
export const UNDATED_SORT_DATE = '0001-01-01';
export const LATEST_DIARY_CURSOR = { date: 'infinity', ...LATEST_CURSOR };

const entryTypeSchema = z.enum(['log', 'concert']);

export const diaryQuerySchema = z.object({
  kind: z
    .enum([...itemKindSchema.options, ...entryTypeSchema.options])
    .optional()
    .describe('`log` selects albums, songs and artists.'),
  cursor: createCursorSchema(
    { date: dateSchema.or(z.literal(UNDATED_SORT_DATE)), ...timeCursorFields },
    LATEST_DIARY_CURSOR,
  ),
});

const diaryEntrySchema = z
  .object({
    id: idSchema,
    type: entryTypeSchema,
    date: dateSchema.nullable(),
    log: z.union([logSchema, z.null()]),
    concert: z.union([concertSchema, z.null()]),
  })
  .meta({
    id: 'DiaryEntry',
    description: 'The field that `type` names is set, and the other is null.',
  });

export const diaryPageSchema = createPageSchema(diaryEntrySchema).meta({
  id: 'DiaryPage',
});
