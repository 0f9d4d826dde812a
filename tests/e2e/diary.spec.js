import { expect } from '@playwright/test';
import { openHistory } from '../support/browser/history';
import {
  fillField,
  getControl,
  tapButton,
  tapControl,
  test,
} from '../support/browser/test';

const YEAR = String(new Date().getFullYear() - 3);
/** The status bar, the screen header and the filters end at 147. */
const MAX_TOP_ROW_OFFSET = 153;

async function expectMonthAtTop(page, name) {
  const headings = page.getByRole('heading', { name });
  // One is the screen's title and the other is in the list.
  await expect(headings).toHaveCount(2);
  await expect(headings.last()).toBeInViewport({ ratio: 0.9 });
  expect((await headings.last().boundingBox()).y).toBeLessThan(
    MAX_TOP_ROW_OFFSET,
  );
}

test.beforeEach(async ({ page }) => {
  await openHistory(page, 3000);
  await tapButton(page, 'Diary');
  await tapButton(page, 'Jump to a month');
});

test('jumps to a month three years back', async ({ page }) => {
  await tapButton(page, YEAR);
  await tapButton(page, /^March/);

  await expectMonthAtTop(page, `March ${YEAR}`);
});

test('keeps the month when the kind changes', async ({ page }) => {
  await tapButton(page, YEAR);
  await tapButton(page, /^March/);
  await expectMonthAtTop(page, `March ${YEAR}`);

  await tapControl(page, 'tab', 'Songs');

  await expectMonthAtTop(page, `March ${YEAR}`);
});

test('shows search results from the top after a jump to the undated logs', async ({
  page,
}) => {
  await tapButton(page, /^Undated/);
  await expectMonthAtTop(page, 'Undated');

  await tapButton(page, 'Search diary');
  await fillField(page, 'Search your diary', 'roundhouse');

  await expect(getControl(page, 'heading', '30 entries')).toBeVisible();
  await expect(getControl(page, 'tab', 'All')).toBeInViewport();
});
