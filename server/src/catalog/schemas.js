import { z } from 'zod';
import { offsetCursorSchema } from '../http/pagination.js';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '../http/schemas.js';
import { friendsRatingFields } from '../ratings/schemas.js';
import { createFields } from '../sync/writeSchemas.js';

export const MIN_YEAR = 1000;
export const MAX_YEAR = 2100;
const MAX_QUERY_LENGTH = 200;

export const itemKindSchema = z
  .enum(['album', 'song', 'artist'])
  .meta({ id: 'ItemKind' });

export const catalogItemSchema = z
  .object({
    id: idSchema,
    kind: itemKindSchema,
    source: z.enum(['discogs', 'genius', 'manual']),
    sourceId: z.string(),
    title: z.string(),
    artistName: z.string().nullable(),
    disambiguation: z.string().nullable().meta({
      description: 'Distinguishes artists that have the same name.',
    }),
    year: z.int().nullable(),
    artUrl: z.string().nullable(),
    artistId: idSchema.nullable(),
    albumId: idSchema.nullable(),
    cachedAt: timestampSchema,
  })
  .meta({ id: 'CatalogItem' });

export const catalogItemCreateSchema = z
  .object({
    id: createFields.id,
    kind: itemKindSchema,
    title: nameSchema.min(1),
    artistName: nameSchema.nullish(),
    year: z.int().min(MIN_YEAR).max(MAX_YEAR).nullish(),
  })
  .meta({ id: 'CatalogItemCreate' });

export const catalogItemUpdateSchema = catalogItemCreateSchema
  .omit({ id: true, kind: true })
  .meta({
    id: 'CatalogItemUpdate',
    description: 'An omitted `artistName` or `year` becomes null.',
  });

const trackSchema = z
  .object({
    ...catalogItemSchema.shape,
    position: z.string().nullable().meta({
      description: 'As printed on the release, such as A1. Null when unknown.',
    }),
  })
  .meta({ id: 'Track' });

export const catalogItemDetailSchema = z
  .object({
    ...catalogItemSchema.shape,
    ...friendsRatingFields,
    isCorrectable: z.boolean().optional().meta({
      description: 'Returned only to the user who added the item.',
    }),
    album: z.union([catalogItemSchema, z.null()]),
    tracks: z.array(trackSchema),
    releases: z.array(catalogItemSchema).meta({
      description:
        "An artist's albums, newest first, then their most popular songs.",
    }),
  })
  .meta({ id: 'CatalogItemDetail' });

export const catalogSearchQuerySchema = z.object({
  q: createTextSchema(MAX_QUERY_LENGTH),
  kind: itemKindSchema.optional(),
  cursor: offsetCursorSchema,
});

export const catalogItemPageSchema = createPageSchema(catalogItemSchema).meta({
  id: 'CatalogItemPage',
});
