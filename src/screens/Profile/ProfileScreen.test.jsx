import { screen } from '@testing-library/react-native';
import { suspendRequest } from '../../../tests/support/createFakeApi';
import { buildLog } from '../../../tests/support/fixtures';
import { renderScreen } from '../../../tests/support/renderApp';

function renderProfile(options) {
  return renderScreen('Tabs', { params: { screen: 'Profile' }, ...options });
}

test('shows no count before it is known', async () => {
  await renderProfile({ handlers: { 'GET /sync': suspendRequest } });

  expect(screen.getAllByText('–')).toHaveLength(4);
});

test('counts the logs on the phone without the profile response', async () => {
  await renderProfile({ rows: { logs: [buildLog(), buildLog()] } });

  expect(
    await screen.findByRole('button', { name: 'Logs 2' }),
  ).toBeOnTheScreen();
});
