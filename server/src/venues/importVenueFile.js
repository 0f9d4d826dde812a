import { createReadStream } from 'node:fs';
import path from 'node:path';
import { readCsvRows } from '../lib/csv.js';
import { parseCsvValues } from '../lib/parseCsvValues.js';
import { insertMissingVenues } from './queries.js';
import { venueCreateSchema } from './schemas.js';

export const STARTER_VENUES_PATH = path.join(
  import.meta.dirname,
  '../../data/venues.csv',
);

const rowSchema = venueCreateSchema.pick({ name: true, city: true });

/**
 * Adds the missing venues of a CSV file with the columns `name` and `city`, and
 * returns `{ rowCount, createdCount }`. A file with an invalid row adds nothing.
 */
export async function importVenueFile(db, filePath = STARTER_VENUES_PATH) {
  const rows = readCsvRows(createReadStream(filePath), ['name', 'city']);
  const venues = [];
  for await (const { values, lineNumber } of rows) {
    venues.push(parseCsvValues(rowSchema, values, lineNumber));
  }
  const createdCount = await insertMissingVenues(db, venues);
  return { rowCount: venues.length, createdCount };
}
