import { screen } from '@testing-library/react-native';
import { buildConcert } from '../../../tests/support/concertFixtures';
import { buildResponse } from '../../../tests/support/createFakeApi';
import { buildAccount, buildLog } from '../../../tests/support/fixtures';
import { buildAlbumList, buildList } from '../../../tests/support/listFixtures';
import { renderScreen } from '../../../tests/support/renderApp';

function renderFriendList(list, rows) {
  const user = buildAccount({ handle: 'maya', displayName: 'Maya' });
  return renderScreen('ListView', {
    params: { listId: list.id },
    rows,
    handlers: {
      [`GET /lists/${list.id}`]: () => buildResponse({ ...list, user }),
    },
  });
}

test('shows a concert that the viewer may not see as a row that opens nothing', async () => {
  await renderFriendList(
    buildList({ kind: 'concert', entries: [{ concert: buildConcert() }, {}] }),
  );

  expect(await screen.findByText('Private show')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Private show' })).toBeNull();
});

test('counts the entries that the viewer logged', async () => {
  const list = buildAlbumList(['Aja', 'Blue']);

  await renderFriendList(list, {
    logs: [buildLog({ item: list.entries[0].item })],
  });

  expect(
    await screen.findByText("Maya · you've logged 1 of 2"),
  ).toBeOnTheScreen();
});

test("shows the user's own list without a response from the API", async () => {
  const list = buildAlbumList(['Aja']);

  await renderScreen('ListView', {
    params: { listId: list.id },
    rows: { lists: [list] },
  });

  expect(await screen.findByRole('button', { name: 'Aja' })).toBeOnTheScreen();
});
