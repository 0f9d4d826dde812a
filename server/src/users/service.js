import { buildSearchQuery, tokenizeQuery } from '../catalog/search/tokens.js';
import { forceIndexScans } from '../db/forceIndexScans.js';
import { buildSinglePage } from '../http/pagination.js';
import { createFieldProblem, createNotFoundProblem } from '../http/problems.js';
import { findSuggestedUsers, findUsersByText } from './discoveryQueries.js';
import { findRelatedUser } from './queries.js';

/** Returns the RelatedUser. A blocked or suspended user is reported as missing. */
export async function requireVisibleUser(db, viewer, userId) {
  const user = await findRelatedUser(db, userId, viewer.id);
  if (!user) {
    throw createNotFoundProblem('user', userId);
  }
  return user;
}

export function assertOtherUser(user, userId) {
  if (userId === user.id) {
    const message = `userId must identify another user, received ${userId}`;
    throw createFieldProblem('validation_failed', 'userId', message);
  }
}

/** `db` must be a transaction. */
export async function searchUsers(db, viewer, query) {
  const text = query.replace(/^@/, '');
  const tokens = tokenizeQuery(text);
  if (tokens.length === 0) {
    return buildSinglePage([]);
  }
  await forceIndexScans(db);
  const users = await findUsersByText(db, {
    handlePrefix: text.toLowerCase(),
    searchQuery: buildSearchQuery(tokens),
    viewerId: viewer.id,
  });
  return buildSinglePage(users);
}

export async function listSuggestedUsers(db, viewer) {
  return buildSinglePage(await findSuggestedUsers(db, viewer.id));
}
