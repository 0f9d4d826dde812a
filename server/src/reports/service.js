import { requireVisiblePost } from '../activities/posts.js';
import { findItem } from '../catalog/queries.js';
import { findComment, isCommentOnOwnPost } from '../comments/queries.js';
import { createNotFoundProblem } from '../http/problems.js';
import { findTargetContent } from './findTargetContent.js';
import { upsertReport } from './queries.js';

/** The target must exist. A block does not prevent the report of a profile, or of a comment on the user's own post. */
async function isReportable(db, user, { targetType, targetId }) {
  switch (targetType) {
    case 'user':
    case 'venue':
      return true;
    case 'item':
      return (await findItem(db, targetId))?.source === 'manual';
    case 'comment':
      return (
        (await isCommentOnOwnPost(db, targetId, user.id)) ||
        (await findComment(db, targetId, user.id)) !== undefined
      );
    default:
      await requireVisiblePost(db, user, { type: targetType, id: targetId });
      return true;
  }
}

export async function createReport(db, user, report) {
  const target = await findTargetContent(db, report);
  if (!target || !(await isReportable(db, user, report))) {
    const resourceName = `reportable ${report.targetType}`;
    throw createNotFoundProblem(resourceName, report.targetId);
  }
  await upsertReport(db, user.id, { ...report, ...target });
}
