import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../http/schemas.js';
import { createFields } from '../sync/writeSchemas.js';
import { userSummarySchema } from '../users/schemas.js';

const MAX_COMMENT_LENGTH = 500;

export const commentCreateSchema = z
  .object({
    id: createFields.id,
    text: createTextSchema(MAX_COMMENT_LENGTH).min(1),
  })
  .meta({ id: 'CommentCreate' });

export const commentSchema = z
  .object({
    id: idSchema,
    postId: idSchema.describe('The id of the log, concert or list.'),
    user: userSummarySchema,
    text: z.string(),
    canDelete: z
      .boolean()
      .describe('The viewer wrote the comment or owns the post.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Comment' });

export const commentPageSchema = createPageSchema(commentSchema).meta({
  id: 'CommentPage',
});
