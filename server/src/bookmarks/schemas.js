import { z } from 'zod';
import { catalogItemSchema } from '../catalog/schemas.js';
import { idSchema, timestampSchema } from '../http/schemas.js';
import { createFields } from '../sync/writeSchemas.js';
import { userSummarySchema } from '../users/schemas.js';

export const bookmarkCreateSchema = z
  .object({
    ...createFields,
    itemId: idSchema,
    fromUserId: idSchema
      .nullish()
      .describe(
        'The friend whose post showed the item. Ignored when that user is deleted or blocked.',
      ),
  })
  .meta({ id: 'BookmarkCreate' });

export const bookmarkSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    itemId: idSchema,
    item: catalogItemSchema,
    fromUserId: idSchema.nullable(),
    fromUser: z.union([userSummarySchema, z.null()]),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({
    id: 'Bookmark',
    description:
      'Read through /sync. A log of the item that is not older than `updatedAt` deletes it.',
  });
