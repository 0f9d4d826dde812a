import { screen } from '@testing-library/react-native';
import { buildConcert } from '../../../tests/support/concertFixtures';
import { buildLog } from '../../../tests/support/fixtures';
import {
  fillField,
  pressButton,
  pressControl,
  renderScreen,
  setConnected,
} from '../../../tests/support/renderApp';

function renderDiary() {
  return renderScreen('Diary', {
    rows: {
      logs: [buildLog({ review: 'Missed my stop' })],
      concerts: [buildConcert()],
    },
  });
}

async function searchDiary(query) {
  await pressButton('Search diary');
  await fillField('Search your diary', query);
}

test('opens Search from an empty diary', async () => {
  await renderScreen('Diary');

  await pressButton('Find music to log');

  expect(await screen.findByLabelText('Search albums')).toBeOnTheScreen();
});

test('filters by kind', async () => {
  await renderDiary();

  await pressControl('tab', 'Shows');

  expect(screen.getByText('Big Thief')).toBeOnTheScreen();
  expect(screen.queryByText('Blue')).toBeNull();
});

test('searches review text offline', async () => {
  await setConnected(await renderDiary(), false);

  await searchDiary('missed');

  expect(await screen.findByText('1 entry')).toBeOnTheScreen();
  expect(screen.getByText('Blue')).toBeOnTheScreen();
});

test('clears a search that has no matches', async () => {
  await renderDiary();
  await searchDiary('polka');

  await pressButton('Show everything');

  expect(await screen.findByText('2 entries')).toBeOnTheScreen();
});

test('offers to jump only to months that have entries', async () => {
  await renderDiary();

  await pressButton('Jump to a month');

  expect(
    screen.getByRole('button', { name: 'June 2026, 2 entries' }),
  ).toBeEnabled();
  expect(
    screen.getByRole('button', { name: 'May 2026, 0 entries' }),
  ).toBeDisabled();
});
