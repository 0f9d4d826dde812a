import { captureScreen } from '../support/browser/captureScreen';
import {
  dragEntry,
  getEntryRow,
  openListEditor,
  openLists,
  swipeEntry,
} from '../support/browser/lists';
import { disconnectApi, failRequests } from '../support/browser/network';
import {
  fillField,
  getControl,
  navigateTo,
  tapButton,
  test,
} from '../support/browser/test';
import { getCenter } from '../support/browser/touch';
import { postAlbumList, postList } from '../support/listApi';
import { createUser, signInUser } from '../support/testApi';

const LONG_TITLE =
  'Records for walking home the long way 夜の散歩のためのアルバム, mostly in winter';

async function openFriendList(page, listId) {
  await openLists(page, await signInUser('noor@example.com'));
  await navigateTo(page, 'ListView', { listId });
}

async function openNewAlbumList(page) {
  const user = await createUser();
  await postAlbumList(user, ['Blue', 'Dummy', 'Kid A']);
  await openListEditor(page, user);
}

test('lists and the Add sheet', async ({ page }) => {
  await openLists(page, await signInUser('noor@example.com'));
  await captureScreen(page, 'lists');
  await tapButton(page, 'Add');
  await captureScreen(page, 'add-sheet');
  await tapButton(page, /^Log music/);
  await fillField(page, 'Search albums', 'hejira');
  await tapButton(page, /^Hejira/);
  await tapButton(page, 'Add to list');
  await captureScreen(page, 'add-to-list');
});

test('list editor and pairwise ranking', async ({ page }) => {
  await openListEditor(
    page,
    await signInUser('noor@example.com'),
    'Albums of my life',
  );
  await captureScreen(page, 'list-editor');
  await getEntryRow(page, 2).tap();
  await captureScreen(page, 'list-editor-entry');
  await tapButton(page, 'Help me rank it');
  await tapButton(page, /Ranking$/);
  await captureScreen(page, 'pairwise');
  await tapButton(page, 'Too close to call');
  await captureScreen(page, 'pairwise-result');
  await tapButton(page, 'Close');
  await tapButton(page, 'Discard');
  await tapButton(page, 'Add albums');
  await captureScreen(page, 'list-picker');
  await tapButton(page, 'Close');
  await getEntryRow(page, 2).tap();
  await tapButton(page, /^Move to No/);
  await fillField(page, 'New number', '4');
  await captureScreen(page, 'list-editor-move');
});

test('concert and venue lists', async ({ page }) => {
  await openListEditor(
    page,
    await signInUser('noor@example.com'),
    'Best nights out',
  );
  await captureScreen(page, 'list-editor-concerts');
  await tapButton(page, 'Add shows');
  await captureScreen(page, 'list-picker-concerts');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await tapButton(page, /Rooms that sound right/);
  await tapButton(page, 'View list');
  await captureScreen(page, 'list-view-own');
});

test('a new list with long text, offline', async ({ page }) => {
  await openLists(page, await createUser());
  await captureScreen(page, 'lists-empty');
  await tapButton(page, 'New list');
  await tapButton(page, 'Venues');
  await tapButton(page, 'Create list');
  await captureScreen(page, 'list-new');
  await disconnectApi(page);
  await fillField(page, 'Title', LONG_TITLE);
  await tapButton(page, 'Create list');
  await captureScreen(page, 'list-editor-empty');
  await tapButton(page, 'Add venues');
  await fillField(page, 'Search venues', LONG_TITLE);
  await tapButton(page, 'Add it yourself');
  await fillField(page, 'City', '東京');
  await tapButton(page, 'Add venue');
  await captureScreen(page, 'list-picker-offline');
  await tapButton(page, /^Done/);
  await tapButton(page, 'Back');
  await captureScreen(page, 'lists-pending');
});

test('a drag and a swipe', async ({ page }) => {
  await openNewAlbumList(page);
  await dragEntry(page, 2, {
    endPoint: await getCenter(getEntryRow(page, 1)),
    onBeforeRelease: () =>
      captureScreen(page, 'list-editor-drag', { isMidGesture: true }),
  });
  await getControl(page, 'button', /^No. 1, Dummy/).waitFor();
  await swipeEntry(page, 3, {
    onBeforeRelease: () =>
      captureScreen(page, 'list-editor-swipe', { isMidGesture: true }),
  });
});

test('a removal', async ({ page }) => {
  await openNewAlbumList(page);
  await getEntryRow(page, 3).tap();
  await tapButton(page, 'Remove from list');
  await getControl(page, 'button', 'Undo').waitFor();
  await captureScreen(page, 'list-editor-undo');
});

test('list details and deletion', async ({ page }) => {
  await openNewAlbumList(page);
  await tapButton(page, 'More');
  await tapButton(page, 'Edit title and visibility');
  await captureScreen(page, 'list-details');
  await tapButton(page, 'Close');
  await tapButton(page, 'More');
  await tapButton(page, 'Delete list');
  await captureScreen(page, 'list-delete');
});

test('a note and a refused edit', async ({ page }) => {
  await openNewAlbumList(page);
  await failRequests(page, '/lists/*/entries/*');
  await getEntryRow(page, 1).tap();
  await tapButton(page, 'Add a note');
  await fillField(page, 'Note', LONG_TITLE);
  await captureScreen(page, 'list-note');
  await tapButton(page, 'Save note');
  await captureScreen(page, 'list-editor-failed');
});

test('the offer to rank an added item', async ({ page }) => {
  const user = await createUser();
  await postAlbumList(user, ['Dummy', 'Kid A']);
  await openLists(page, user);
  await navigateTo(page, 'Search');
  await fillField(page, 'Search albums', 'aja');
  await tapButton(page, /^Aja/);
  await tapButton(page, 'Add to list');
  await tapButton(page, /^Favourites/);
  await captureScreen(page, 'add-to-list-added');
});

test("a friend's list", async ({ page }) => {
  const maya = await signInUser('maya@example.com');
  const { items: lists } = (await maya.get('/lists')).body;
  await openFriendList(
    page,
    lists.find(list => list.title === 'Desert island').id,
  );
  await captureScreen(page, 'list-view');
  await navigateTo(page, 'ListView', {
    listId: lists.find(list => list.visibility === 'private').id,
  });
  await captureScreen(page, 'list-view-private');
});

test('a list with a private concert', async ({ page }) => {
  const owner = await createUser();
  const [venue] = (await owner.get('/venues?q=paradiso')).body.items;
  const concertIds = [];
  for (const visibility of ['public', 'private']) {
    const { body: concert } = await owner.post('/concerts', {
      type: 'concert',
      headlinerText: 'Big Thief',
      attendedOn: '2026-06-14',
      venueId: venue.id,
      experienceRating: 9,
      venueRating: 8,
      visibility,
    });
    concertIds.push(concert.id);
  }
  const list = await postList(owner, concertIds, { kind: 'concert' });
  await openFriendList(page, list.id);
  await captureScreen(page, 'list-view-private-show');
});
