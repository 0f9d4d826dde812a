import { screen } from '@testing-library/react-native';
import {
  buildPageResponse,
  buildProblemResponse,
} from '../../../tests/support/createFakeApi';
import {
  pressButton,
  pressControl,
  renderScreen,
} from '../../../tests/support/renderApp';
import { buildCard } from '../../../tests/support/socialFixtures';

test.each([
  [404, 'not_found', 0],
  [500, 'internal_error', 1],
])(
  'after a profile fails with %i %s, the feed has %i cards of its user',
  async (status, code, expectedCount) => {
    const card = buildCard();
    await renderScreen('Tabs', {
      handlers: {
        'GET /feed': () => buildPageResponse([card]),
        [`GET /users/${card.user.id}`]: () =>
          buildProblemResponse(status, code),
      },
    });

    await pressControl('link', /Maya/);
    await pressButton('Back');

    expect(screen.queryAllByRole('button', { name: 'Blue' })).toHaveLength(
      expectedCount,
    );
  },
);
