import { createReadStream } from 'node:fs';
import path from 'node:path';
import { parseInput } from '../http/validation.js';
import { readCsvRows } from '../lib/csv.js';
import { insertMissingVenues } from './queries.js';
import { venueCreateSchema } from './schemas.js';

export const STARTER_VENUES_PATH = path.join(
  import.meta.dirname,
  '../../data/venues.csv',
);

function parseVenue({ lineNumber, values: { name, city } }) {
  try {
    return parseInput(venueCreateSchema, { name, city }, 'row');
  } catch (cause) {
    throw new Error(`line ${lineNumber}: ${cause.message}`, { cause });
  }
}

/**
 * Adds the missing venues of a CSV file with the columns `name` and `city`, and
 * returns `{ rowCount, createdCount }`. A file with an invalid row adds nothing.
 */
export async function importVenueFile(db, filePath = STARTER_VENUES_PATH) {
  const rows = readCsvRows(createReadStream(filePath), ['name', 'city']);
  const venues = [];
  for await (const row of rows) {
    venues.push(parseVenue(row));
  }
  const createdCount = await insertMissingVenues(db, venues);
  return { rowCount: venues.length, createdCount };
}
