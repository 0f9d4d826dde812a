import sql from 'sql-template-tag';
import { collapseWhitespace } from '../lib/text.js';
import {
  buildVenueSearchVector,
  computeSortName,
  computeVenueKey,
} from './keys.js';

/** Bounds the sort for a query such as `t`, which matches most venues. */
const MAX_TOKEN_MATCH_COUNT = 1000;
const MAX_CODE_POINT = '\u{10FFFF}';

/** A Venue, for a statement that joins `venues`. */
export const venueJson = sql`
  json_build_object(
    'id', venues.id,
    'name', venues.name,
    'city', venues.city,
    'createdAt', venues.created_at
  )
`;

async function findVenueWhere(db, condition) {
  const row = await db.getRow(sql`
    SELECT ${venueJson} AS venue
    FROM venues
    WHERE ${condition}
  `);
  return row?.venue;
}

export function findVenue(db, venueId) {
  return findVenueWhere(db, sql`id = ${venueId}`);
}

export async function findVenuesByIds(db, venueIds) {
  const rows = await db.getRows(
    sql`SELECT ${venueJson} AS venue FROM venues WHERE id = ANY(${venueIds})`,
  );
  return rows.map(row => row.venue);
}

export function findMatchingVenue(db, { name, city }) {
  return findVenueWhere(
    db,
    sql`match_key = ${computeVenueKey({ name, city })}`,
  );
}

/** Returns the venues whose name starts with `text`, then the others that match `searchQuery`. */
export async function findVenuesByText(db, { text, searchQuery, limit }) {
  const prefix = computeSortName(text);
  const rows = await db.getRows(sql`
    WITH name_matches AS (
      SELECT id, name, city, created_at, sort_name
      FROM venues
      WHERE sort_name BETWEEN ${prefix} AND ${prefix + MAX_CODE_POINT}
      ORDER BY sort_name, id
      LIMIT ${limit}
    ), token_matches AS (
      SELECT id, name, city, created_at, sort_name
      FROM venues
      WHERE search_vector @@ ${searchQuery}::tsquery
      LIMIT ${MAX_TOKEN_MATCH_COUNT}
    )
    SELECT ${venueJson} AS venue
    FROM (TABLE name_matches UNION TABLE token_matches) AS venues
    ORDER BY starts_with(sort_name, ${prefix}) DESC, sort_name, id
    LIMIT ${limit}
  `);
  return rows.map(row => row.venue);
}

/** Inserts the `venues` whose id and whose name and city are new, and returns their count. */
export function insertMissingVenues(db, venues) {
  const records = venues.map(venue => ({
    id: venue.id,
    name: collapseWhitespace(venue.name),
    city: collapseWhitespace(venue.city),
    match_key: computeVenueKey(venue),
    sort_name: computeSortName(venue.name),
    search_vector: buildVenueSearchVector(venue),
    created_by: venue.createdBy,
  }));
  return db.execute(sql`
    INSERT INTO venues (id, name, city, match_key, sort_name, search_vector, created_by, is_operator_supplied)
    SELECT coalesce(id, gen_random_uuid()), name, city, match_key, sort_name, search_vector, created_by, created_by IS NULL
    FROM json_populate_recordset(NULL::venues, ${JSON.stringify(records)})
    ON CONFLICT DO NOTHING
  `);
}
