import { expect } from '@playwright/test';
import { disconnectApi, failRequests } from '../support/browser/network';
import { openScreen } from '../support/browser/openScreen';
import {
  fillField,
  getControl,
  getVisibleText,
  tapControl,
  test,
} from '../support/browser/test';

test.use({ viewport: { width: 320, height: 640 } });

async function expectButtonAboveTabBar(page, buttonName) {
  const button = getControl(page, 'button', buttonName);
  const tabBox = await getControl(page, 'tab', 'Feed').boundingBox();
  await expect
    .poll(() =>
      button.evaluate(element => element.getBoundingClientRect().bottom),
    )
    .toBeLessThan(tabBox.y);
}

async function showOfflineNotice(page) {
  await disconnectApi(page);
  await getVisibleText(page, "You're offline.").waitFor();
}

for (const [routeName, buttonName] of [
  ['Feed', 'Log your first album'],
  ['Lists', 'Start your first list'],
  ['Profile', 'Log your first album'],
]) {
  test(`the empty ${routeName} tab shows its button without scrolling`, async ({
    page,
  }) => {
    await openScreen(page, routeName);

    await expectButtonAboveTabBar(page, buttonName);
  });
}

for (const [routeName, buttonName] of [
  ['Feed', 'Log your first album'],
  ['Lists', 'Start your first list'],
]) {
  test(`the empty ${routeName} tab shows its button under the offline notice`, async ({
    page,
  }) => {
    await openScreen(page, routeName);
    await getControl(page, 'button', buttonName).waitFor();

    await showOfflineNotice(page);

    await expectButtonAboveTabBar(page, buttonName);
  });
}

for (const routeName of ['Lists', 'Profile']) {
  test(`the ${routeName} tab shows Retry without scrolling`, async ({
    page,
  }) => {
    await failRequests(page, '/sync*');

    await openScreen(page, routeName);

    await expectButtonAboveTabBar(page, 'Retry');
  });
}

test('empty shared lists show their button without scrolling', async ({
  page,
}) => {
  await openScreen(page, 'Lists');

  await tapControl(page, 'tab', 'Shared with me');

  await expectButtonAboveTabBar(page, 'Find Friends');
});

test('a search without results shows its buttons without scrolling', async ({
  page,
}) => {
  await openScreen(page, 'Search');

  await fillField(page, 'Search albums', 'karma police');
  await getControl(page, 'button', 'Search songs').waitFor();

  await expectButtonAboveTabBar(page, 'Add it yourself');
});
