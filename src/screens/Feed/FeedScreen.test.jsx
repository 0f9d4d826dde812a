import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  buildPageResponse,
  buildProblemResponse,
  buildResponse,
  createDeferredHandler,
} from '../../../tests/support/createFakeApi';
import { buildAccount, buildItem } from '../../../tests/support/fixtures';
import {
  pressButton,
  pressControl,
  renderScreen,
} from '../../../tests/support/renderApp';
import {
  buildCard,
  buildLogDetail,
  buildProfile,
} from '../../../tests/support/socialFixtures';
import { zTrendingItem } from '../../api/generated/schemas';
import { PostByline } from '../../components/posts/PostByline';

// Each render of a card renders its byline once.
jest.mock('../../components/posts/PostByline', () => ({
  PostByline: jest.fn(() => null),
}));

function renderFeed(cards, handlers) {
  return renderScreen('Tabs', {
    handlers: { 'GET /feed': () => buildPageResponse(cards), ...handlers },
  });
}

test('a card ends its review with the whole emoji', async () => {
  const excerpt = `${'a'.repeat(139)}👩‍🎤`;

  await renderFeed([buildCard({ review: `${excerpt} and more` })]);

  expect(await screen.findByText(`${excerpt}…`)).toBeOnTheScreen();
});

test('only a trending item that friends advise against has the skip tag', async () => {
  const trendingItems = [
    { item: buildItem(), averageRating: 9, isLowRated: false },
    {
      item: buildItem({ title: 'St. Anger' }),
      averageRating: 3.5,
      isLowRated: true,
    },
  ].map(trendingItem =>
    zTrendingItem.parse({ ...trendingItem, logCount: 4, ratingCount: 2 }),
  );

  await renderFeed([], {
    'GET /trending': () => buildPageResponse(trendingItems),
  });

  expect(await screen.findByRole('button', { name: 'Skip' })).toHaveTextContent(
    /St\. Anger3\.5 · 4 logs/,
  );
});

/** Likes `card`, which has 2 likes, and sends `response` once the like is shown. */
async function likeCard(cards, card, response) {
  const { handleRequest, sendResponse } = createDeferredHandler();
  await renderFeed(cards, { [`PUT /logs/${card.id}/like`]: handleRequest });
  await screen.findByRole('button', { name: 'Like, 2 likes' });
  PostByline.mockClear();
  await pressButton('Like, 2 likes');
  await screen.findByRole('button', { name: 'Unlike, 3 likes' });
  await sendResponse(response);
}

test('a like renders only the liked card', async () => {
  const cards = [1, 2, 7].map(likeCount => buildCard({ likeCount }));

  await likeCard(
    cards,
    cards[1],
    buildResponse({ likeCount: 4, commentCount: 0, isLiked: true }),
  );

  await screen.findByRole('button', { name: 'Unlike, 4 likes' });
  const renderCounts = cards.map(
    card =>
      PostByline.mock.calls.filter(([props]) => props.user.id === card.user.id)
        .length,
  );
  expect(renderCounts).toEqual([0, 1, 0]);
});

test('a failed like reverts', async () => {
  const card = buildCard({ likeCount: 2 });

  await likeCard([card], card, buildProblemResponse(500, 'internal_error'));

  expect(
    await screen.findByRole('button', { name: 'Like, 2 likes' }),
  ).toBeOnTheScreen();
});

test('a failed like shows an error', async () => {
  const card = buildCard({ likeCount: 2 });

  await likeCard([card], card, buildProblemResponse(500, 'internal_error'));

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});

