import { screen } from '@testing-library/react-native';
import { buildConcert } from '../../../tests/support/concertFixtures';
import { buildList } from '../../../tests/support/listFixtures';
import {
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../../tests/support/renderApp';

test('"Log a show" adds the new show to the list', async () => {
  const list = buildList({ kind: 'concert' });
  await renderScreen('EntryPicker', {
    params: { listId: list.id },
    rows: { lists: [list], concerts: [buildConcert()] },
  });
  await pressButton('Log a show');
  await pressControl('radio', 'Festival');
  await fillField('Event name', 'Le Guess Who');
  await pressButton('Where was it?');
  await pressButton('Paradiso');
  await pressControl('radio', 'The show 9 of 10');
  await pressControl('radio', 'The venue 9 of 10');

  await pressButton('Save show');

  expect(await screen.findByText('Done · 1 show')).toBeOnTheScreen();
});
