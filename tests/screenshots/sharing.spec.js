import { captureScreen } from '../support/browser/captureScreen';
import {
  dragEntry,
  getEntryRow,
  openListEditor,
  openLists,
} from '../support/browser/lists';
import {
  disconnectApi,
  failRequests,
  suspendRequests,
} from '../support/browser/network';
import {
  getControl,
  getVisibleText,
  openApp,
  tapButton,
  tapControl,
  test,
} from '../support/browser/test';
import { getCenter } from '../support/browser/touch';
import { postAlbumList } from '../support/listApi';
import { createUser } from '../support/testApi';

const ALBUMS = ['hejira', 'vespertine', 'kid a'];

async function createListOwner(visibility) {
  const owner = await createUser({ displayName: 'Ada' });
  return { owner, list: await postAlbumList(owner, ALBUMS, { visibility }) };
}

test('sending a list', async ({ page }) => {
  const { owner } = await createListOwner('public');
  for (const displayName of [
    'Ben',
    '宇多田ヒカル',
    'Maximiliana Wolkenstein-Rodenegg the Younger',
  ]) {
    const follower = await createUser({ displayName });
    await follower.put(`/follow/${owner.id}`);
  }
  await openListEditor(page, owner);
  await tapButton(page, 'Share');
  await captureScreen(page, 'share-sheet');
  await tapButton(page, /^Send to a friend/);
  await tapButton(page, 'Send to Ben');
  await captureScreen(page, 'share-recipients');
});

test('a list without followers, then with pending changes', async ({
  page,
}) => {
  const { owner } = await createListOwner('followers');
  await openListEditor(page, owner);
  await tapButton(page, 'Share');
  await tapButton(page, /^Send to a friend/);
  await captureScreen(page, 'share-recipients-empty');
  await tapButton(page, 'Close');
  await disconnectApi(page);
  await dragEntry(page, 3, { endPoint: await getCenter(getEntryRow(page, 1)) });
  await tapButton(page, 'Share');
  await captureScreen(page, 'share-sheet-pending');
});

test('sharing a private list', async ({ page }) => {
  const { owner } = await createListOwner('private');
  await openListEditor(page, owner);
  await tapButton(page, 'Share');
  await captureScreen(page, 'share-sheet-private');
});

test('lists that were sent to the user', async ({ page }) => {
  const { owner, list } = await createListOwner('public');
  const follower = await createUser();
  await openLists(page, follower);
  await tapControl(page, 'tab', 'Shared with me');
  await captureScreen(page, 'shared-lists-empty');
  await follower.put(`/follow/${owner.id}`);
  await owner.put(`/lists/${list.id}/shares/${follower.id}`);
  await openLists(page, follower);
  await tapControl(page, 'tab', 'Shared with me');
  await getControl(page, 'button', /Favourites/).waitFor();
  await captureScreen(page, 'shared-lists');
});

for (const [state, interceptRequests] of [
  ['loading', suspendRequests],
  ['error', failRequests],
  ['offline', disconnectApi],
]) {
  test(`"Send to a friend" in the ${state} state`, async ({ page }) => {
    const { owner } = await createListOwner('public');
    await openListEditor(page, owner);
    await interceptRequests(page, '/lists/*/recipients');
    await tapButton(page, 'Share');
    await tapButton(page, /^Send to a friend/);
    await captureScreen(page, `share-recipients-${state}`);
  });

  test(`"Shared with me" in the ${state} state`, async ({ page }) => {
    await openLists(page, await createUser());
    await interceptRequests(page, '/shared-lists');
    await tapControl(page, 'tab', 'Shared with me');
    await captureScreen(page, `shared-lists-${state}`);
  });
}

for (const [visibility, expectedText] of [
  ['public', 'Hejira'],
  ['followers', 'This list is for followers'],
  ['private', 'This list is private'],
]) {
  test(`the link of a ${visibility} list`, async ({ page }) => {
    const { list } = await createListOwner(visibility);
    await openApp(page, await createUser());
    await page.goto(`${process.env.TEST_PREVIEW_URL}s/list/${list.shareSlug}`);
    await getVisibleText(page, expectedText).waitFor();
    await captureScreen(page, `share-link-${visibility}`);
  });
}