describe('a response that is older than a like', () => {
  beforeEach(async () => {
    const card = buildCard();
    const { handleRequest, sendResponse } = createDeferredHandler();
    await renderFeed([card], {
      [`GET /logs/${card.id}`]: handleRequest,
      [`PUT /logs/${card.id}/like`]: () =>
        buildResponse({ likeCount: 5, commentCount: 0, isLiked: true }),
    });
    await pressButton('Blue');
    await pressButton('Like, 0 likes');
    await screen.findByRole('button', { name: 'Unlike, 5 likes' });

    await sendResponse(buildResponse(buildLogDetail(card)));
  });

  test('keeps the like on Log Detail', () => {
    expect(screen.getByLabelText('Unlike, 5 likes')).toBeOnTheScreen();
  });

  test('keeps the like on the feed card', async () => {
    await pressButton('Back');

    expect(screen.getByLabelText('Unlike, 5 likes')).toBeOnTheScreen();
  });
});

test('an unlike during a like waits for the response to the like', async () => {
  const card = buildCard();
  const { handleRequest, sendResponse } = createDeferredHandler();
  const onUnlike = jest.fn(handleRequest);
  await renderFeed([card], {
    [`PUT /logs/${card.id}/like`]: handleRequest,
    [`DELETE /logs/${card.id}/like`]: onUnlike,
  });
  await pressButton('Like, 0 likes');
  await pressButton('Unlike, 1 like');
  expect(onUnlike).not.toHaveBeenCalled();

  await sendResponse(
    buildResponse({ likeCount: 1, commentCount: 0, isLiked: true }),
  );

  await waitFor(() => expect(onUnlike).toHaveBeenCalled());
  expect(screen.getByLabelText('Like, 0 likes')).toBeOnTheScreen();
});

test('a card opens its whole review before the API responds', async () => {
  const review = 'Every winter. '.repeat(20).trim();
  await renderFeed([buildCard({ review })]);

  await pressButton('Blue');

  expect(await screen.findByText(review)).toBeOnTheScreen();
});

test.each([
  ['Blue', ''],
  ['Comment, 0 comments', '/comments'],
])(
  'a post that became private leaves the feed after a press on "%s"',
  async (buttonName, path) => {
    const card = buildCard();
    await renderFeed([card], {
      [`GET /logs/${card.id}${path}`]: () =>
        buildProblemResponse(403, 'private_content'),
    });

    await pressButton(buttonName);
    await pressButton('Back to your feed');

    expect(
      await screen.findByText('Follow friends to fill your feed'),
    ).toBeOnTheScreen();
  },
);

test('the empty feed says when followed people have posted nothing', async () => {
  const account = buildAccount();

  await renderScreen('Tabs', {
    account,
    handlers: {
      'GET /feed': () => buildPageResponse([]),
      [`GET /users/${account.id}`]: () =>
        buildResponse(buildProfile({ followingCount: 2 })),
    },
  });

  expect(await screen.findByText(/^Nothing new from/)).toBeOnTheScreen();
});

test('returning to the feed after two minutes shows new cards', async () => {
  const cards = [];
  await renderFeed([], { 'GET /feed': () => buildPageResponse([...cards]) });
  await screen.findByText('Follow friends to fill your feed');
  await pressControl('tab', 'Lists');
  cards.push(buildCard());
  const laterTime = Date.now() + 120_000;
  const dateNowSpy = jest.spyOn(Date, 'now').mockReturnValue(laterTime);

  await pressControl('tab', 'Feed');
  dateNowSpy.mockRestore();

  expect(await screen.findByRole('button', { name: 'Blue' })).toBeOnTheScreen();
});

test.each([
  ['inactive', 1],
  ['background', 2],
])(
  'after a resume from %s the feed has had %i requests',
  async (appState, expectedCount) => {
    const onRead = jest.fn(() => buildPageResponse([]));
    AppState.addEventListener.mockClear();
    await renderFeed([], { 'GET /feed': onRead });
    await screen.findByText('Follow friends to fill your feed');

    await act(async () => {
      for (const [, listener] of AppState.addEventListener.mock.calls) {
        listener(appState);
        listener('active');
      }
    });

    expect(onRead).toHaveBeenCalledTimes(expectedCount);
  },
);
