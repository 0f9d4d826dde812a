import { act, screen } from '@testing-library/react-native';
import {
  buildProblemResponse,
  buildResponse,
} from '../../../tests/support/createFakeApi';
import {
  buildAccount,
  buildItem,
  buildLog,
  FIXTURE_TIMESTAMP,
} from '../../../tests/support/fixtures';
import { pressButton, renderScreen } from '../../../tests/support/renderApp';
import { zFeedCard, zTrendingItem } from '../../api/generated/schemas';
import { PostByline } from '../../components/posts/PostByline';

// Each render of a card renders its byline once.
jest.mock('../../components/posts/PostByline', () => ({
  PostByline: jest.fn(() => null),
}));

function buildCard({ likeCount = 0, ...logFields } = {}) {
  const log = buildLog(logFields);
  return zFeedCard.parse({
    id: log.id,
    type: 'log',
    postedAt: FIXTURE_TIMESTAMP,
    user: buildAccount({ id: log.userId }),
    likeCount,
    commentCount: 0,
    isLiked: false,
    log,
    concert: null,
    list: null,
  });
}

function buildPageResponse(items) {
  return buildResponse({ items, nextCursor: null });
}

function renderFeed(cards, handlers) {
  return renderScreen('Tabs', {
    handlers: { 'GET /feed': () => buildPageResponse(cards), ...handlers },
  });
}

test('a card ends its review with the whole emoji', async () => {
  const start = `${'a'.repeat(139)}👩‍🎤`;

  await renderFeed([buildCard({ review: `${start} and more` })]);

  expect(await screen.findByText(`${start}…`)).toBeOnTheScreen();
});

test('only a trending item that friends advise against has the skip tag', async () => {
  const trends = [
    { item: buildItem(), averageRating: 9, isSkip: false },
    {
      item: buildItem({ title: 'St. Anger' }),
      averageRating: 3.5,
      isSkip: true,
    },
  ].map(trend =>
    zTrendingItem.parse({ ...trend, logCount: 4, ratingCount: 2 }),
  );

  await renderFeed([], { 'GET /trending': () => buildPageResponse(trends) });

  expect(await screen.findByRole('button', { name: 'Skip' })).toHaveTextContent(
    /St\. Anger3\.5 · 4 logs/,
  );
});

/** Likes `card`, which has 2 likes, and sends `response` once the like is shown. */
async function likeCard(cards, card, response) {
  let sendResponse;
  await renderFeed(cards, {
    [`PUT /logs/${card.id}/like`]: () =>
      new Promise(resolve => {
        sendResponse = resolve;
      }),
  });
  await screen.findByRole('button', { name: 'Like, 2 likes' });
  PostByline.mockClear();
  await pressButton('Like, 2 likes');
  await screen.findByRole('button', { name: 'Unlike, 3 likes' });
  await act(async () => sendResponse(response));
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
  // The optimistic count and the server's count are one render each.
  expect(renderCounts).toEqual([0, 2, 0]);
});

test('a like shows at once and reverts when it fails', async () => {
  const card = buildCard({ likeCount: 2 });

  await likeCard([card], card, buildProblemResponse(500, 'internal_error'));

  expect(
    await screen.findByRole('button', { name: 'Like, 2 likes' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
});

test('a card opens its whole review before the API responds', async () => {
  const review = 'Every winter. '.repeat(20).trim();
  await renderFeed([buildCard({ review })]);

  await pressButton('Blue');

  expect(await screen.findByText(review)).toBeOnTheScreen();
});

test('a post that became private leaves the feed', async () => {
  const card = buildCard();
  await renderFeed([card], {
    [`GET /logs/${card.id}`]: () =>
      buildProblemResponse(403, 'private_content'),
  });

  await pressButton('Blue');
  await pressButton('Back to your feed');

  expect(
    await screen.findByText('Follow friends to fill your feed'),
  ).toBeOnTheScreen();
});
