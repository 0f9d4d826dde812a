import groupBy from 'lodash/groupBy';

function isClearedBy(bookmark, log) {
  return (
    log.itemId === bookmark.itemId &&
    !log.isImported &&
    Date.parse(log.createdAt) >= Date.parse(bookmark.updatedAt)
  );
}

export function findClearedBookmarks(bookmarks, log) {
  return bookmarks.filter(bookmark => isClearedBy(bookmark, log));
}

/** Returns `bookmarks` without those whose item was logged later, which the server deletes when the log syncs. */
export function omitLoggedBookmarks(bookmarks, logs) {
  const logsByItemId = groupBy(logs, 'itemId');
  return bookmarks.filter(
    bookmark =>
      !logsByItemId[bookmark.itemId]?.some(log => isClearedBy(bookmark, log)),
  );
}
