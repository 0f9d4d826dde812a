import { buildPage } from '../http/pagination.js';
import { notifyFollow } from '../notifications/events.js';
import { assertOtherUser, requireVisibleUser } from '../users/service.js';
import {
  findFollowPage,
  FOLLOWEES,
  FOLLOWERS,
  insertFollow,
  lockUserPair,
} from './queries.js';

export async function followUser(context, followeeId) {
  const { db, user } = context;
  assertOtherUser(user, followeeId);
  await lockUserPair(db, [user.id, followeeId]);
  await requireVisibleUser(db, user, followeeId);
  await insertFollow(db, user.id, followeeId);
  await notifyFollow(context, followeeId);
}

export async function listFollowers(db, viewer, ownerId, cursor) {
  const page = { ownerId, viewerId: viewer.id, cursor };
  return buildPage(await findFollowPage(db, FOLLOWERS, page));
}

export async function listFollowees(db, viewer, ownerId, cursor) {
  const page = { ownerId, viewerId: viewer.id, cursor };
  return buildPage(await findFollowPage(db, FOLLOWEES, page));
}
