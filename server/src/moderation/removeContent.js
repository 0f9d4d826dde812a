import { randomBytes } from 'node:crypto';
import { updateUser } from '../account/queries.js';
import { deleteAvatar } from '../avatars/queries.js';
import { recordBookmarkSourceChange } from '../bookmarks/service.js';
import { deleteComment } from '../comments/service.js';
import { deleteConcert } from '../concerts/service.js';
import { deleteList } from '../lists/service.js';
import { deleteLog } from '../logs/service.js';
import { deleteActorNotifications } from '../notifications/queries.js';
import { findTargetContent } from '../reports/findTargetContent.js';
import { recordEmbeddedChange } from '../sync/writes.js';
import {
  findEmbeddingRows,
  isOperatorSupplied,
  redactItemRow,
  redactVenueRow,
} from './queries.js';

const HANDLE_SUFFIX_BYTE_COUNT = 6;

async function resetProfile(db, author) {
  const handle = `user_${randomBytes(HANDLE_SUFFIX_BYTE_COUNT).toString('hex')}`;
  await updateUser(db, author.id, { handle, displayName: handle });
  await deleteAvatar(db, author.id);
  // The text of a notification contains the name of its actor.
  await deleteActorNotifications(db, author.id);
  await recordBookmarkSourceChange(db, author.id);
}

async function assertRedactable(db, tableName, refId) {
  if (await isOperatorSupplied(db, tableName, refId)) {
    throw new Error(
      `${tableName} row ${refId} was imported by the operator and cannot be removed; dismiss the report`,
    );
  }
}

async function recordRedaction(db, refId) {
  for (const write of await findEmbeddingRows(db, refId)) {
    await recordEmbeddedChange(db, write);
  }
}

// An item or venue is redacted, not deleted, because other users' rows can reference it.
async function redactItem(db, author, itemId) {
  await assertRedactable(db, 'catalog_items', itemId);
  await redactItemRow(db, itemId);
  await recordRedaction(db, itemId);
}

async function redactVenue(db, author, venueId) {
  await assertRedactable(db, 'venues', venueId);
  await redactVenueRow(db, venueId);
  await recordRedaction(db, venueId);
}

const REMOVER_BY_TYPE = {
  log: deleteLog,
  concert: deleteConcert,
  list: deleteList,
  comment: deleteComment,
  user: resetProfile,
  venue: redactVenue,
  item: redactItem,
};

/** Removes the target as its author would, so that their devices pull the change. */
export async function removeContent(db, target) {
  const content = await findTargetContent(db, target);
  if (content) {
    const removeTarget = REMOVER_BY_TYPE[target.targetType];
    await removeTarget(db, { id: content.authorId }, target.targetId, {});
  }
}
