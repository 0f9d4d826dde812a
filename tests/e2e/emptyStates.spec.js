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

const MIN_TAB_BAR_GAP = 8;
const CAPTION_LINE_HEIGHT = '18px';

test.use({ viewport: { width: 320, height: 640 } });

async function expectButtonAboveTabBar(page, buttonName) {
  const button = getControl(page, 'button', buttonName);
  const tabBox = await getControl(page, 'tab', 'Feed').boundingBox();
  await expect
    .poll(() =>
      button.evaluate(element => element.getBoundingClientRect().bottom),
    )
    .toBeLessThan(tabBox.y - MIN_TAB_BAR_GAP);
}

async function disconnectOnListsTab(page) {
  await tapControl(page, 'tab', 'Lists');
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

  test(`the empty ${routeName} tab shows its button while offline`, async ({
    page,
  }) => {
    await openScreen(page, routeName);
    await getControl(page, 'button', buttonName).waitFor();

    await disconnectOnListsTab(page);
    await tapControl(page, 'tab', routeName);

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

  test(`the offline ${routeName} tab shows Retry without scrolling`, async ({
    page,
  }) => {
    await disconnectApi(page);

    await openScreen(page, routeName);

    await expectButtonAboveTabBar(page, 'Retry');
  });
}

test('the offline notice of the empty feed fits on one line', async ({
  page,
}) => {
  await openScreen(page, 'Feed');
  await getControl(page, 'button', 'Find Friends').waitFor();

  await disconnectApi(page);

  await expect(getVisibleText(page, 'Showing what loaded last')).toHaveCSS(
    'height',
    CAPTION_LINE_HEIGHT,
  );
});

test('a list centers its error', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await failRequests(page, '/compare/*');

  await openScreen(page, 'Compare', { params: { user: { id: 'unknown' } } });

  const retryBox = await getControl(page, 'button', 'Retry').boundingBox();
  expect(retryBox.y).toBeGreaterThan(page.viewportSize().height / 2);
});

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
