import { expect } from '@playwright/test';
import {
  fillField,
  getControl,
  getVisibleText,
  openApp,
  tapButton,
  tapControl,
  tapElement,
  test,
} from '../support/browser/test';
import { dispatchTouchDrag, getCenter } from '../support/browser/touch';
import {
  createLog,
  createUser,
  getLatestCode,
  getLogs,
  signInUser,
} from '../support/testApi';

const REVIEW = 'So little on the tape and nothing missing.';

async function signUp(page, email) {
  await openApp(page);
  await fillField(page, 'Email', email);
  await tapButton(page, 'Email me a code');
  await getVisibleText(page, 'Check your email').waitFor();
  await fillField(page, '6-digit code', await getLatestCode(email));
  await fillField(page, 'Display name', 'Ada');
  await fillField(page, 'Handle', 'ada');
  await tapButton(page, 'Continue');
  await tapButton(page, 'Not now');
}

async function openAlbum(page) {
  await tapControl(page, 'tab', 'Search');
  await fillField(page, 'Search albums', 'Blue');
  await tapButton(page, /^Blue Joni Mitchell/);
}

test("a new user's log persists after a restart and on a second device", async ({
  page,
  browser,
}) => {
  const email = 'ada@example.com';
  await signUp(page, email);
  await openAlbum(page);
  await tapButton(page, 'Log');
  await tapControl(page, 'radio', 'Rating 8 of 10');
  await fillField(page, 'Review', REVIEW);
  await tapButton(page, 'Save log');
  const user = await signInUser(email);
  await expect.poll(() => getLogs(user)).toHaveLength(1);

  await page.reload();
  const secondPage = await (await browser.newContext()).newPage();
  await openApp(secondPage, user);

  for (const devicePage of [page, secondPage]) {
    await openAlbum(devicePage);
    await expect(devicePage.getByLabel('Your rating 8')).toBeVisible();
    await expect(getVisibleText(devicePage, REVIEW)).toBeVisible();
  }
});

test('sliding across the rating cells selects the last one', async ({
  page,
}) => {
  await openApp(page, await createUser());
  await openAlbum(page);
  await tapButton(page, 'Log');
  const lastCell = getControl(page, 'radio', 'Rating 9 of 10');

  await dispatchTouchDrag(page, {
    startPoint: await getCenter(getControl(page, 'radio', 'Rating 2 of 10')),
    endPoint: await getCenter(lastCell),
  });

  await expect(lastCell).toBeChecked();
});

test('a second tap on a closing sheet does nothing', async ({ page }) => {
  const user = await createUser();
  await createLog(user, 'Blue', { review: REVIEW });
  await openApp(page, user);
  await openAlbum(page);
  await getVisibleText(page, REVIEW).tap();
  await tapButton(page, 'More');
  await tapButton(page, 'Delete log');
  const deleteButton = getControl(page, 'button', 'Delete');
  await tapElement(deleteButton, { trial: true });

  await deleteButton.dblclick({ delay: 30 });

  await expect.poll(() => getLogs(user)).toEqual([]);
  await expect(page.getByLabel('Plays 0')).toBeVisible();
});
