import { captureScreen } from '../support/browser/captureScreen';
import { disconnectApi, failRequests } from '../support/browser/network';
import {
  fillField,
  getControl,
  navigateTo,
  openApp,
  tapButton,
  tapControl,
  test,
} from '../support/browser/test';
import { createUser, findItem, signInUser } from '../support/testApi';

async function openSettings(page, user) {
  await openApp(page, user);
  await tapControl(page, 'tab', 'Profile');
  await tapButton(page, 'Settings');
}

async function saveLog(page, item) {
  await navigateTo(page, 'LogEditor', { item });
  await tapButton(page, 'Save log');
  await getControl(page, 'button', 'Save log').waitFor({ state: 'hidden' });
}

test('settings', async ({ page }) => {
  await openSettings(page, await signInUser('noor@example.com'));
  await captureScreen(page, 'settings');
  await getControl(page, 'link', 'Terms of use').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-account');
  await tapControl(page, 'tab', 'Rose');
  await tapButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out-rose');
});

test('denied notification permission', async ({ page }) => {
  await openSettings(page, await createUser());
  await page.evaluate(() => window.services.notifications.setPermitted(false));
  await tapButton(page, 'Allow alerts on this phone');
  await captureScreen(page, 'settings-notifications-denied');
});

test('contact matching', async ({ page }) => {
  await openSettings(page, await createUser());
  await tapControl(page, 'switch', 'Let contacts find me');
  await fillField(page, 'Your phone number', '555');
  await tapButton(page, 'Turn on');
  await captureScreen(page, 'settings-phone-number');
});

test('blocked people', async ({ page }) => {
  const user = await createUser();
  const blockedUser = await createUser({ displayName: 'Ticket Reseller' });
  await user.put(`/blocks/${blockedUser.id}`);
  await openSettings(page, user);
  await tapButton(page, /^Blocked people/);
  await captureScreen(page, 'settings-blocked');
  await tapButton(page, 'Unblock Ticket Reseller');
  await captureScreen(page, 'settings-blocked-empty');
});

test('unsynced changes', async ({ page }) => {
  const user = await createUser();
  await failRequests(page, '/logs', { status: 422, code: 'future_date' });
  await openApp(page, user);
  await tapControl(page, 'tab', 'Profile');
  await saveLog(page, await findItem(user, 'Rumours'));
  await getControl(page, 'button', /didn't sync/).waitFor();
  await disconnectApi(page);
  await saveLog(page, await findItem(user, 'Illmatic'));
  await captureScreen(page, 'profile-offline-failed');
  await tapButton(page, /didn't sync/);
  await captureScreen(page, 'settings-unsynced');
});

test('no unsynced changes', async ({ page }) => {
  await openSettings(page, await createUser());
  await tapButton(page, /^Unsynced changes/);
  await captureScreen(page, 'settings-unsynced-empty');
});

test('account deletion', async ({ page }) => {
  await openSettings(page, await createUser());
  await tapButton(page, 'Delete account');
  await captureScreen(page, 'settings-delete-account');
});
