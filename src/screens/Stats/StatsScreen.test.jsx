import { screen } from '@testing-library/react-native';
import { buildItem, buildLog } from '../../../tests/support/fixtures';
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

test('names the period in one heading', async () => {
  await renderStats();

  const headings = await screen.findAllByRole('heading', { name: /2026/ });

  expect(headings).toHaveLength(1);
});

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

test('labels a total of one in the singular', async () => {
  await renderStats();

  expect(await screen.findByLabelText('Log 1')).toBeOnTheScreen();
});

test('opens only the entries of an unlinked artist in the period', async () => {
  const logs = [
    ['Low', '2026-06-14'],
    ['Slowdive', '2026-06-13'],
    ['Low', '2025-06-14'],
  ].map(([artistName, listenedOn]) =>
    buildLog({ item: buildItem({ artistName }), listenedOn }),
  );
  await renderScreen('Stats', { rows: { logs } });

  await pressButton(/^Low/);

  expect(await screen.findByText('1 entry')).toBeOnTheScreen();
});
