import { test as uncheckedTest } from '@playwright/test';
import { captureScreen } from '../support/browser/captureScreen';
import { openLists } from '../support/browser/lists';
import {
  disconnectApi,
  failRequests,
  suspendRequests,
} from '../support/browser/network';
import { navigateTo, tapButton, test } from '../support/browser/test';
import { postList } from '../support/listApi';
import { createLog, createUser } from '../support/testApi';

async function createNotifiedUser() {
  const user = await createUser();
  const friend = await createUser({ displayName: 'Ada' });
  const commenter = await createUser({ displayName: '宇多田ヒカル' });
  const log = await createLog(user, 'hejira', { visibility: 'public' });
  const list = await postList(friend, [], { visibility: 'public' });
  await friend.put(`/follow/${user.id}`);
  await user.put(`/follow/${friend.id}`);
  await user.post('/notifications/read', {});
  await friend.put(`/lists/${list.id}/shares/${user.id}`);
  await friend.put(`/logs/${log.id}/like`);
  await commenter.put(`/follow/${user.id}`);
  await commenter.post(`/logs/${log.id}/comments`, {
    text: 'The bass on this one keeps me company on every night drive. '.repeat(
      4,
    ),
  });
  return user;
}

async function openNotifications(page, user) {
  await openLists(page, user);
  await tapButton(page, /^Notifications/);
}

test('notifications', async ({ page }) => {
  await openNotifications(page, await createNotifiedUser());
  await captureScreen(page, 'notifications');
  await page.evaluate(() => window.services.notifications.setPermitted(false));
  await tapButton(page, /^Turn on alerts/);
  await disconnectApi(page);
  await captureScreen(page, 'notifications-denied-offline');
});

test('no notifications', async ({ page }) => {
  await openNotifications(page, await createUser());
  await tapButton(page, /^Turn on alerts/);
  await captureScreen(page, 'notifications-empty');
});

for (const [state, interceptRequests] of [
  ['loading', suspendRequests],
  ['error', failRequests],
]) {
  test(`notifications: ${state}`, async ({ page }) => {
    await interceptRequests(page, '/notifications');
    await openNotifications(page, await createUser());
    await captureScreen(page, `notifications-${state}`);
  });
}

// React logs the render error, which `test` would report as a failure.
uncheckedTest('the error boundary', async ({ page }) => {
  await openLists(page, await createUser());
  // Log Detail throws without its params.
  await navigateTo(page, 'LogDetail');
  await captureScreen(page, 'error-boundary');
});
