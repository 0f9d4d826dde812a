import { screen } from '@testing-library/react-native';
import {
  buildPageResponse,
  buildResponse,
} from '../../../tests/support/createFakeApi';
import { buildItem } from '../../../tests/support/fixtures';
import { pressButton, renderScreen } from '../../../tests/support/renderApp';
import { buildCard } from '../../../tests/support/socialFixtures';
import { zCatalogItemDetail } from '../../api/generated/schemas';
import { navigationRef } from '../../navigation/navigationRef';

const item = buildItem();

function renderItemDetail(reviews) {
  const logs = reviews.map(review => {
    const { log, user } = buildCard({ rating: 8, review });
    return { ...log, user };
  });
  const detail = zCatalogItemDetail.parse({
    ...item,
    friendsAverageRating: 8,
    friendsRatingCount: logs.length,
    album: null,
    tracks: [],
    releases: [],
  });
  return renderScreen('ItemDetail', {
    params: { itemId: item.id },
    handlers: {
      [`GET /catalog/${item.id}`]: () => buildResponse(detail),
      [`GET /catalog/${item.id}/reviews`]: () => buildPageResponse(logs),
    },
  });
}

test("opens from the friends' average on Item Detail", async () => {
  await renderItemDetail([null]);

  await pressButton('1 friend 8');

  expect(navigationRef.getCurrentRoute().name).toBe('FriendReviews');
});

test('the preview on Item Detail prefers a review to newer ratings', async () => {
  await renderItemDetail([null, null, null, 'Every winter.']);

  expect(await screen.findByText('Every winter.')).toBeOnTheScreen();
});
