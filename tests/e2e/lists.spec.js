import { expect } from '@playwright/test';
import {
  dragEntry,
  getEntryRow,
  openListEditor,
  swipeEntry,
} from '../support/browser/lists';
import { tapButton, test } from '../support/browser/test';
import { getCenter } from '../support/browser/touch';
import {
  getEntryTitles,
  postAlbumList,
  postNumberedList,
} from '../support/listApi';
import { createUser } from '../support/testApi';

const AUTOSCROLL_POINT = { x: 195, y: 730 };
const AUTOSCROLL_STEP_ROW_COUNT = 5;

let user;
let list;

function pollServerTitles() {
  return expect.poll(() => getEntryTitles(user, list.id));
}

/** Each step has its own timeout, so this fails when autoscroll stalls, however long the whole distance takes. */
async function waitForAutoscroll(page, endPosition) {
  for (
    let position = AUTOSCROLL_STEP_ROW_COUNT;
    position <= endPosition;
    position += AUTOSCROLL_STEP_ROW_COUNT
  ) {
    await expect
      .poll(async () => (await getCenter(getEntryRow(page, position))).y)
      .toBeLessThan(AUTOSCROLL_POINT.y);
  }
}

test.describe('with 3 entries', () => {
  test.beforeEach(async ({ page }) => {
    user = await createUser();
    list = await postAlbumList(user, ['Blue', 'Dummy', 'Kid A']);
    await openListEditor(page, user);
  });

  test('dragging entry 3 to the top persists after a reload', async ({
    page,
  }) => {
    await dragEntry(page, 3, {
      endPoint: await getCenter(getEntryRow(page, 1)),
    });

    await pollServerTitles().toEqual(['Kid A', 'Blue', 'Dummy']);
    await openListEditor(page, user);
    await expect(getEntryRow(page, 1)).toContainText('Kid A');
  });

  test('Undo restores an entry that a swipe removed', async ({ page }) => {
    await swipeEntry(page, 2);
    await pollServerTitles().toEqual(['Blue', 'Kid A']);

    await tapButton(page, 'Undo');

    await pollServerTitles().toEqual(['Blue', 'Dummy', 'Kid A']);
  });

  test('a drag after a removal moves the dragged entry', async ({ page }) => {
    await swipeEntry(page, 1);
    await pollServerTitles().toEqual(['Dummy', 'Kid A']);

    await dragEntry(page, 1, {
      endPoint: await getCenter(getEntryRow(page, 2)),
    });

    await pollServerTitles().toEqual(['Kid A', 'Dummy']);
  });
});

test.describe('with 500 entries', () => {
  test.beforeEach(async ({ page }) => {
    user = await createUser();
    list = await postNumberedList(user, 500);
    await openListEditor(page, user);
  });

  test('fewer than 60 rows are mounted', async ({ page }) => {
    await getEntryRow(page, 20).waitFor();
    // FlatList mounts rows in batches until its window is full.
    await page.waitForTimeout(2000);

    expect(await page.getByLabel(/^No\. \d+,/).count()).toBeLessThan(60);
  });

  test('an entry can be dragged across 100 positions', async ({ page }) => {
    // The autoscroll speed depends on the frame rate, so only the steps have timeouts.
    test.setTimeout(0);

    await dragEntry(page, 1, {
      endPoint: AUTOSCROLL_POINT,
      onBeforeRelease: () => waitForAutoscroll(page, 105),
    });

    await expect
      .poll(async () => (await getEntryTitles(user, list.id)).indexOf('Take 1'))
      .toBeGreaterThanOrEqual(100);
  });
});
