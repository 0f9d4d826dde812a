import { pickBy } from 'lodash-es';
import { z } from 'zod';
import { readCsvRows } from '../../lib/csv.js';
import { parseCsvValues } from '../../lib/parseCsvValues.js';
import { computeMatchKey } from '../keys.js';
import { itemKindSchema, MAX_YEAR, MIN_YEAR } from '../schemas.js';
import { sanitizeName } from './sanitizeName.js';

const REQUIRED_COLUMNS = ['kind', 'title', 'artist'];
const MAX_POPULARITY = 1_000_000_000;
const MAX_URL_LENGTH = 2000;
/** A spreadsheet can save 1971 as 1971.0 or 1971,00. Three zeros may be a thousands group. */
const WHOLE_NUMBER = /^\d+([.,]00?)?$/;

function createIntegerSchema(minimum, maximum) {
  return z
    .string()
    .regex(WHOLE_NUMBER, 'must be a whole number without separators')
    .transform(text => Number.parseInt(text, 10))
    .pipe(z.number().min(minimum).max(maximum));
}

const nameCellSchema = z.string().transform(sanitizeName);

const rowSchema = z.object({
  kind: z.string().toLowerCase().pipe(itemKindSchema),
  title: nameCellSchema,
  artist: nameCellSchema.default(null),
  album: nameCellSchema.default(null),
  year: createIntegerSchema(MIN_YEAR, MAX_YEAR).default(null),
  popularity: createIntegerSchema(0, MAX_POPULARITY).default(0),
  art_url: z
    .url({ protocol: /^https?$/ })
    .max(MAX_URL_LENGTH)
    .default(null),
});

function parseEntry({ lineNumber, values }) {
  const row = parseCsvValues(rowSchema, pickBy(values), lineNumber);
  return {
    kind: row.kind,
    title: row.title,
    artistName: row.artist,
    albumTitle: row.album,
    year: row.year,
    popularity: row.popularity,
    artUrl: row.art_url,
  };
}

/** Yields an Entry for each row of a catalog CSV file. */
export async function* readCsvEntries(byteChunks) {
  // Albums and songs without an artist never merge, so their equal rows are numbered.
  const occurrenceCounts = new Map();
  for await (const row of readCsvRows(byteChunks, REQUIRED_COLUMNS)) {
    const entry = parseEntry(row);
    const rowKey = `${computeMatchKey(entry)}:${entry.year}`;
    const occurrenceIndex = occurrenceCounts.get(rowKey) ?? 0;
    if (entry.kind !== 'artist' && entry.artistName === null) {
      occurrenceCounts.set(rowKey, occurrenceIndex + 1);
    }
    yield { idempotencyKey: `csv:${rowKey}:${occurrenceIndex}`, ...entry };
  }
}
