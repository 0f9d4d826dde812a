import sql from 'sql-template-tag';
import { userSummaryJson } from '../users/queries.js';

/** Each query selects the id of the target, the id of its author and the author's text. */
const CONTENT_QUERY_BY_TYPE = {
  log: sql`SELECT id, user_id, review FROM logs`,
  concert: sql`
    SELECT id, user_id, concat_ws(' | ', headliner_text, event_name, nullif(performers, '{}'), notes)
    FROM concerts
  `,
  list: sql`
    SELECT id, user_id, concat_ws(' | ', title, (SELECT string_agg(note, ' | ') FROM list_entries WHERE list_id = lists.id))
    FROM lists
  `,
  comment: sql`SELECT id, user_id, text FROM comments`,
  user: sql`SELECT id, id, ${userSummaryJson}::text FROM users WHERE handle IS NOT NULL`,
  venue: sql`SELECT id, created_by, concat_ws(' | ', name, city) FROM venues`,
  item: sql`SELECT id, created_by, concat_ws(' | ', title, artist_name) FROM catalog_items`,
};

/** Returns `{ authorId, content }`, or undefined when the target does not exist. */
export function findTargetContent(db, { targetType, targetId }) {
  return db.getRow(sql`
    SELECT author_id, content
    FROM (${CONTENT_QUERY_BY_TYPE[targetType]}) AS targets (id, author_id, content)
    WHERE id = ${targetId}
  `);
}
