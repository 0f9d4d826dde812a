import sql from 'sql-template-tag';
import { findRowWithOwner } from '../sync/rowQueries.js';
import { requireVisibleRow } from '../users/visibility.js';

/**
 * A post is a log, a concert or a list.
 * @typedef {{ type: 'log' | 'concert' | 'list', id: string }} PostKey
 */

/** The name of each type of post in text that users read. */
export const POST_NOUNS = { log: 'log', concert: 'show', list: 'list' };

function buildItemTitle(itemIdColumn) {
  return sql`(SELECT title FROM catalog_items WHERE catalog_items.id = ${itemIdColumn})`;
}

const TITLE_BY_TYPE = {
  log: buildItemTitle(sql`item_id`),
  concert: sql`coalesce(${buildItemTitle(sql`headliner_item_id`)}, headliner_text, event_name)`,
  list: sql`title`,
};

/**
 * Returns `{ type, id, title, visibility, user }`, or throws when `viewer` may not see the post.
 * @param {PostKey} postKey
 */
export async function requireVisiblePost(db, viewer, { type, id }) {
  const table = {
    name: `${type}s`,
    columns: sql`visibility, ${TITLE_BY_TYPE[type]} AS title`,
  };
  const row = await findRowWithOwner(db, table, id, viewer.id);
  return { type, id, ...requireVisibleRow(row, type, id) };
}
