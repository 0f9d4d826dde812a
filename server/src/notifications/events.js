import { findAccount } from '../account/queries.js';
import { POST_NOUNS } from '../activities/posts.js';
import { insertNotificationKey } from './queries.js';

const SETTING_BY_TYPE = {
  follow: 'notifyOnFollow',
  list_share: 'notifyOnListShare',
  like: 'notifyOnLike',
  comment: 'notifyOnComment',
};

/** Calls the PushSender after the commit, unless the recipient is the actor or disabled the type. */
async function notifyUser(context, recipientId, { title, body, data }) {
  const { db, pushSender, runAfterCommit } = context;
  if (recipientId === data.actorId) {
    return;
  }
  const recipient = await findAccount(db, recipientId);
  if (recipient[SETTING_BY_TYPE[data.type]]) {
    runAfterCommit(() => pushSender.send(recipientId, title, body, data));
  }
}

async function notifyUserOnce(context, recipientId, message) {
  if (await insertNotificationKey(context.db, recipientId, message.data)) {
    await notifyUser(context, recipientId, message);
  }
}

export function notifyFollow(context, followeeId) {
  const { user } = context;
  return notifyUserOnce(context, followeeId, {
    title: `${user.displayName} started following you`,
    body: `@${user.handle}`,
    data: { type: 'follow', actorId: user.id },
  });
}

export function notifyListShare(context, list, recipientId) {
  const { user } = context;
  return notifyUserOnce(context, recipientId, {
    title: `${user.displayName} sent you a list`,
    body: list.title,
    data: { type: 'list_share', actorId: user.id, postId: list.id },
  });
}

export function notifyLike(context, post) {
  const { user } = context;
  return notifyUserOnce(context, post.user.id, {
    title: `${user.displayName} liked your ${POST_NOUNS[post.type]}`,
    body: post.title,
    data: { type: 'like', actorId: user.id, postId: post.id },
  });
}

export function notifyComment(context, post, comment) {
  const { user } = context;
  return notifyUser(context, post.user.id, {
    title: `${user.displayName} commented on ${post.title}`,
    body: comment.text,
    data: {
      type: 'comment',
      actorId: user.id,
      postId: post.id,
      commentId: comment.id,
    },
  });
}
