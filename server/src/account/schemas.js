import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  timestampSchema,
  visibilitySchema,
} from '../http/schemas.js';

const MAX_DISPLAY_NAME_LENGTH = 50;

export const accountSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    handle: z.string().nullable(),
    displayName: z.string().nullable(),
    avatarUrl: z.string().nullable(),
    defaultVisibility: visibilitySchema,
    hasPassword: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Account' });

export const accountUpdateSchema = z
  .object({
    handle: z
      .string()
      .trim()
      .toLowerCase()
      .regex(/^[a-z0-9_]{3,20}$/),
    displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1),
    defaultVisibility: visibilitySchema,
  })
  .partial()
  .meta({ id: 'AccountUpdate' });
