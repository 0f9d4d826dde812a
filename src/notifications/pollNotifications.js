import { z } from 'zod';
import { createApiClient } from '../api/client';
import { readJson, tryWriteJson } from '../storage/json';
import { getUserKeys } from '../storage/keys';
import { readSession } from '../storage/session';

/** The stored cursor is null when no poll has returned a notification. */
const cursorSchema = z.string().nullable();

async function displayNotifications(notifications, userId, items) {
  const oldestFirst = [...items].reverse();
  for (const { id, type, title, body, subjectType, subjectId } of oldestFirst) {
    await notifications.displayNotification({
      id,
      title,
      body,
      data: { userId, type, subjectType, subjectId },
    });
  }
}

/**
 * Displays the notifications that arrived since the previous poll and resolves with the
 * unread count. It needs neither React nor the store, so it also runs in a headless task.
 */
export async function pollNotifications(services) {
  const { notifications, storage } = services;
  const session = readSession(storage);
  if (!session?.user.handle) {
    return 0;
  }
  const cursorKey = getUserKeys(session.user.id).notificationCursor;
  const cursor = readJson(storage, cursorKey, cursorSchema);
  const { sendRequest } = createApiClient({ services, token: session.token });
  const page = await sendRequest({
    url: '/notifications/new',
    params: { cursor },
  });
  const isPermitted = await notifications.isPermitted();

  // A sign-out or a concurrent poll makes the response stale.
  const isStale =
    readSession(storage)?.token !== session.token ||
    readJson(storage, cursorKey, cursorSchema) !== cursor;
  if (isStale) {
    return page.unreadCount;
  }
  const isCursorStored = tryWriteJson(
    storage,
    cursorKey,
    page.nextCursor ?? cursor ?? null,
  );
  // The first poll returns notifications from before the sign-in, which only the bell reports.
  const isFirstPoll = cursor === undefined;
  if (isPermitted && isCursorStored && !isFirstPoll) {
    await displayNotifications(notifications, session.user.id, page.items);
  }
  return page.unreadCount;
}
