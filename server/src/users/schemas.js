import { z } from 'zod';
import { idSchema } from '../http/schemas.js';

export const userSummarySchema = z
  .object({
    id: idSchema,
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
  })
  .meta({ id: 'UserSummary' });
