import { z } from 'zod';
import { catalogItemSchema } from '../../catalog/schemas.js';
import { concertSchema } from '../../concerts/schemas.js';
import {
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { createFields, updateFields } from '../../sync/writeSchemas.js';
import { venueSchema } from '../../venues/schemas.js';

export const MAX_ENTRY_COUNT = 500;
export const MAX_NOTE_LENGTH = 280;

const noteSchema = createTextSchema(MAX_NOTE_LENGTH).nullable();
const positionSchema = z.int().min(1);

export const entryParamsSchema = z.object({ id: idSchema, entryId: idSchema });

export const entryCreateSchema = z
  .object({
    ...createFields,
    refId: idSchema,
    note: noteSchema.optional(),
    position: positionSchema.optional().meta({
      description: 'Defaults to, and is clamped to, the end of the list.',
    }),
  })
  .meta({
    id: 'ListEntryCreate',
    description:
      'The id of a deleted entry is refused. To restore one, send a new `id` with its `note` and `position`.',
  });

export const entryUpdateSchema = z
  .object({ ...updateFields, note: noteSchema })
  .meta({ id: 'ListEntryUpdate' });

export const entrySchema = z
  .object({
    id: idSchema,
    listId: idSchema,
    refId: idSchema.nullable().meta({
      description:
        'Null, as are `note` and `concert`, for a concert that the viewer may not see.',
    }),
    position: positionSchema,
    note: z.string().nullable(),
    updatedAt: timestampSchema,
    item: z.union([catalogItemSchema, z.null()]),
    venue: z.union([venueSchema, z.null()]),
    concert: z.union([concertSchema, z.null()]),
  })
  .meta({ id: 'ListEntry' });
