import { captureScreen } from '../support/browser/captureScreen';
import { openHistory } from '../support/browser/history';
import { disconnectApi } from '../support/browser/network';
import { openScreen } from '../support/browser/openScreen';
import {
  fillField,
  getControl,
  tapButton,
  tapControl,
  test,
} from '../support/browser/test';
import { createLog, createUser } from '../support/testApi';

const LARGE_LOG_COUNT = 3000;
const LAST_YEAR = String(new Date().getFullYear() - 1);

async function captureShortcuts(page, suffix) {
  for (const label of ['Diary', 'Ratings', 'Stats']) {
    await tapButton(page, label);
    await captureScreen(page, `${label.toLowerCase()}-${suffix}`);
    await tapButton(page, 'Back');
  }
}

function scrollToHeading(page, name) {
  return getControl(page, 'heading', name).evaluate(heading =>
    heading.scrollIntoView(),
  );
}

for (const logCount of [0, 3, LARGE_LOG_COUNT]) {
  test(`history of ${logCount} logs`, async ({ page }) => {
    await openHistory(page, logCount);
    await captureShortcuts(page, logCount);
  });
}

for (const logCount of [3, LARGE_LOG_COUNT]) {
  test(`on repeat with ${logCount} logs`, async ({ page }) => {
    await openHistory(page, logCount);
    await tapButton(page, 'On repeat: See all');
    await captureScreen(page, `on-repeat-${logCount}`);
  });
}

test('taking an item off repeat', async ({ page }) => {
  const user = await createUser();
  for (const query of ['Blue', 'The Dark Side of the Moon', 'Homogenic']) {
    await createLog(user, query, { rating: 9, onRepeat: true });
  }
  await openScreen(page, 'OnRepeat', { user });
  await tapButton(page, 'Take Blue off repeat');
  await captureScreen(page, 'on-repeat-undo');
  await tapButton(page, /^Homogenic/);
  await captureScreen(page, 'item-on-repeat');
});

test('on this day', async ({ page }) => {
  await openHistory(page, LARGE_LOG_COUNT);
  await captureScreen(page, 'on-this-day-card');
  await tapButton(page, /ago today/);
  await captureScreen(page, 'on-this-day');
});

test('diary months', async ({ page }) => {
  await openHistory(page, LARGE_LOG_COUNT);
  await tapButton(page, 'Diary');
  await tapButton(page, 'Jump to a month');
  await captureScreen(page, 'diary-months');
  await tapButton(page, LAST_YEAR);
  await tapButton(page, /^January/);
  await captureScreen(page, 'diary-month');
  await tapButton(page, 'Jump to a month');
  await tapButton(page, /^Undated/);
  await captureScreen(page, 'diary-undated');
});

test('diary search, offline', async ({ page }) => {
  await openHistory(page, LARGE_LOG_COUNT);
  await tapButton(page, 'Diary');
  await tapButton(page, 'Search diary');
  await disconnectApi(page);
  await fillField(page, 'Search your diary', 'big thief');
  await captureScreen(page, 'diary-search-offline');
  await fillField(page, 'Search your diary', 'polka');
  await captureScreen(page, 'diary-search-empty');
});

test('ratings views and a list from them', async ({ page }) => {
  await openHistory(page, LARGE_LOG_COUNT);
  await tapButton(page, 'Ratings');
  await tapButton(page, /^Sort/);
  await captureScreen(page, 'ratings-sort');
  await tapControl(page, 'radio', 'Most played');
  await tapButton(page, /^Filter/);
  for (const rating of [10, 9, 8]) {
    await tapButton(page, `Rated ${rating}`);
  }
  await captureScreen(page, 'ratings-filter');
  await tapButton(page, 'Done');
  await tapButton(page, 'Make a list');
  await captureScreen(page, 'ratings-make-list');
  await tapButton(page, 'Close');
  await tapControl(page, 'tab', 'Artists');
  await captureScreen(page, 'ratings-no-matches');
});

test('year in review', async ({ page }) => {
  await openHistory(page, LARGE_LOG_COUNT);
  await tapButton(page, 'Stats');
  await tapControl(page, 'tab', 'All time');
  await captureScreen(page, 'stats-all-time');
  await tapControl(page, 'tab', LAST_YEAR);
  await captureScreen(page, 'stats-year');
  await scrollToHeading(page, 'Most logged artists');
  await captureScreen(page, 'stats-year-music');
  await scrollToHeading(page, 'Decades');
  await captureScreen(page, 'stats-year-shows');
});
