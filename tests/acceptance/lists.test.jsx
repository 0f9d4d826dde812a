import { screen, waitFor } from '@testing-library/react-native';
import { getList, postAlbumList, postList } from '../support/listApi';
import { dragEntry, waitForEntries } from '../support/listEditor';
import {
  fillField,
  launchApp,
  navigateTo,
  pressButton,
  restartApp,
} from '../support/renderApp';
import { createUser, findItem } from '../support/testApi';

let user;

beforeEach(async () => {
  user = await createUser();
});

async function openList(routeName, list) {
  const services = await launchApp({ session: user.session });
  await navigateTo(routeName, { listId: list.id });
  return services;
}

test('acceptance 5: dragging entry 3 to the top gives 3, 1, 2, also after a restart', async () => {
  const list = await postAlbumList(user, ['Aja', 'Blue', 'Ctrl']);
  const services = await openList('ListEditor', list);
  await waitForEntries(['Aja', 'Blue', 'Ctrl']);

  await dragEntry(3, 1);
  await waitForEntries(['Ctrl', 'Aja', 'Blue']);
  await restartApp(services);
  await navigateTo('ListEditor', { listId: list.id });

  await waitForEntries(['Ctrl', 'Aja', 'Blue']);
  await waitFor(async () =>
    expect((await getList(user, list.id)).entries).toMatchObject([
      { position: 1, id: list.entries[2].id },
      { position: 2, id: list.entries[0].id },
      { position: 3, id: list.entries[1].id },
    ]),
  );
});

test('acceptance 6: the search of a song list shows only songs', async () => {
  await openList('ListEditor', await postList(user, [], { kind: 'song' }));
  await pressButton('Add songs');

  await fillField('Search songs', 'Portishead');

  expect(await screen.findByText('Glory Box')).toBeOnTheScreen();
  // The artist and one album have this title.
  expect(screen.queryByText('Portishead')).toBeNull();
});

test('acceptance 6: the API refuses an artist in a song list', async () => {
  const list = await postList(user, [], { kind: 'song' });
  const artist = await findItem(user, 'Portishead', 'artist');

  const response = await user.post(`/lists/${list.id}/entries`, {
    refId: artist.id,
  });

  expect(response.body).toMatchObject({ status: 422, code: 'wrong_kind' });
});

test("another user's private list says that it is private", async () => {
  const list = await postList(await createUser(), [], {
    visibility: 'private',
  });

  await openList('ListView', list);

  expect(await screen.findByText('This list is private')).toBeOnTheScreen();
});

test('the Add button creates a list of the chosen kind', async () => {
  await launchApp({ session: user.session });
  await pressButton('Add');
  await pressButton('New list');
  await fillField('Title', 'Good rooms');
  await pressButton('Venues');

  await pressButton('Create list');

  expect(await screen.findByText('Add venues')).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await user.get('/lists')).body.items).toMatchObject([
      { title: 'Good rooms', kind: 'venue' },
    ]),
  );
});
