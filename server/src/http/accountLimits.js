import { SECONDS_PER_DAY } from './rateLimiter.js';

function defineDailyLimit(subject, points) {
  return {
    name: `${subject} per account`,
    points,
    durationSeconds: SECONDS_PER_DAY,
  };
}

export const AVATAR_LIMIT = defineDailyLimit('avatar uploads', 50);
export const COMMENT_LIMIT = defineDailyLimit('comments', 500);
export const CONTACT_HASH_LIMIT = defineDailyLimit('contact hashes', 10_000);
export const FOLLOW_LIMIT = defineDailyLimit('follows', 1000);
export const LIST_SHARE_LIMIT = defineDailyLimit('list shares', 1000);
export const REPORT_LIMIT = defineDailyLimit('reports', 100);

// The sync queue can send a week of these writes at once.
export const ITEM_LIMIT = defineDailyLimit('new catalog items', 5000);
export const VENUE_LIMIT = defineDailyLimit('new venues', 1000);
