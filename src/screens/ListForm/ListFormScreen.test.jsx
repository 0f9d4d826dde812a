import { screen } from '@testing-library/react-native';
import { buildProblemResponse } from '../../../tests/support/createFakeApi';
import { buildList } from '../../../tests/support/listFixtures';
import {
  fillField,
  pressButton,
  renderScreen,
} from '../../../tests/support/renderApp';

test('replaces "List saved" when the server refuses the details', async () => {
  const list = buildList();
  await renderScreen('ListDetails', {
    params: { list },
    rows: { lists: [list] },
    handlers: {
      [`PUT /lists/${list.id}`]: () => buildProblemResponse(404, 'not_found'),
    },
  });
  await fillField('Title', 'Winter records');

  await pressButton('Save list');

  expect(await screen.findByText('Saved only on this phone')).toBeOnTheScreen();
});
