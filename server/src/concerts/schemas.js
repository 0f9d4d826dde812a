import { z } from 'zod';
import { postFields } from '../activities/schemas.js';
import { catalogItemSchema } from '../catalog/schemas.js';
import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  nameSchema,
  ratingSchema,
  timestampSchema,
  utcOffsetSchema,
  visibilitySchema,
} from '../http/schemas.js';
import { createFields } from '../sync/writeSchemas.js';
import { venueSchema } from '../venues/schemas.js';

export const MAX_NOTES_LENGTH = 2000;
export const MAX_PERFORMER_COUNT = 20;

const concertTypeSchema = z
  .enum(['concert', 'festival', 'other'])
  .meta({ id: 'ConcertType' });

export const concertCreateSchema = z
  .object({
    ...createFields,
    headlinerItemId: idSchema.nullish(),
    headlinerText: nameSchema.nullish(),
    performers: z.array(nameSchema.min(1)).max(MAX_PERFORMER_COUNT).optional(),
    eventName: nameSchema.nullish(),
    type: concertTypeSchema,
    attendedOn: dateSchema,
    venueId: idSchema,
    experienceRating: ratingSchema,
    venueRating: ratingSchema,
    notes: createTextSchema(MAX_NOTES_LENGTH).nullish(),
    visibility: visibilitySchema.optional(),
    utcOffsetMinutes: utcOffsetSchema.default(0),
  })
  .meta({
    id: 'ConcertCreate',
    description:
      'Requires `headlinerItemId` (an artist) or `headlinerText`. A festival may have only `eventName`.',
  });

/** An update that recreates a deleted concert. Only an imported concert may have no ratings. */
export const concertRecreateSchema = concertCreateSchema
  .omit({ id: true })
  .extend({
    experienceRating: ratingSchema.nullable(),
    venueRating: ratingSchema.nullable(),
  });

export const concertUpdateSchema = concertRecreateSchema.partial().meta({
  id: 'ConcertUpdate',
  description:
    'Omitted fields keep their value. A rating may be null only in an imported concert.',
});

export const concertSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    headlinerItemId: idSchema.nullable(),
    headliner: z.union([catalogItemSchema, z.null()]),
    headlinerText: z.string().nullable(),
    performers: z.array(z.string()),
    eventName: z.string().nullable(),
    type: concertTypeSchema,
    attendedOn: dateSchema,
    venueId: idSchema,
    venue: venueSchema,
    experienceRating: ratingSchema.nullable(),
    venueRating: ratingSchema.nullable(),
    notes: z.string().nullable(),
    visibility: visibilitySchema,
    isImported: z.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Concert' });

export const concertDetailSchema = z
  .object({ ...concertSchema.shape, ...postFields })
  .meta({ id: 'ConcertDetail' });

export const concertPageSchema = createPageSchema(concertSchema).meta({
  id: 'ConcertPage',
});
