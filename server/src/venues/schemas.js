import { z } from 'zod';
import { catalogSearchQuerySchema } from '../catalog/schemas.js';
import {
  createPageSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '../http/schemas.js';
import { createFields } from '../sync/writeSchemas.js';

export const venueSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    city: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Venue' });

export const venueCreateSchema = z
  .object({
    id: createFields.id,
    name: nameSchema.min(1),
    city: nameSchema.min(1),
  })
  .meta({ id: 'VenueCreate' });

export const venueSearchQuerySchema = catalogSearchQuerySchema.pick({
  q: true,
  cursor: true,
});

export const venuePageSchema = createPageSchema(venueSchema).meta({
  id: 'VenuePage',
});
