import sql from 'sql-template-tag';

/**
 * @typedef {object} PushData What a notification is about.
 * @property {'follow' | 'list_share' | 'like' | 'comment'} type
 * @property {string} actorId
 * @property {string} [postId]
 * @property {string} [commentId]
 *
 * @typedef {object} PushSender
 * @property {(userId: string, title: string, body: string, data?: PushData) => Promise<void>} send
 * @property {(userId: string, token: string, platform: string) => Promise<void>} registerToken
 */

/**
 * Returns the PushSender that needs no vendor: it stores each notification for the app to fetch.
 * @returns {PushSender}
 */
export function createStoredPushSender(db) {
  return {
    async send(userId, title, body, data = {}) {
      const { type = 'message', actorId = userId, postId, commentId } = data;
      await db.execute(sql`
        INSERT INTO notifications (user_id, title, body, type, actor_id, activity_id, comment_id)
        VALUES (${userId}, ${title}, ${body}, ${type}, ${actorId}, ${postId}, ${commentId})
      `);
    },

    async registerToken(userId, token, platform) {
      await db.execute(sql`
        INSERT INTO device_tokens (token, user_id, platform)
        VALUES (${token}, ${userId}, ${platform})
        ON CONFLICT (token) DO UPDATE
        SET user_id = excluded.user_id,
            platform = excluded.platform,
            updated_at = now()
      `);
    },
  };
}
