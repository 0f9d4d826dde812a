import { randomUUID } from 'node:crypto';
import { requireVisiblePost } from '../activities/posts.js';
import { buildPage } from '../http/pagination.js';
import { Problem } from '../http/problems.js';
import { notifyComment } from '../notifications/events.js';
import {
  deleteCommentRow,
  findComment,
  findCommentPage,
  insertComment,
} from './queries.js';

export async function listComments(db, viewer, postKey, cursor) {
  const post = await requireVisiblePost(db, viewer, postKey);
  const page = { postId: post.id, viewerId: viewer.id, cursor };
  return buildPage(await findCommentPage(db, page));
}

/** Returns the new comment, or the stored comment for a repeated request. */
export async function createComment(context, postKey, input) {
  const { db, user } = context;
  const { id = randomUUID(), text } = input;
  const post = await requireVisiblePost(db, user, postKey);
  const values = { id, postId: post.id, userId: user.id, text };
  const isNew = await insertComment(db, values);
  const comment = await findComment(db, id, user.id);
  if (comment?.user.id !== user.id || comment.postId !== post.id) {
    const detail = `id must not identify another comment, received ${id}`;
    throw new Problem('not_owner', detail);
  }
  if (isNew) {
    await notifyComment(context, post, comment);
  }
  return comment;
}

/** Succeeds for a missing comment, and so also for one that the user may not see. */
export async function deleteComment(db, user, commentId) {
  await deleteCommentRow(db, commentId, user.id);
  if (await findComment(db, commentId, user.id)) {
    const detail = `id must identify a comment by the user or on their post, received ${commentId}`;
    throw new Problem('not_owner', detail);
  }
}
