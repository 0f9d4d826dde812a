import { screen, waitFor } from '@testing-library/react-native';
import { getUserKeys } from '../../src/storage/keys';
import { createFollowPair } from '../support/feedApi';
import { postAlbumList } from '../support/listApi';
import {
  fillField,
  launchApp,
  navigateTo,
  pressButton,
  setConnected,
} from '../support/renderApp';
import { createLog } from '../support/testApi';

const REVIEW = 'Every winter.';

let user;
let friend;
let log;

beforeEach(async () => {
  ({ user, friend } = await createFollowPair());
  log = await createLog(friend, 'Blue', { review: REVIEW });
});

async function openLog(viewer) {
  const services = await launchApp({ session: viewer.session });
  await navigateTo('LogDetail', { logId: log.id });
  await screen.findByRole('button', { name: /^Like,/ });
  return services;
}

async function sendComment(text) {
  await fillField('Add a comment', text);
  await pressButton('Send comment');
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

test("a like on a log's screen shows on its card", async () => {
  await openLog(user);

  await pressButton('Like, 0 likes');
  await pressButton('Back');

  expect(await findButton('Unlike, 1 like')).toBeOnTheScreen();
});

test('the author sees who liked their log', async () => {
  await user.put(`/logs/${log.id}/like`);
  await openLog(friend);

  await pressButton('See likes');

  expect(await findButton('Follow Noor')).toBeOnTheScreen();
});

test("a comment on a list counts on the list's card", async () => {
  await postAlbumList(friend, ['Aja']);
  await launchApp({ session: user.session });
  await pressButton('Favourites');
  await pressButton('Comment, 0 comments');

  await sendComment('Bold first pick.');
  await findButton("Options for Noor's comment");
  await pressButton('Back');
  await pressButton('Back');

  expect(await findButton('Comment, 1 comment')).toBeOnTheScreen();
});

test('a comment that fails to send keeps its text', async () => {
  await setConnected(await openLog(user), false);

  await sendComment('River!');

  expect(await screen.findByText(/^Not sent/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('River!');
});

test('a comment that is sent again after a lost response posts once', async () => {
  const services = await openLog(user);
  services.interceptOnce(
    `POST /logs/${log.id}/comments`,
    async forwardRequest => {
      await forwardRequest();
      throw new Error('response is lost');
    },
  );
  await sendComment('River!');
  await screen.findByText(/^Not sent/);

  await pressButton('Send comment');

  await waitFor(() =>
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue(''),
  );
  expect(screen.getAllByText('River!')).toHaveLength(1);
  expect((await user.get(`/logs/${log.id}`)).body.commentCount).toBe(1);
});

test('leaving with an unsent comment asks first', async () => {
  await openLog(user);
  await fillField('Add a comment', 'River!');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test("the author deletes a friend's comment on their log", async () => {
  await user.post(`/logs/${log.id}/comments`, { text: 'Overrated.' });
  await openLog(friend);

  await pressButton("Options for Noor's comment");
  await pressButton('Delete comment');
  await pressButton('Delete');

  expect(await screen.findByText('No comments yet.')).toBeOnTheScreen();
});

test('no cached response keeps a log that the user deleted', async () => {
  const { storage } = await openLog(friend);

  await pressButton('More');
  await pressButton('Delete log');
  await pressButton('Delete');
  await screen.findByText('Log deleted');
  await screen.unmountAsync();

  expect(storage.getItem(getUserKeys(friend.id).responses)).not.toContain(
    REVIEW,
  );
});
