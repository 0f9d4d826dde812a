import { clearBookmarkSources } from '../bookmarks/service.js';
import { deleteFollow, lockUserPair } from '../follows/queries.js';
import { buildPage } from '../http/pagination.js';
import { createNotFoundProblem } from '../http/problems.js';
import { assertOtherUser } from '../users/service.js';
import { findBlockedUserPage, upsertBlock } from './queries.js';

async function removeRelation(db, ownerId, friendId) {
  await deleteFollow(db, ownerId, friendId);
  await clearBookmarkSources(db, { friendId, ownerId });
}

/** A user who is blocked can block in return, so that the other cannot end the block alone. */
export async function blockUser(db, user, blockedId) {
  assertOtherUser(user, blockedId);
  await lockUserPair(db, [user.id, blockedId]);
  if (!(await upsertBlock(db, user.id, blockedId))) {
    throw createNotFoundProblem('user', blockedId);
  }
  await removeRelation(db, user.id, blockedId);
  await removeRelation(db, blockedId, user.id);
}

export async function listBlockedUsers(db, user, cursor) {
  return buildPage(await findBlockedUserPage(db, user.id, cursor));
}
