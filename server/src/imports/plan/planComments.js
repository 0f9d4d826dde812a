import { partition } from 'lodash-es';
import { createNotice } from '../notices.js';
import { identifyRows } from './identifyRows.js';
import { findStoredComments } from './queries.js';

/**
 * Returns the identified `comments` on the user's own `posts`. The others are
 * skipped, because an import must not publish anything under another user's post.
 */
export async function planComments(db, comments, { userId, posts, notices }) {
  const postIdByExportedId = new Map(
    posts.map(post => [post.exportedId, post.id]),
  );
  const identifiedComments = await identifyRows(
    comments.map(comment => ({
      ...comment,
      isOnOwnPost: postIdByExportedId.has(comment.postId),
      postId: postIdByExportedId.get(comment.postId) ?? comment.postId,
    })),
    await findStoredComments(db, userId),
    comment => `${comment.postId} ${comment.text}`,
  );
  const [keptComments, skippedComments] = partition(
    identifiedComments,
    comment => comment.isOnOwnPost || comment.isStored,
  );
  for (const { rowNumber, text } of skippedComments) {
    notices.push(createNotice(rowNumber, 'comment_on_other_post', text));
  }
  return keptComments;
}
