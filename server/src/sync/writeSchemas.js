import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/schemas.js';

const updatedAtSchema = timestampSchema.optional().meta({
  description:
    'When the user made the change. The latest write wins. Defaults to, and is clamped to, the server time.',
});

/** The fields of every request that creates a synchronized row. */
export const createFields = {
  id: idSchema.optional().meta({
    description: 'A client-generated id, which makes the request idempotent.',
  }),
  updatedAt: updatedAtSchema,
};

/** The fields of every request that updates a synchronized row. */
export const updateFields = { updatedAt: updatedAtSchema };

export const deleteQuerySchema = z.object(updateFields);
