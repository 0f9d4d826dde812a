import { screen } from '@testing-library/react-native';
import { buildResponse } from '../../../tests/support/createFakeApi';
import { buildItem } from '../../../tests/support/fixtures';
import { renderScreen } from '../../../tests/support/renderApp';
import { buildRelatedUser } from '../../../tests/support/socialFixtures';
import { zComparison } from '../../api/generated/schemas';

const user = buildRelatedUser();

function buildComparison(differences) {
  const pairs = differences.map(difference => ({
    item: buildItem(),
    viewerRating: 9,
    otherRating: 9 - difference,
  }));
  return zComparison.parse({
    user,
    tasteMatch: null,
    commonCount: pairs.length,
    disagreements: pairs,
    commonFavorites: [],
    recommendations: [],
    commonItems: { items: pairs, nextCursor: null },
  });
}

test.each([
  [[3, 1], 'Where you differ most'],
  [[1, 1], 'Only a point apart'],
])(
  'the rating differences %j have the heading "%s"',
  async (differences, name) => {
    await renderScreen('Compare', {
      params: { user },
      handlers: {
        [`GET /compare/${user.id}`]: () =>
          buildResponse(buildComparison(differences)),
      },
    });

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  },
);
