import { z } from 'zod';
import { createPageSchema, idSchema } from '../http/schemas.js';

export const userIdParamsSchema = z.object({ userId: idSchema });

export const userSummarySchema = z
  .object({
    id: idSchema,
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
  })
  .meta({ id: 'UserSummary' });

export const userSummaryPageSchema = createPageSchema(userSummarySchema).meta({
  id: 'UserSummaryPage',
});

export const relatedUserSchema = z
  .object({
    ...userSummarySchema.shape,
    isFollowing: z.boolean().describe('The viewer follows this user.'),
    followsViewer: z.boolean().describe('This user follows the viewer.'),
  })
  .meta({ id: 'RelatedUser' });

export const relatedUserPageSchema = createPageSchema(relatedUserSchema).meta({
  id: 'RelatedUserPage',
});

const suggestedUserSchema = z
  .object({
    ...relatedUserSchema.shape,
    mutualCount: z.int(),
    followedBy: userSummarySchema,
  })
  .meta({
    id: 'SuggestedUser',
    description:
      "`mutualCount` of the viewer's followees follow this user, and `followedBy` is one of them.",
  });

export const suggestedUserPageSchema = createPageSchema(
  suggestedUserSchema,
).meta({ id: 'SuggestedUserPage' });
