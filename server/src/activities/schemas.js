import { z } from 'zod';
import { userSummarySchema } from '../users/schemas.js';

export const postTypeSchema = z
  .enum(['log', 'concert', 'list'])
  .meta({ id: 'PostType' });

export const engagementSchema = z
  .object({
    likeCount: z.int(),
    commentCount: z.int(),
    isLiked: z.boolean(),
  })
  .meta({ id: 'Engagement' });

/** The fields that a feed card and a detail add to a log, concert or list. */
export const postFields = {
  user: userSummarySchema,
  ...engagementSchema.shape,
};
