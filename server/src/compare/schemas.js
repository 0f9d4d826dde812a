import { z } from 'zod';
import { catalogItemSchema } from '../catalog/schemas.js';
import { createCursorSchema, MIN_ID } from '../http/pagination.js';
import { createPageSchema, idSchema, ratingSchema } from '../http/schemas.js';
import { relatedUserSchema } from '../users/schemas.js';

/** Its `ratingSum` exceeds the sum of any two ratings. */
export const FIRST_RATING_PAIR_CURSOR = { ratingSum: 21, id: MIN_ID };

export const ratingPairQuerySchema = z.object({
  cursor: createCursorSchema(
    { ratingSum: z.string().regex(/^\d{1,2}$/), id: idSchema },
    FIRST_RATING_PAIR_CURSOR,
  ),
});

const recommendationSchema = z
  .object({ item: catalogItemSchema, otherRating: ratingSchema })
  .meta({ id: 'Recommendation' });

const ratingPairSchema = z
  .object({ ...recommendationSchema.shape, viewerRating: ratingSchema })
  .meta({ id: 'RatingPair' });

export const ratingPairPageSchema = createPageSchema(ratingPairSchema).meta({
  id: 'RatingPairPage',
});

export const comparisonSchema = z
  .object({
    user: relatedUserSchema,
    tasteMatch: z
      .int()
      .nullable()
      .describe('A percentage. Null when `commonCount` is less than 3.'),
    commonCount: z.int().describe('The number of items that both rated.'),
    disagreements: z
      .array(ratingPairSchema)
      .describe(
        'Up to 5 items with different ratings, largest difference first.',
      ),
    commonFavorites: z
      .array(ratingPairSchema)
      .describe('Up to 10 items that both rated 9 or 10.'),
    recommendations: z
      .array(recommendationSchema)
      .describe(
        'Up to 10 items that `user` rated 9 or 10 and the viewer has not logged.',
      ),
    commonItems: ratingPairPageSchema,
  })
  .meta({
    id: 'Comparison',
    description: '`commonItems` is the first page of /compare/{userId}/items.',
  });
