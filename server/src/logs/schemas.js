import { z } from 'zod';
import { postFields } from '../activities/schemas.js';
import { catalogItemSchema } from '../catalog/schemas.js';
import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  ratingSchema,
  timestampSchema,
  utcOffsetSchema,
  visibilitySchema,
} from '../http/schemas.js';
import { createFields } from '../sync/writeSchemas.js';
import { userSummarySchema } from '../users/schemas.js';

export const MAX_REVIEW_LENGTH = 2000;

export const logCreateSchema = z
  .object({
    ...createFields,
    itemId: idSchema,
    listenedOn: dateSchema,
    rating: ratingSchema.nullish(),
    review: createTextSchema(MAX_REVIEW_LENGTH).nullish(),
    onRepeat: z.boolean().optional(),
    visibility: visibilitySchema.optional(),
    utcOffsetMinutes: utcOffsetSchema.default(0),
  })
  .meta({ id: 'LogCreate' });

/** An update that recreates a deleted log. Only an imported log may have no date. */
export const logRecreateSchema = logCreateSchema
  .omit({ id: true })
  .extend({ listenedOn: dateSchema.nullable() });

export const logUpdateSchema = logRecreateSchema.partial().meta({
  id: 'LogUpdate',
  description:
    'Omitted fields keep their value. `itemId` is used only to recreate a deleted log.',
});

export const logSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    itemId: idSchema,
    item: catalogItemSchema,
    listenedOn: dateSchema.nullable(),
    rating: ratingSchema.nullable(),
    review: z.string().nullable(),
    onRepeat: z.boolean(),
    visibility: visibilitySchema,
    isImported: z.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Log' });

export const logDetailSchema = z
  .object({ ...logSchema.shape, ...postFields })
  .meta({ id: 'LogDetail' });

export const logPageSchema = createPageSchema(logSchema).meta({
  id: 'LogPage',
});

const reviewSchema = z
  .object({ ...logSchema.shape, user: userSummarySchema })
  .meta({ id: 'Review' });

export const reviewPageSchema = createPageSchema(reviewSchema).meta({
  id: 'ReviewPage',
});
