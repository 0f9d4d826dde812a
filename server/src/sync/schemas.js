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
    .regex(/^\d{1,9}(\.[0-9a-f-]{36})?$/)
    .default('0')
    .describe(
      'A cursor that is ahead of the database, as after a restore from a backup, is refused with `unknown_cursor`.',
    ),
});

export const syncPageSchema = z
  .object({
    items: z.array(changeSchema),
    nextCursor: z.string(),
    hasMore: z.boolean(),
    serverTime: timestampSchema,
  })
  .meta({ id: 'SyncPage' });
