import { captureScreen } from '../support/browser/captureScreen';
import { disconnectApi } from '../support/browser/network';
import { openScreen } from '../support/browser/openScreen';
import {
  fillField,
  tapButton,
  tapControl,
  test,
} from '../support/browser/test';
import { createFollowPair } from '../support/feedApi';
import { createLog, createUser, signInUser } from '../support/testApi';

/** Opens the newest post of `type` in the seeded feed. */
async function openSeededPost(page, type, routeName) {
  const user = await signInUser('noor@example.com');
  const { items: cards } = (await user.get('/feed')).body;
  const { id } = cards.find(card => card.type === type);
  await openScreen(page, routeName, { user, params: { [`${type}Id`]: id } });
}

test("a friend's log", async ({ page }) => {
  await openSeededPost(page, 'log', 'LogDetail');
  await captureScreen(page, 'post-log');
  await tapButton(page, 'See likes');
  await captureScreen(page, 'post-likes');
});

test("a friend's concert", async ({ page }) => {
  await openSeededPost(page, 'concert', 'ConcertDetail');
  await captureScreen(page, 'post-concert');
  await tapButton(page, 'More');
  await tapButton(page, 'Report show');
  await tapControl(page, 'radio', 'Spam');
  await captureScreen(page, 'post-report');
});

test("a friend's list", async ({ page }) => {
  await openSeededPost(page, 'list', 'ListView');
  await captureScreen(page, 'post-list');
  await tapButton(page, /^Comment,/);
  await captureScreen(page, 'post-list-comments');
});

test('a long comment and a failed comment', async ({ page }) => {
  const { user, friend } = await createFollowPair();
  const log = await createLog(friend, 'Blue', { rating: 9 });
  await openScreen(page, 'LogDetail', { user, params: { logId: log.id } });
  await fillField(
    page,
    'Add a comment',
    '冬になると聴きたくなる。River! '.repeat(22),
  );
  await tapButton(page, 'Send comment');
  await captureScreen(page, 'post-comment-long');
  await disconnectApi(page);
  await fillField(page, 'Add a comment', 'And A Case of You.');
  await tapButton(page, 'Send comment');
  await captureScreen(page, 'post-comment-failed');
});

for (const visibility of ['followers', 'private']) {
  test(`an unfollowed user's log with the visibility ${visibility}`, async ({
    page,
  }) => {
    const author = await createUser({ displayName: 'Maya' });
    const log = await createLog(author, 'Blue', { visibility });
    await openScreen(page, 'LogDetail', { params: { logId: log.id } });
    await captureScreen(page, `post-${visibility}`);
  });
}
