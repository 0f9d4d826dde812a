import { captureScreen } from '../support/browser/captureScreen';
import {
  disconnectApi,
  failRequests,
  suspendRequests,
} from '../support/browser/network';
import {
  getVisibleText,
  navigateTo,
  openApp,
  tapButton,
  test,
} from '../support/browser/test';
import { postAlbumList } from '../support/listApi';
import {
  createLog,
  createUser,
  findItem,
  signInUser,
} from '../support/testApi';

const LONG_REVIEW =
  '雨の日の帰り道にずっと聴いていた。Put it on for the train home and missed my stop. '.repeat(
    4,
  );

function scrollToText(page, text) {
  return getVisibleText(page, text).evaluate(element =>
    element.scrollIntoView({ block: 'center', inline: 'center' }),
  );
}

test('empty feed', async ({ page }) => {
  await openApp(page, await createUser());
  await captureScreen(page, 'feed-empty');
  await tapButton(page, 'Find Friends');
  await scrollToText(page, 'No suggestions yet');
  await captureScreen(page, 'find-friends-no-suggestions');
  await navigateTo(page, 'ListenLater');
  await captureScreen(page, 'listen-later-empty');
});

test('feed that is loading or failed', async ({ page }) => {
  await suspendRequests(page, '/{feed,trending}');
  await openApp(page, await createUser());
  await captureScreen(page, 'feed-loading');
  await failRequests(page, '/{feed,trending}');
  await page.reload();
  await captureScreen(page, 'feed-error');
});

test('feed, online and offline', async ({ page }) => {
  await openApp(page, await signInUser('noor@example.com'));
  await captureScreen(page, 'feed');
  await disconnectApi(page);
  await captureScreen(page, 'feed-offline');
});

test('skip tag and concert card', async ({ page }) => {
  await openApp(page, await signInUser('noor@example.com'));
  await scrollToText(page, /^Skip$/);
  await captureScreen(page, 'feed-skip');
  await scrollToText(page, 'logged an album');
  await scrollToText(page, 'went to a show');
  await captureScreen(page, 'feed-concert');
});

test('cards with long text', async ({ page }) => {
  const user = await createUser();
  const friend = await createUser({
    displayName: '青葉市子 Wolfeschlegelsteinhausen-Bergerdorff',
  });
  await user.put(`/follow/${friend.id}`);
  await postAlbumList(friend, ['Aja', 'Blue', 'Ziggy Stardust'], {
    title: 'Records that I would carry up six flights of stairs 名盤',
  });
  await createLog(friend, 'Ziggy Stardust', {
    rating: 10,
    review: LONG_REVIEW,
    onRepeat: true,
  });
  await openApp(page, user);
  await scrollToText(page, 'updated a list');
  await captureScreen(page, 'feed-long');
  await disconnectApi(page);
  await tapButton(page, /^Save .* to Listen later$/);
  await tapButton(page, 'View');
  await captureScreen(page, 'listen-later-pending');
});

test("friends' ratings and Listen later", async ({ page }) => {
  const user = await signInUser('noor@example.com');
  const item = await findItem(user, 'Blue');
  const artist = await findItem(user, 'Big Thief', 'artist');
  const [venue] = (await user.get('/venues?q=Paradiso')).body.items;
  await openApp(page, user);
  await getVisibleText(page, 'Trending among friends').waitFor();
  await navigateTo(page, 'ItemDetail', { itemId: item.id });
  await captureScreen(page, 'friends-item');
  await navigateTo(page, 'FriendReviews', { item });
  await captureScreen(page, 'friends-reviews');
  await navigateTo(page, 'ItemDetail', { itemId: artist.id });
  await captureScreen(page, 'friends-artist');
  await navigateTo(page, 'VenueDetail', { venueId: venue.id });
  await captureScreen(page, 'friends-venue');
  await navigateTo(page, 'ListenLater');
  await captureScreen(page, 'listen-later');
});

test("a friend's rating without a review", async ({ page }) => {
  const user = await createUser();
  const friend = await createUser({ displayName: 'Rita' });
  await user.put(`/follow/${friend.id}`);
  const { itemId } = await createLog(friend, 'Aja', { rating: 8 });
  await openApp(page, user);
  await getVisibleText(page, 'logged an album').waitFor();
  await navigateTo(page, 'ItemDetail', { itemId });
  await tapButton(page, '1 friend 8');
  await captureScreen(page, 'friends-rating');
});
