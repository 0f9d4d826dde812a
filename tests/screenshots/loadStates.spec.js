import { captureScreen } from '../support/browser/captureScreen';
import {
  disconnectApi,
  failRequests,
  suspendRequests,
} from '../support/browser/network';
import { openScreen } from '../support/browser/openScreen';
import {
  getControl,
  getVisibleText,
  navigateTo,
  test,
} from '../support/browser/test';

const UNKNOWN_ID = '0198c2f4-0000-7000-8000-000000000000';
const OWNER = { userId: UNKNOWN_ID, displayName: 'Maya' };
const POST = { postKey: { type: 'log', id: UNKNOWN_ID }, title: 'Blue' };
const ITEM = { id: UNKNOWN_ID, kind: 'album', title: 'Blue' };
const LISTS = { viewerListId: UNKNOWN_ID, otherListId: UNKNOWN_ID };

// Each row has a screenshot name, a route name, the request that the screen waits for, and params.
const LOADING_SCREENS = [
  ['log', 'LogDetail', '/logs/*', { logId: UNKNOWN_ID }],
  ['concert', 'ConcertDetail', '/concerts/*', { concertId: UNKNOWN_ID }],
  ['venue', 'VenueDetail', '/venues/*', { venueId: UNKNOWN_ID }],
  ['list-view', 'ListView', '/lists/*', { listId: UNKNOWN_ID }],
  ['share-link', 'ListLink', '/lists/by-slug/*', { slug: 'unknown' }],
  ['compare-lists', 'ListCompare', '/lists/*', LISTS],
  ['post-comments', 'Comments', '/logs/*/comments', POST],
  ['post-likes', 'Likes', '/logs/*/likes', POST],
  ['friends-reviews', 'FriendReviews', '/catalog/*/reviews', { item: ITEM }],
  ['user-diary', 'UserDiary', '/users/*/diary*', OWNER],
  [
    'user-profile-lists',
    'UserContent',
    '/users/*/lists',
    { ...OWNER, collection: 'lists' },
  ],
  [
    'profile-followers',
    'Follows',
    '/users/*/followers',
    { ...OWNER, collection: 'followers' },
  ],
  ['settings-blocked', 'BlockedUsers', '/blocks'],
  ['lists', 'Lists', '/sync*'],
  ['profile', 'Profile', '/{sync*,users/*}'],
  ['diary', 'Diary', '/sync*'],
  ['ratings', 'Ratings', '/sync*'],
  ['stats', 'Stats', '/sync*'],
  ['shows', 'Shows', '/sync*'],
  ['listen-later', 'ListenLater', '/sync*'],
  ['on-repeat', 'OnRepeat', '/sync*'],
  ['on-this-day', 'OnThisDay', '/sync*'],
];

const MISSING_CONTENT_SCREENS = [
  ['log', 'LogDetail', { logId: UNKNOWN_ID }],
  ['concert', 'ConcertDetail', { concertId: UNKNOWN_ID }],
  ['item', 'ItemDetail', { itemId: UNKNOWN_ID }],
  ['venue', 'VenueDetail', { venueId: UNKNOWN_ID }],
  ['list-editor', 'ListEditor', { listId: UNKNOWN_ID }],
];

for (const [name, routeName, pathGlob, params] of LOADING_SCREENS) {
  test(`${routeName} while it loads`, async ({ page }) => {
    await suspendRequests(page, pathGlob);
    await openScreen(page, routeName, { params });
    await captureScreen(page, `${name}-loading`);
  });

  test(`${routeName} after a failed request`, async ({ page }) => {
    await failRequests(page, pathGlob);
    await openScreen(page, routeName, { params });
    await getVisibleText(page, "That didn't load").waitFor();
    await captureScreen(page, `${name}-error`);
    await disconnectApi(page);
    await page.reload();
    await getControl(page, 'tab', 'Feed').waitFor();
    await navigateTo(page, routeName, params);
    await captureScreen(page, `${name}-offline`);
  });
}

test('screens of missing content', async ({ page }) => {
  await openScreen(page, 'Feed');
  for (const [name, routeName, params] of MISSING_CONTENT_SCREENS) {
    await navigateTo(page, routeName, params);
    await captureScreen(page, `${name}-missing`);
  }
});

test('screens of an empty history', async ({ page }) => {
  await openScreen(page, 'OnRepeat');
  await captureScreen(page, 'on-repeat-empty');
  await navigateTo(page, 'OnThisDay');
  await captureScreen(page, 'on-this-day-empty');
});
