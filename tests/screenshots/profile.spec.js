import { captureScreen } from '../support/browser/captureScreen';
import {
  disconnectApi,
  failRequests,
  suspendRequests,
} from '../support/browser/network';
import {
  fillField,
  getControl,
  getVisibleText,
  navigateTo,
  openApp,
  tapButton,
  tapControl,
  test,
} from '../support/browser/test';
import { createUser, signInUser } from '../support/testApi';

const LONG_NAME = '宇多田ヒカル Wolfeschlegelsteinhausen-Bergerdorff';

async function openProfile(page, email) {
  await openApp(page, await signInUser(email));
  await tapControl(page, 'tab', 'Profile');
}

async function openOtherProfile(page, user) {
  await openProfile(page, 'noor@example.com');
  await navigateTo(page, 'UserProfile', { userId: user.id });
}

async function choosePhoto(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Add a photo');
  await (
    await fileChooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

test('own profile', async ({ page }) => {
  await openProfile(page, 'noor@example.com');
  await getVisibleText(page, 'Recent logs').waitFor();
  await captureScreen(page, 'profile');
  await getVisibleText(page, 'Recent shows').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-lists-shows');
  await tapButton(page, /^Followers/);
  await captureScreen(page, 'profile-followers');
});

test('empty profile', async ({ page }) => {
  await openProfile(page, 'sam@example.com');
  await captureScreen(page, 'profile-empty');
  await tapButton(page, /^Following/);
  await captureScreen(page, 'profile-following-empty');
});

test('edit profile', async ({ page }) => {
  const user = await createUser({ displayName: LONG_NAME });
  await openProfile(page, user.email);
  await tapButton(page, 'Edit profile');
  await choosePhoto(page, Buffer.from('not an image'));
  await fillField(page, 'Handle', 'maya');
  await tapButton(page, 'Save profile');
  await getVisibleText(page, "We couldn't read that photo").waitFor();
  await captureScreen(page, 'profile-edit-errors');
  await choosePhoto(page, await page.screenshot());
  await getControl(page, 'button', 'Remove photo').waitFor();
  await captureScreen(page, 'profile-edit-photo');
});

test("another user's profile", async ({ page }) => {
  await openOtherProfile(page, await signInUser('maya@example.com'));
  await getControl(page, 'button', 'Compare').waitFor();
  await captureScreen(page, 'user-profile');
  await disconnectApi(page);
  await tapButton(page, 'More');
  await captureScreen(page, 'user-profile-offline-menu');
  await tapButton(page, 'Block');
  await captureScreen(page, 'user-profile-block');
});

test("another user's lists and shows", async ({ page }) => {
  await openOtherProfile(page, await signInUser('maya@example.com'));
  await getControl(page, 'button', 'Compare').waitFor();
  await tapButton(page, /^Shows/);
  await captureScreen(page, 'user-profile-shows');
  await tapButton(page, 'Back');
  await tapButton(page, 'Lists: See all');
  await captureScreen(page, 'user-profile-lists');
});

test("another user's empty profile", async ({ page }) => {
  await openOtherProfile(page, await createUser({ displayName: LONG_NAME }));
  await captureScreen(page, 'user-profile-empty');
});

test("another user's profile while it loads", async ({ page }) => {
  await suspendRequests(page, '/users/*');
  await openOtherProfile(page, await createUser());
  await captureScreen(page, 'user-profile-loading');
});

test('missing profile', async ({ page }) => {
  await failRequests(page, '/users/*', { status: 404, code: 'not_found' });
  await openOtherProfile(page, await createUser());
  await captureScreen(page, 'user-profile-missing');
});
