import { captureScreen } from '../support/browser/captureScreen';
import {
  disconnectApi,
  failRequests,
  suspendRequests,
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

const LONG_TITLE =
  'When the Pawn Hits the Conflicts He Thinks Like a King 宇多田ヒカルの長いタイトル What He Knows Throws the Blows';

async function searchAlbums(page, user, query) {
  await openApp(page, user);
  await tapControl(page, 'tab', 'Search');
  await fillField(page, 'Search albums', query);
}

test('search and item detail', async ({ page }) => {
  await searchAlbums(page, await signInUser('noor@example.com'), 'blue');
  await captureScreen(page, 'search');
  await tapButton(page, /^Blue Joni Mitchell/);
  await captureScreen(page, 'item');
  await tapControl(page, 'link', 'Joni Mitchell');
  await captureScreen(page, 'item-artist');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await tapButton(page, 'Clear search');
  await captureScreen(page, 'search-recent');
});

test('search states', async ({ page }) => {
  await searchAlbums(page, await createUser(), '');
  await captureScreen(page, 'search-idle');
  await fillField(page, 'Search albums', 'karma police');
  await getControl(page, 'button', 'Search songs').waitFor();
  await captureScreen(page, 'search-no-results');
  await suspendRequests(page, '/catalog/search*');
  await fillField(page, 'Search albums', 'blue rev');
  await captureScreen(page, 'search-loading');
  await disconnectApi(page);
  await captureScreen(page, 'search-offline');
});

test('item detail states', async ({ page }) => {
  await searchAlbums(page, await createUser(), 'joni blue');
  await failRequests(page, '/catalog/*-*');
  await tapButton(page, /^Blue Joni Mitchell/);
  await getControl(page, 'button', 'Retry').waitFor();
  await captureScreen(page, 'item-error');
  await suspendRequests(page, '/catalog/*-*');
  await tapControl(page, 'link', 'Joni Mitchell');
  await captureScreen(page, 'item-loading');
});

test('log editor and detail', async ({ page }) => {
  await searchAlbums(page, await signInUser('noor@example.com'), 'blue');
  await tapButton(page, /^Blue Joni Mitchell/);
  await tapButton(page, 'Log');
  await tapControl(page, 'radio', 'Rating 8 of 10');
  await fillField(page, 'Review', 'So little on the tape and nothing missing.');
  await captureScreen(page, 'log-editor');
  await tapButton(page, 'Pick a date');
  await captureScreen(page, 'log-editor-calendar');
  await tapButton(page, 'Next month');
  await tapButton(page, /day 15 /);
  await captureScreen(page, 'log-editor-future-date');
  await tapButton(page, 'Close');
  await captureScreen(page, 'log-editor-discard');
  await tapButton(page, 'Discard');
  await tapButton(page, /Finally clicked/);
  await captureScreen(page, 'log');
  await tapButton(page, 'More');
  await captureScreen(page, 'log-menu');
  await tapButton(page, 'Delete log');
  await captureScreen(page, 'log-delete');
});

test('manual item with long text, offline', async ({ page }) => {
  await searchAlbums(page, await createUser(), 'blue');
  await tapButton(page, 'Add it yourself');
  await captureScreen(page, 'new-item');
  await disconnectApi(page);
  await fillField(page, 'Title', LONG_TITLE);
  await tapButton(page, 'Add album');
  await fillField(page, 'Review', 'It keeps on giving. '.repeat(101));
  await tapButton(page, 'Save log');
  await captureScreen(page, 'log-editor-too-long');
  await fillField(page, 'Review', 'It keeps on giving. '.repeat(100));
  await tapButton(page, 'Save log');
  await captureScreen(page, 'item-long-offline');
  await tapButton(page, /It keeps on giving/);
  await captureScreen(page, 'log-long-pending');
});

test('refused log', async ({ page }) => {
  await failRequests(page, '/logs', { status: 422, code: 'future_date' });
  await searchAlbums(page, await createUser(), 'st anger');
  await tapButton(page, 'Log St. Anger');
  await tapControl(page, 'radio', 'Rating 3 of 10');
  await tapButton(page, 'Save log');
  await tapButton(page, /^St. Anger Metallica/);
  await captureScreen(page, 'item-log-failed');
  await page.getByText('Today', { exact: true }).tap();
  await captureScreen(page, 'log-failed');
});
