import { captureScreen } from '../support/browser/captureScreen';
import { suspendRequests } from '../support/browser/network';
import { openApp, tapControl, test } from '../support/browser/test';
import { signInUser } from '../support/testApi';

async function openProfile(page, email) {
  await openApp(page, await signInUser(email));
  await tapControl(page, 'tab', 'Profile');
}

test('own profile', async ({ page }) => {
  await openProfile(page, 'noor@example.com');
  await captureScreen(page, 'profile');
});

test('empty profile', async ({ page }) => {
  await openProfile(page, 'sam@example.com');
  await captureScreen(page, 'profile-empty');
});

test('profile before the first pull', async ({ page }) => {
  await suspendRequests(page, '/sync*');
  await openProfile(page, 'noor@example.com');
  await captureScreen(page, 'profile-loading');
});
