import { captureScreen } from '../support/browser/captureScreen';
import { openHistory } from '../support/browser/history';
import { openScreen } from '../support/browser/openScreen';
import { tapButton, test } from '../support/browser/test';
import { createUser, signInUser } from '../support/testApi';

async function openUserDiary(page, owner) {
  await openScreen(page, 'UserDiary', {
    user: await signInUser('noor@example.com'),
    params: { userId: owner.id, displayName: 'Maya' },
  });
}

test("a friend's diary", async ({ page }) => {
  await openUserDiary(page, await signInUser('maya@example.com'));
  await captureScreen(page, 'user-diary');
});

test("a friend's empty diary", async ({ page }) => {
  await openUserDiary(page, await createUser());
  await captureScreen(page, 'user-diary-empty');
});

test('the diary of one artist', async ({ page }) => {
  await openHistory(page, 300);
  await tapButton(page, 'Stats');
  await tapButton(page, /^Radiohead/);
  await captureScreen(page, 'diary-artist');
});
