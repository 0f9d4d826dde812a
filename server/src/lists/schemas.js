import { z } from 'zod';
import { postFields } from '../activities/schemas.js';
import { itemKindSchema } from '../catalog/schemas.js';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  ratingSchema,
  timestampSchema,
  visibilitySchema,
} from '../http/schemas.js';
import { createFields, updateFields } from '../sync/writeSchemas.js';
import {
  entryCreateSchema,
  entrySchema,
  MAX_ENTRY_COUNT,
} from './entries/schemas.js';

export const COVER_ENTRY_COUNT = 3;
export const MAX_TITLE_LENGTH = 80;

const listKindSchema = z
  .enum([...itemKindSchema.options, 'concert', 'venue'])
  .meta({ id: 'ListKind' });

function hasNoDuplicates(values) {
  return new Set(values).size === values.length;
}

const initialEntriesSchema = z
  .array(entryCreateSchema.pick({ id: true, refId: true, note: true }))
  .max(MAX_ENTRY_COUNT)
  .refine(
    entries => hasNoDuplicates(entries.flatMap(({ id }) => id ?? [])),
    'must not contain an id twice',
  )
  .describe(
    'In order of position. An entry that repeats a `refId` is ignored.',
  );

export const listCreateSchema = z
  .object({
    ...createFields,
    title: createTextSchema(MAX_TITLE_LENGTH).min(1),
    kind: listKindSchema,
    visibility: visibilitySchema.optional(),
    entries: initialEntriesSchema.optional(),
  })
  .meta({ id: 'ListCreate' });

export const listUpdateSchema = listCreateSchema
  .omit({ id: true, kind: true, entries: true })
  .partial()
  .meta({ id: 'ListUpdate', description: 'Omitted fields keep their value.' });

export const listOrderSchema = z
  .object({
    ...updateFields,
    entryIds: z
      .array(idSchema)
      .max(MAX_ENTRY_COUNT)
      .refine(hasNoDuplicates, 'must not contain an id twice'),
  })
  .meta({
    id: 'ListOrder',
    description:
      'Ids that identify no entry are ignored. Omitted entries follow in their current order.',
  });

const listFields = {
  id: idSchema,
  userId: idSchema,
  title: z.string(),
  kind: listKindSchema,
  visibility: visibilitySchema,
  shareSlug: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema.meta({
    description: 'The latest write to the details, the order or an entry.',
  }),
};

export const listSchema = z
  .object({ ...listFields, entries: z.array(entrySchema) })
  .meta({ id: 'List' });

export const listDetailSchema = z
  .object({
    ...listSchema.shape,
    ...postFields,
    ownerRatings: z
      .record(z.string(), ratingSchema)
      .describe(
        "The owner's latest visible rating of each album, song or artist, by `refId`.",
      ),
  })
  .meta({ id: 'ListDetail' });

export const listSummarySchema = z
  .object({
    ...listFields,
    entryCount: z.int(),
    coverEntries: z.array(entrySchema).max(COVER_ENTRY_COUNT),
  })
  .meta({ id: 'ListSummary' });

export const listPageSchema = createPageSchema(listSummarySchema).meta({
  id: 'ListPage',
});
