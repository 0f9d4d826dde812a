import { findEngagement } from '../activities/engagement.js';
import { requireVisiblePost } from '../activities/posts.js';
import { buildPage } from '../http/pagination.js';
import { notifyLike } from '../notifications/events.js';
import { deleteLike, findLikerPage, insertLike } from './queries.js';

export async function likePost(context, postKey) {
  const { db, user } = context;
  const post = await requireVisiblePost(db, user, postKey);
  await insertLike(db, post.id, user.id);
  await notifyLike(context, post);
  return findEngagement(db, post, user.id);
}

export async function unlikePost(db, user, postKey) {
  const post = await requireVisiblePost(db, user, postKey);
  await deleteLike(db, post.id, user.id);
  return findEngagement(db, post, user.id);
}

export async function listLikers(db, viewer, postKey, cursor) {
  const post = await requireVisiblePost(db, viewer, postKey);
  const page = {
    postId: post.id,
    ownerId: post.user.id,
    viewerId: viewer.id,
    cursor,
  };
  return buildPage(await findLikerPage(db, page));
}
