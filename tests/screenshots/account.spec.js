import { captureScreen } from '../support/browser/captureScreen';
import { disconnectApi } from '../support/browser/network';
import {
  fillField,
  getVisibleText,
  openApp,
  tapButton,
  tapControl,
  test,
} from '../support/browser/test';
import { createUser, getLatestCode, signInUser } from '../support/testApi';

test('sign-up', async ({ page }) => {
  const email = 'new.listener@example.com';
  await openApp(page);
  await captureScreen(page, 'sign-in');
  await fillField(page, 'Email', email);
  await tapButton(page, 'Email me a code');
  await fillField(page, '6-digit code', '000000');
  await captureScreen(page, 'sign-in-code-error');
  await fillField(page, '6-digit code', await getLatestCode(email));
  await fillField(page, 'Display name', 'Maya');
  await fillField(page, 'Handle', 'maya');
  await tapButton(page, 'Continue');
  await captureScreen(page, 'profile-setup-error');
  await fillField(page, 'Handle', 'new_listener');
  await tapButton(page, 'Continue');
  await captureScreen(page, 'password-setup');
});

test('password sign-in', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Use a password instead');
  await fillField(page, 'Email', 'noor@example.com');
  await fillField(page, 'Password', 'a long password');
  await disconnectApi(page);
  await tapButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-password-offline');
  await tapButton(page, 'Forgot password?');
  await captureScreen(page, 'sign-in-reset');
});

test('expired session', async ({ page }) => {
  const user = await createUser();
  await user.post('/auth/logout');
  await openApp(page, user);
  await getVisibleText(page, 'You were signed out').waitFor();
  await captureScreen(page, 'sign-in-expired');
});

test('password change', async ({ page }) => {
  await openApp(page, await signInUser('noor@example.com'));
  await tapControl(page, 'tab', 'Profile');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Change password');
  await tapButton(page, 'Save password');
  await captureScreen(page, 'password-error');
});

test('a link while signed out', async ({ page }) => {
  await page.goto(`${process.env.TEST_PREVIEW_URL}s/list/favourites`);
  await getVisibleText(page, 'Sign in to see this list').waitFor();
  await captureScreen(page, 'sign-in-link');
});
