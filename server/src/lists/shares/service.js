import { requireVisiblePost } from '../../activities/posts.js';
import { buildPage, buildSinglePage } from '../../http/pagination.js';
import {
  createFieldProblem,
  createNotFoundProblem,
  Problem,
} from '../../http/problems.js';
import { notifyListShare } from '../../notifications/events.js';
import { requireVisibleUser } from '../../users/service.js';
import { getListJson } from '../service.js';
import {
  findListIdBySlug,
  findRecipientPage,
  findSharedListPage,
  insertShare,
} from './queries.js';

export async function getListJsonBySlug(db, viewer, slug) {
  const listId = await findListIdBySlug(db, slug);
  if (!listId) {
    throw createNotFoundProblem('list', slug);
  }
  return getListJson(db, viewer, listId);
}

export async function getListBySlug(db, viewer, slug) {
  const { text } = await getListJsonBySlug(db, viewer, slug);
  return JSON.parse(text);
}

async function requireOwnList(db, user, id) {
  const list = await requireVisiblePost(db, user, { type: 'list', id });
  if (list.user.id !== user.id) {
    const detail = `id must identify one of the user's own lists, received ${id}`;
    throw new Problem('not_owner', detail);
  }
  return list;
}

export async function listRecipients(db, user, listId, cursor) {
  const list = await requireOwnList(db, user, listId);
  if (list.visibility === 'private') {
    return buildSinglePage([]);
  }
  return buildPage(
    await findRecipientPage(db, { listId, ownerId: user.id, cursor }),
  );
}

export async function shareList(context, listId, recipientId) {
  const { db, user } = context;
  const list = await requireOwnList(db, user, listId);
  const recipient = await requireVisibleUser(db, user, recipientId);
  if (!recipient.followsViewer || list.visibility === 'private') {
    const message = `userId must identify a follower who may see the list, received ${recipientId}`;
    throw createFieldProblem('ineligible_recipient', 'userId', message);
  }
  await insertShare(db, listId, recipientId);
  await notifyListShare(context, list, recipientId);
}

export async function listSharedLists(db, user, cursor) {
  return buildPage(await findSharedListPage(db, user.id, cursor));
}
