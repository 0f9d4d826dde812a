import { screen } from '@testing-library/react-native';
import { buildLog } from '../../../tests/support/fixtures';
import { pressButton, renderScreen } from '../../../tests/support/renderApp';
import { getToday } from '../../lib/dates';

test('shows what was logged most when nothing is marked on repeat', async () => {
  await renderScreen('Profile', {
    rows: { logs: [buildLog({ listenedOn: getToday() })] },
  });

  await pressButton('On repeat: See all');

  expect(await screen.findByText('Last 30 days')).toBeOnTheScreen();
});

test('opens the editor to log an on-repeat item again', async () => {
  await renderScreen('OnRepeat', {
    rows: { logs: [buildLog({ onRepeat: true })] },
  });

  await pressButton('Log Blue again');

  expect(
    await screen.findByRole('button', { name: 'Save log' }),
  ).toBeOnTheScreen();
});
