import { captureScreen } from '../support/browser/captureScreen';
import { openHistory } from '../support/browser/history';
import { failRequests, suspendRequests } from '../support/browser/network';
import { openScreen } from '../support/browser/openScreen';
import {
  getControl,
  navigateTo,
  tapButton,
  tapControl,
  test,
} from '../support/browser/test';
import { createUser, findItem, signInUser } from '../support/testApi';

async function openUserDiary(page, owner) {
  await openScreen(page, 'UserDiary', {
    user: await signInUser('noor@example.com'),
    params: { userId: owner.id, displayName: 'Maya' },
  });
}

async function saveLog(page, item) {
  await navigateTo(page, 'LogEditor', { item });
  await tapControl(page, 'radio', 'Rating 8 of 10');
  await tapButton(page, 'Save log');
  await getControl(page, 'button', 'Save log').waitFor({ state: 'hidden' });
}

test("a friend's diary", async ({ page }) => {
  await openUserDiary(page, await signInUser('maya@example.com'));
  await captureScreen(page, 'user-diary');
  await suspendRequests(page, '/users/*/diary*');
  await tapControl(page, 'tab', 'Shows');
  await captureScreen(page, 'user-diary-loading');
  await failRequests(page, '/users/*/diary*');
  await tapControl(page, 'tab', 'Albums');
  await captureScreen(page, 'user-diary-error');
});

test("a friend's empty diary", async ({ page }) => {
  await openUserDiary(page, await createUser());
  await captureScreen(page, 'user-diary-empty');
});

test('a failed and a pending diary row', async ({ page }) => {
  const user = await openScreen(page, 'Diary');
  await failRequests(page, '/logs', { status: 422, code: 'future_date' });
  const refusal = page.waitForResponse('**/api/logs');
  await saveLog(page, await findItem(user, 'st anger'));
  await refusal;
  await suspendRequests(page, '/logs');
  await saveLog(page, await findItem(user, 'joni blue'));
  await captureScreen(page, 'diary-unsynced');
});

test('the diary of one artist', async ({ page }) => {
  await openHistory(page, 300);
  await tapButton(page, 'Stats');
  await tapButton(page, /^Radiohead/);
  await captureScreen(page, 'diary-artist');
});
