import sql from 'sql-template-tag';
import { findOrCreateEntry } from '../../src/lists/entries/service.js';
import { createList } from '../../src/lists/service.js';
import { findItemId } from './catalog.js';
import { readSeedFile } from './readSeedFile.js';
import { getPastTime } from './time.js';

function findTopConcerts(db, userId, entryCount) {
  return db.getRows(sql`
    SELECT id AS ref_id
    FROM concerts
    WHERE user_id = ${userId}
    ORDER BY experience_rating DESC, attended_on DESC
    LIMIT ${entryCount}
  `);
}

function findTopVenues(db, userId, entryCount) {
  return db.getRows(sql`
    SELECT venue_id AS ref_id
    FROM venue_ratings
    JOIN venues ON venues.id = venue_ratings.venue_id
    WHERE user_id = ${userId}
    GROUP BY venue_id, venues.name
    ORDER BY avg(rating) DESC, venues.name
    LIMIT ${entryCount}
  `);
}

/** Returns the `refId` and `note` of each entry. Concerts and venues are ranked by the user's ratings. */
async function resolveEntries(db, user, { kind, items, entryCount }) {
  if (kind === 'concert') {
    return findTopConcerts(db, user.id, entryCount);
  }
  if (kind === 'venue') {
    return findTopVenues(db, user.id, entryCount);
  }
  const entries = [];
  for (const { note, ...item } of items) {
    entries.push({ refId: await findItemId(db, { kind, ...item }), note });
  }
  return entries;
}

/** Creates the lists of `user` from lists.json. Requires the user's concerts. */
export async function seedLists(db, user) {
  const listsByHandle = await readSeedFile('lists.json');
  for (const definition of listsByHandle[user.handle] ?? []) {
    const { title, kind, visibility, daysAgo } = definition;
    const updatedAt = getPastTime(daysAgo).timestamp;
    const list = await createList(db, user, {
      title,
      kind,
      visibility,
      updatedAt,
    });
    for (const entry of await resolveEntries(db, user, definition)) {
      await findOrCreateEntry(db, user, list.id, { ...entry, updatedAt });
    }
  }
}
