import { requireVisiblePost } from '../activities/posts.js';
import { findItem } from '../catalog/queries.js';
import { findComment } from '../comments/queries.js';
import { createNotFoundProblem } from '../http/problems.js';
import { findRelatedUser } from '../users/queries.js';
import { findVenue } from '../venues/queries.js';
import { upsertReport } from './queries.js';

async function findManualItem(db, itemId) {
  const item = await findItem(db, itemId);
  return item?.source === 'manual' ? item : undefined;
}

function findVisibleTarget(db, viewer, { targetType, targetId }) {
  switch (targetType) {
    case 'comment':
      return findComment(db, targetId, viewer.id);
    case 'user':
      return findRelatedUser(db, targetId, viewer.id);
    case 'venue':
      return findVenue(db, targetId);
    case 'item':
      return findManualItem(db, targetId);
    default:
      return requireVisiblePost(db, viewer, { type: targetType, id: targetId });
  }
}

export async function createReport(db, user, report) {
  if (!(await findVisibleTarget(db, user, report))) {
    const resourceName = `reportable ${report.targetType}`;
    throw createNotFoundProblem(resourceName, report.targetId);
  }
  await upsertReport(db, user.id, report);
}
