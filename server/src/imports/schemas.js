import { z } from 'zod';
import { itemKindSchema } from '../catalog/schemas.js';
import {
  createPageSchema,
  dateSchema,
  idSchema,
  nameSchema,
  ratingSchema,
  timestampSchema,
  utcOffsetSchema,
  visibilitySchema,
} from '../http/schemas.js';
import { DATE_ORDERS } from './csv/dates.js';
import { MAPPABLE_FIELDS } from './csv/fields.js';
import { RECOGNIZED_FORMATS } from './csv/formats.js';
import { RATING_SCALES } from './csv/ratings.js';
import { MAX_CATALOG_ADDITION_COUNT, MAX_COLUMN_COUNT } from './limits.js';
import { NOTICE_REASONS } from './notices.js';

const formatSchema = z
  .enum([
    ...RECOGNIZED_FORMATS.map(format => format.name),
    'earmark_json',
    'spreadsheet',
  ])
  .meta({ id: 'ImportFormat' });

const kindSchema = z.enum([...itemKindSchema.options, 'concert']);
const fieldSchema = z.enum(MAPPABLE_FIELDS).meta({ id: 'ImportField' });

export const importOptionsSchema = z
  .strictObject({
    kind: kindSchema,
    mapping: z
      .array(z.union([fieldSchema, z.null()]))
      .max(MAX_COLUMN_COUNT)
      .meta({
        description: 'The field of each column. Null ignores the column.',
      }),
    ratingScale: z.union(RATING_SCALES.map(scale => z.literal(scale))),
    dateOrder: z.enum(DATE_ORDERS),
    splitsAtCommas: z.boolean().meta({
      description: 'Whether a comma in a cell separates two performers.',
    }),
    defaultCity: nameSchema.min(1),
    visibility: visibilitySchema,
    utcOffsetMinutes: utcOffsetSchema,
  })
  .partial()
  .meta({
    id: 'ImportOptions',
    description: '`kind` and `mapping` apply only to the format `spreadsheet`.',
  });

export const importBodySchema = z.strictObject({
  options: z
    .string()
    .default('{}')
    .meta({ description: 'ImportOptions as JSON.' }),
});

const questionSchema = z
  .object({
    option: z.enum([
      'ratingScale',
      'dateOrder',
      'splitsAtCommas',
      'defaultCity',
    ]),
    choices: z
      .array(z.union([z.string(), z.int(), z.boolean()]))
      .meta({ description: 'Empty when the answer is free text.' }),
    rowNumber: z.int(),
    example: z.string(),
  })
  .meta({ id: 'ImportQuestion' });

const countsSchema = z
  .object({
    logs: z.int(),
    concerts: z.int(),
    lists: z.int(),
    bookmarks: z.int(),
    comments: z.int(),
    matched: z.int().meta({
      description:
        'The added logs, bookmarks and concerts whose item or venue exists.',
    }),
    newItems: z.int(),
    newVenues: z.int(),
    existing: z.int().describe('The rows that the account already has.'),
    skipped: z.int(),
  })
  .meta({
    id: 'ImportCounts',
    description:
      '`logs`, `concerts`, `lists`, `bookmarks` and `comments` count added rows.',
  });

const rowNumberSchema = z.int().nullable().meta({
  description: 'The row as a spreadsheet numbers it. Null in a JSON file.',
});

const sampleRowSchema = z
  .object({
    rowNumber: rowNumberSchema,
    type: z.enum(['log', 'concert', 'list', 'bookmark']),
    title: z.string(),
    subtitle: z.string().nullable().meta({
      description: 'The artist of an item, or the venue and city of a concert.',
    }),
    date: dateSchema.nullable(),
    rating: ratingSchema.nullable(),
    text: z.string().nullable(),
    performers: z.array(z.string()),
  })
  .meta({ id: 'ImportSampleRow' });

const catalogAdditionSchema = z
  .object({
    kind: z.enum([...itemKindSchema.options, 'venue']),
    title: z.string(),
    subtitle: z.string().nullable().meta({
      description: 'The artist of an item, or the city of a venue.',
    }),
  })
  .meta({ id: 'ImportCatalogAddition' });

const noticeSchema = z
  .object({
    rowNumber: rowNumberSchema,
    reason: z.enum(NOTICE_REASONS),
    value: z.string(),
    isSkipped: z.boolean(),
  })
  .meta({ id: 'ImportNotice' });

const columnSchema = z
  .object({ name: z.string(), sampleValues: z.array(z.string()) })
  .meta({ id: 'ImportColumn' });

export const importPreviewSchema = z
  .object({
    format: formatSchema,
    hasVisibility: z.boolean().meta({
      description:
        'Whether the file states the visibility of its rows. `options.visibility` can then only restrict it.',
    }),
    headerRowNumber: rowNumberSchema,
    columns: z.array(columnSchema),
    fields: z.array(fieldSchema).meta({
      description: 'The choices for a column. Empty when the mapping is fixed.',
    }),
    missingFields: z.array(fieldSchema).meta({
      description: 'The required fields that no column has.',
    }),
    options: importOptionsSchema,
    questions: z.array(questionSchema),
    counts: z.union([countsSchema, z.null()]).meta({
      description: 'Null until `missingFields` and `questions` are empty.',
    }),
    sampleRows: z.array(sampleRowSchema),
    catalogAdditions: z.array(catalogAdditionSchema).meta({
      description: `The first ${MAX_CATALOG_ADDITION_COUNT} venues and items that the import would create.`,
    }),
    notices: z.array(noticeSchema),
  })
  .meta({
    id: 'ImportPreview',
    description:
      '`options` has the values of the request and those that the file implies.',
  });

const importSchema = z
  .object({
    id: idSchema,
    fileName: z.string(),
    format: formatSchema,
    counts: countsSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'Import' });

export const importResultSchema = z
  .object({ ...importSchema.shape, notices: z.array(noticeSchema) })
  .meta({ id: 'ImportResult' });

export const importPageSchema = createPageSchema(importSchema).meta({
  id: 'ImportPage',
});

export const importUndoSchema = z
  .object({
    removedCount: z.int(),
    keptCount: z.int().meta({
      description:
        'The rows that were edited, commented on or added to a list after the import.',
    }),
  })
  .meta({ id: 'ImportUndo' });
