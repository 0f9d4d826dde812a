import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { userSummarySchema } from '../../users/schemas.js';
import { listSummarySchema } from '../schemas.js';

const MAX_SLUG_LENGTH = 100;

export const slugParamsSchema = z.object({
  slug: createTextSchema(MAX_SLUG_LENGTH),
});

export const shareParamsSchema = z.object({ id: idSchema, userId: idSchema });

const recipientSchema = z
  .object({
    ...userSummarySchema.shape,
    isShared: z.boolean().describe('The list has been sent to this user.'),
  })
  .meta({ id: 'ShareRecipient' });

export const recipientPageSchema = createPageSchema(recipientSchema).meta({
  id: 'ShareRecipientPage',
});

const sharedListSchema = z
  .object({
    ...listSummarySchema.shape,
    user: userSummarySchema,
    sharedAt: timestampSchema,
  })
  .meta({ id: 'SharedList' });

export const sharedListPageSchema = createPageSchema(sharedListSchema).meta({
  id: 'SharedListPage',
});
