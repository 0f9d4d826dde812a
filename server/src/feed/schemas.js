import { z } from 'zod';
import { postFields, postTypeSchema } from '../activities/schemas.js';
import { catalogItemSchema } from '../catalog/schemas.js';
import { concertSchema } from '../concerts/schemas.js';
import {
  createPageSchema,
  idSchema,
  timestampSchema,
} from '../http/schemas.js';
import { listSummarySchema } from '../lists/schemas.js';
import { logSchema } from '../logs/schemas.js';

const feedCardSchema = z
  .object({
    id: idSchema.describe('The id of the log, concert or list.'),
    type: postTypeSchema,
    postedAt: timestampSchema.describe(
      'When the server received the post, or the latest change to the entries of a list.',
    ),
    ...postFields,
    log: z.union([logSchema, z.null()]),
    concert: z.union([concertSchema, z.null()]),
    list: z.union([listSummarySchema, z.null()]),
  })
  .meta({
    id: 'FeedCard',
    description:
      'The field that `type` names is set, and the other two are null. Reviews and notes are not shortened.',
  });

export const feedPageSchema = createPageSchema(feedCardSchema).meta({
  id: 'FeedPage',
});

const trendingItemSchema = z
  .object({
    item: catalogItemSchema,
    logCount: z.int(),
    averageRating: z
      .number()
      .nullable()
      .describe("The unrounded mean of each friend's latest rating."),
    ratingCount: z.int(),
    isLowRated: z
      .boolean()
      .describe(
        '`ratingCount` is at least 2 and `averageRating` is at most 4.',
      ),
  })
  .meta({ id: 'TrendingItem' });

export const trendingPageSchema = createPageSchema(trendingItemSchema).meta({
  id: 'TrendingPage',
});
