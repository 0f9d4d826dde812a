import { screen } from '@testing-library/react-native';
import {
  buildPageResponse,
  buildProblemResponse,
  buildResponse,
} from '../../tests/support/createFakeApi';
import {
  navigateTo,
  pressButton,
  renderScreen,
  setConnected,
} from '../../tests/support/renderApp';
import {
  buildCard,
  buildComment,
  buildLogDetail,
  buildProfile,
} from '../../tests/support/socialFixtures';

const TEXT = 'Every winter.';

const maya = buildProfile({ isFollowing: true });
const ben = buildProfile({ displayName: 'Ben', handle: 'ben' });
const card = buildCard({ user: maya, review: TEXT });
const postKey = { type: 'log', id: card.id };

/** Returns a handler whose refetches fail. */
function createSingleUseHandler(response) {
  return jest
    .fn(() => buildProblemResponse(500, 'internal_error'))
    .mockReturnValueOnce(response);
}

function openScreen(routeName, params) {
  return renderScreen(routeName, {
    params,
    handlers: {
      'GET /feed': createSingleUseHandler(buildPageResponse([card])),
      'GET /trending': () => buildPageResponse([]),
      [`GET /logs/${card.id}`]: createSingleUseHandler(
        buildResponse(buildLogDetail(card)),
      ),
      [`GET /logs/${card.id}/comments`]: createSingleUseHandler(
        buildPageResponse([buildComment({ user: maya })]),
      ),
      [`GET /logs/${card.id}/likes`]: createSingleUseHandler(
        buildPageResponse([ben]),
      ),
      [`GET /users/${maya.id}`]: () => buildResponse(maya),
      [`GET /users/${ben.id}`]: createSingleUseHandler(buildResponse(ben)),
      [`PUT /follow/${ben.id}`]: () => buildResponse({}),
      [`DELETE /follow/${maya.id}`]: () => buildResponse({}),
      [`PUT /blocks/${maya.id}`]: () => buildResponse({}),
    },
  });
}

async function pressProfileButtons(user, buttonNames) {
  await navigateTo('UserProfile', { userId: user.id });
  for (const name of buttonNames) {
    await pressButton(name);
  }
}

test.each([
  ['Follow Ben', ben, maya],
  ['Following Maya', maya, ben],
])(
  'a press on "%s" keeps another profile for use offline',
  async (buttonName, user, otherUser) => {
    const services = await openScreen('UserProfile', { userId: otherUser.id });
    await screen.findByText(otherUser.displayName);
    await pressButton('Back');

    await pressProfileButtons(user, [buttonName, 'Back']);
    await setConnected(services, false);
    await navigateTo('UserProfile', { userId: otherUser.id });

    expect(await screen.findByText(otherUser.displayName)).toBeOnTheScreen();
  },
);

test("an unfollow removes both cached copies of the user's post", async () => {
  const services = await openScreen('LogDetail', { logId: card.id });
  await screen.findByText('River!');
  await pressButton('Back');

  await pressProfileButtons(maya, ['Following Maya', 'Back']);
  await setConnected(services, false);
  await navigateTo('LogDetail', { logId: card.id });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText(TEXT)).toBeNull();
});

test.each([
  ['Tabs', undefined, TEXT],
  ['LogDetail', { logId: card.id }, TEXT],
  ['Comments', { postKey }, 'River!'],
])(
  'a block removes the user from %s when the refetch fails',
  async (routeName, params, text) => {
    await openScreen(routeName, params);
    await screen.findByText(text);

    await pressProfileButtons(maya, ['More', 'Block', 'Yes, block']);

    await screen.findByText('Blocked Maya');
    expect(screen.queryByText(text)).toBeNull();
  },
);

test('a follow shows on Likes without a refetch', async () => {
  await openScreen('Likes', { postKey });

  await pressButton('Follow Ben');

  expect(
    await screen.findByRole('button', { name: 'Following Ben' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/^Couldn't refresh/)).toBeNull();
});
