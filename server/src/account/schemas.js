import { z } from 'zod';
import { phoneHashSchema } from '../contacts/schemas.js';
import {
  createTextSchema,
  idSchema,
  timestampSchema,
  visibilitySchema,
} from '../http/schemas.js';

const MAX_DISPLAY_NAME_LENGTH = 50;

const settingFields = {
  defaultVisibility: visibilitySchema,
  discoverableByPhone: z.boolean(),
  notifyOnFollow: z.boolean(),
  notifyOnListShare: z.boolean(),
  notifyOnLike: z.boolean(),
  notifyOnComment: z.boolean(),
};

export const accountSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    handle: z.string().nullable(),
    displayName: z.string().nullable(),
    avatarUrl: z.string().nullable(),
    ...settingFields,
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
    ...settingFields,
    phoneHash: phoneHashSchema,
  })
  .partial()
  .meta({
    id: 'AccountUpdate',
    description:
      '`discoverableByPhone: true` and `phoneHash` are sent together. `discoverableByPhone: false` erases the stored hash.',
  });
