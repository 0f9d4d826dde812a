import { clearBookmarkSources } from '../bookmarks/service.js';
import { lockCatalog } from '../catalog/bulkQueries.js';
import { deleteUnusedRows } from '../catalog/unusedRows.js';
import { deleteTargetReports } from '../reports/queries.js';
import { deleteUserRow, lockCreatedRows } from './deletionQueries.js';

/** Deletes the user, their rows, and those of their venues and items that nobody else uses. `db` must be a transaction. */
export async function deleteAccount(db, userId) {
  await lockCatalog(db);
  const itemIds = await lockCreatedRows(db, 'catalog_items', userId);
  const venueIds = await lockCreatedRows(db, 'venues', userId);
  await clearBookmarkSources(db, { friendId: userId });
  await deleteTargetReports(db, { targetType: 'user', targetId: userId });
  await deleteUserRow(db, userId);
  await deleteUnusedRows(db, { itemIds, venueIds });
}
