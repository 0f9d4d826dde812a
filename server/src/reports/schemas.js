import { z } from 'zod';
import { postTypeSchema } from '../activities/schemas.js';
import { createTextSchema, idSchema } from '../http/schemas.js';

const MAX_DETAILS_LENGTH = 500;

export const reportCreateSchema = z
  .object({
    targetType: z
      .enum([...postTypeSchema.options, 'comment', 'user', 'venue', 'item'])
      .meta({
        id: 'ReportTargetType',
        description: 'An `item` must have the source `manual`.',
      }),
    targetId: idSchema,
    reason: z
      .enum([
        'spam',
        'harassment',
        'hate',
        'sexual',
        'violence',
        'impersonation',
        'incorrect',
        'other',
      ])
      .meta({ id: 'ReportReason' }),
    details: createTextSchema(MAX_DETAILS_LENGTH).nullish(),
  })
  .meta({ id: 'ReportCreate' });
