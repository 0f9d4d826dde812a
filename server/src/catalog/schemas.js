import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from '../http/schemas.js';
import { createFields } from '../sync/writeSchemas.js';

const MIN_YEAR = 1000;
const MAX_YEAR = 2100;

const itemKindSchema = z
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
