// Keys are part of the stored format: renaming one requires a migration.

export const DEVICE_KEYS = {
  session: 'earmark.session',
  theme: 'earmark.theme',
  installationId: 'earmark.installationId',
  hasRequestedNotifications: 'earmark.hasRequestedNotifications',
};

function getUserKeyPrefix(userId) {
  return `earmark.user.${userId}.`;
}

export function getUserKeys(userId) {
  const prefix = getUserKeyPrefix(userId);
  return {
    queue: `${prefix}queue`,
    confirmed: `${prefix}confirmed`,
    responses: `${prefix}responses`,
    drafts: `${prefix}drafts`,
    recentSearches: `${prefix}recentSearches`,
    notificationCursor: `${prefix}notificationCursor`,
  };
}

/** Returns the key that holds a copy of the value of `key` when that value cannot be parsed. */
export function getBackupKey(key) {
  return `${key}.unreadable`;
}

export function removeUserKeys(storage, userId) {
  storage
    .getKeys()
    .filter(key => key.startsWith(getUserKeyPrefix(userId)))
    .forEach(key => storage.removeItem(key));
}
