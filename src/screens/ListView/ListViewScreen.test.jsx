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

test("labels the ratings on a friend's list as the friend's", async () => {
  const list = buildAlbumList(['Aja']);

  await renderFriendList({
    ...list,
    ownerRatings: { [list.entries[0].refId]: 6 },
  });

  expect(await screen.findByText("Maya's ratings")).toBeOnTheScreen();
});

test.each([
  [9, 'You: 9'],
  [null, 'You logged this'],
])(
  'marks an entry that the viewer logged with rating %s as "%s"',
  async (rating, expectedText) => {
    const list = buildAlbumList(['Aja', 'Blue']);

    await renderFriendList(list, {
      logs: [buildLog({ item: list.entries[0].item, rating })],
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test("shows the user's own list without a response from the API", async () => {
  const list = buildAlbumList(['Aja']);

  await renderScreen('ListView', {
    params: { listId: list.id },
    rows: { lists: [list] },
  });

  expect(await screen.findByRole('button', { name: 'Aja' })).toBeOnTheScreen();
});
