import { screen } from '@testing-library/react-native';
import { buildLog } from '../../../tests/support/fixtures';
import {
  pressButton,
  pressControl,
  renderScreen,
} from '../../../tests/support/renderApp';

function renderStats() {
  const logs = ['2026-06-14', '2025-03-01', null].map(listenedOn =>
    buildLog({ listenedOn }),
  );
  return renderScreen('Stats', { rows: { logs } });
}

test("gives a screen reader the latest year's chart as text", async () => {
  await renderStats();

  expect(
    await screen.findByRole('img', { name: 'June: 1 log' }),
  ).toBeOnTheScreen();
});

test('says that the all-time month chart omits undated logs', async () => {
  await renderStats();

  await pressControl('tab', 'All time');

  expect(screen.getByText('Leaves out 1 undated log.')).toBeOnTheScreen();
});

test('searches the diary for an artist that is not linked to the catalog', async () => {
  await renderStats();

  await pressButton(/^Joni Mitchell/);

  expect(await screen.findByLabelText('Search your diary')).toHaveDisplayValue(
    'Joni Mitchell',
  );
});
