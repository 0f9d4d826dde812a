import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/schemas.js';
import { syncEntities } from './entities.js';

const changeSchema = z
  .discriminatedUnion(
    'entity',
    Object.entries(syncEntities).map(([entity, { schema }]) =>
      z.object({
        entity: z.literal(entity),
        id: idSchema,
        row: z.union([schema, z.null()]),
      }),
    ),
  )
  .meta({ id: 'Change', description: '`row` is null for a deleted row.' });

export const syncQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .default('0'),
});

export const syncPageSchema = z
  .object({
    items: z.array(changeSchema),
    nextCursor: z.string(),
    hasMore: z.boolean(),
    serverTime: timestampSchema,
  })
  .meta({ id: 'SyncPage' });
