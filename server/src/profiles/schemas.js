import { z } from 'zod';
import { catalogItemSchema } from '../catalog/schemas.js';
import { concertSchema } from '../concerts/schemas.js';
import { listSummarySchema } from '../lists/schemas.js';
import { logSchema } from '../logs/schemas.js';
import { relatedUserSchema } from '../users/schemas.js';

export const PREVIEW_ITEM_COUNT = 10;
export const PREVIEW_ROW_COUNT = 5;

export const profileSchema = z
  .object({
    ...relatedUserSchema.shape,
    logCount: z.int(),
    concertCount: z.int(),
    listCount: z.int(),
    followerCount: z.int(),
    followingCount: z.int(),
    onRepeat: z.array(catalogItemSchema).max(PREVIEW_ITEM_COUNT),
    recentLogs: z.array(logSchema).max(PREVIEW_ROW_COUNT),
    recentConcerts: z.array(concertSchema).max(PREVIEW_ROW_COUNT),
    lists: z.array(listSummarySchema).max(PREVIEW_ROW_COUNT),
  })
  .meta({
    id: 'Profile',
    description: 'Every count and array has only what the viewer may see.',
  });
