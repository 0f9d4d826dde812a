import { captureScreen } from '../support/browser/captureScreen';
import {
  disconnectApi,
  failRequests,
  reconnectApi,
} from '../support/browser/network';
import {
  fillField,
  getControl,
  openApp,
  tapButton,
  tapControl,
  test,
} from '../support/browser/test';
import { createUser, signInUser } from '../support/testApi';

const LONG_NAME =
  'The World Is a Beautiful Place & I Am No Longer Afraid to Die 青葉市子';
const LONG_VENUE = '新木場スタジオコースト Memorial Hall and Botanical Gardens';
const LONG_LINEUP = Array.from(
  { length: 23 },
  (value, index) => `Band ${index + 1}`,
).join('\n');

async function openShows(page, user) {
  await openApp(page, user);
  await tapControl(page, 'tab', 'Profile');
  await tapButton(page, /^Shows/);
}

async function openSearchTab(page, tabName) {
  await openApp(page, await signInUser('noor@example.com'));
  await tapControl(page, 'tab', 'Search');
  await tapControl(page, 'tab', tabName);
}

test('shows and concert detail', async ({ page }) => {
  await openShows(page, await signInUser('noor@example.com'));
  await captureScreen(page, 'shows');
  await tapButton(page, /^Concert .* Big Thief/);
  await captureScreen(page, 'concert');
  await tapButton(page, 'More');
  await captureScreen(page, 'concert-menu');
  await tapButton(page, 'Edit show');
  await captureScreen(page, 'concert-editor');
});

test('venue search and detail', async ({ page }) => {
  await openSearchTab(page, 'Venue');
  await captureScreen(page, 'venue-search-idle');
  await fillField(page, 'Search venues', 'amsterdam');
  await captureScreen(page, 'venue-search');
  await tapButton(page, /^Paradiso/);
  await captureScreen(page, 'venue');
  await tapButton(page, 'Back');
  await tapButton(page, /^Melkweg/);
  await captureScreen(page, 'venue-empty');
  await tapButton(page, 'Back');
  await fillField(page, 'Search venues', 'Albert Hall');
  await tapButton(page, 'Add it yourself');
  await captureScreen(page, 'venue-new');
  await fillField(page, 'Venue name', 'Albert Hall Nottingham');
  await fillField(page, 'City', 'Nottingham');
  await captureScreen(page, 'venue-new-city');
});

test('shows of an artist', async ({ page }) => {
  await openSearchTab(page, 'Artist');
  await fillField(page, 'Search artists', 'mitski');
  await tapButton(page, /^Mitski/);
  await captureScreen(page, 'shows-artist');
});

test('empty editor and its pickers', async ({ page }) => {
  await openShows(page, await createUser());
  await captureScreen(page, 'shows-empty');
  await tapButton(page, 'Log your first show');
  await tapButton(page, 'Save show');
  await captureScreen(page, 'concert-editor-errors');
  await tapButton(page, 'Add performers');
  await fillField(page, 'Search artists', 'Big');
  await captureScreen(page, 'concert-picker-artist');
  await tapButton(page, /^Big Thief/);
  await captureScreen(page, 'concert-picker-performers');
  await tapButton(page, 'Done');
  await tapButton(page, /^Date/);
  await captureScreen(page, 'concert-picker-day');
  await tapButton(page, /^Year/);
  await captureScreen(page, 'concert-picker-year');
  await tapButton(page, '1995');
  await captureScreen(page, 'concert-picker-month');
  await tapButton(page, 'October 1995');
  await captureScreen(page, 'concert-picker-six-weeks');
});

test('long text, offline and then refused', async ({ page }) => {
  await openShows(page, await createUser());
  await tapButton(page, 'Log your first show');
  await disconnectApi(page);
  await tapButton(page, /^Who did you see/);
  await fillField(page, 'Search artists', LONG_NAME);
  await tapButton(page, /as typed$/);
  await tapButton(page, /^Where was it/);
  await fillField(page, 'Search venues', LONG_VENUE);
  await captureScreen(page, 'concert-picker-venue-offline');
  await tapButton(page, 'Add it yourself');
  await fillField(page, 'City', 'Tokyo');
  await tapButton(page, 'Add venue');
  await tapButton(page, 'Paste a lineup');
  await fillField(page, 'Lineup', LONG_LINEUP);
  await captureScreen(page, 'concert-picker-lineup');
  await tapButton(page, 'Add 23 names');
  await captureScreen(page, 'concert-editor-long');
  await tapButton(page, 'Move 3 names to notes');
  await tapControl(page, 'radio', 'The show 9 of 10');
  await tapControl(page, 'radio', 'The venue 6 of 10');
  await tapButton(page, 'Save show');
  // The toast covers the center of the row.
  await getControl(page, 'button', /Venue rating/).tap({
    position: { x: 10, y: 10 },
  });
  await captureScreen(page, 'venue-long-pending');
  await failRequests(page, '/concerts', { status: 422, code: 'future_date' });
  await reconnectApi(page);
  await tapButton(page, 'Back');
  await page.getByText('Not saved to your account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'concert-long-failed');
});
