import { findDiaryPage } from '../diary/queries.js';
import { LATEST_DIARY_CURSOR } from '../diary/schemas.js';
import { LATEST_CURSOR } from '../http/pagination.js';
import { listSummaries } from '../lists/service.js';
import { listOnRepeatItems } from '../logs/service.js';
import { requireVisibleUser } from '../users/service.js';
import { findProfileCounts } from './queries.js';
import { PREVIEW_ITEM_COUNT, PREVIEW_ROW_COUNT } from './schemas.js';

/** Returns the owner's rows of `type`, `log` or `concert`, that have the latest dates. */
async function listRecentRows(db, viewer, ownerId, type) {
  const entries = await findDiaryPage(db, {
    ownerId,
    viewerId: viewer.id,
    kind: type,
    cursor: LATEST_DIARY_CURSOR,
  });
  return entries.slice(0, PREVIEW_ROW_COUNT).map(entry => entry[type]);
}

export async function getProfile(db, viewer, ownerId) {
  const owner = await requireVisibleUser(db, viewer, ownerId);
  const [counts, onRepeatPage, recentLogs, recentConcerts, listPage] =
    await Promise.all([
      findProfileCounts(db, ownerId, viewer.id),
      listOnRepeatItems(db, viewer, ownerId, LATEST_CURSOR),
      listRecentRows(db, viewer, ownerId, 'log'),
      listRecentRows(db, viewer, ownerId, 'concert'),
      listSummaries(db, viewer, ownerId, LATEST_CURSOR),
    ]);
  return {
    ...owner,
    ...counts,
    onRepeat: onRepeatPage.items.slice(0, PREVIEW_ITEM_COUNT),
    recentLogs,
    recentConcerts,
    lists: listPage.items.slice(0, PREVIEW_ROW_COUNT),
  };
}
