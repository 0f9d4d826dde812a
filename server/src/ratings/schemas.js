import { z } from 'zod';

export const friendsRatingFields = {
  friendsAverageRating: z
    .number()
    .nullable()
    .describe("The unrounded mean of each followee's latest visible rating."),
  friendsRatingCount: z.int(),
};
