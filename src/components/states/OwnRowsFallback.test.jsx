import { screen } from '@testing-library/react-native';
import { buildProblemResponse } from '../../../tests/support/createFakeApi';
import { renderScreen, setConnected } from '../../../tests/support/renderApp';

test('reports the offline state once before the first pull', async () => {
  const services = await renderScreen('Shows', {
    handlers: {
      'GET /sync': () => buildProblemResponse(500, 'internal_error'),
    },
  });

  await setConnected(services, false);
  await screen.findByText("This will load when you're back online.");

  expect(screen.getAllByText(/You're offline/)).toHaveLength(1);
});
