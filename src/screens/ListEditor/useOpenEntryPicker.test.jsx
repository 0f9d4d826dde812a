import { screen } from '@testing-library/react-native';
import { buildItem, buildLog } from '../../../tests/support/fixtures';
import { waitForEntries } from '../../../tests/support/listEditor';
import { buildAlbumList } from '../../../tests/support/listFixtures';
import { pressButton, renderScreen } from '../../../tests/support/renderApp';

beforeEach(async () => {
  const list = buildAlbumList(['Aja']);
  const logs = ['Blue', 'Ctrl'].map(title =>
    buildLog({ item: buildItem({ title }) }),
  );
  await renderScreen('ListEditor', {
    params: { listId: list.id },
    rows: { lists: [list], logs },
  });
});

async function pickAlbums(names) {
  await pressButton('Add albums');
  for (const name of names) {
    await pressButton(name);
  }
  await pressButton(/^Done/);
}

test.each([
  ['Added Blue at No. 2', [/^Blue/]],
  ['Added 2 albums to the end', [/^Blue/, /^Ctrl/]],
])('shows "%s" on return from the picker', async (message, names) => {
  await pickAlbums(names);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('shows no toast when nothing was added', async () => {
  await pickAlbums([]);

  expect(screen.queryByText(/^Added/)).toBeNull();
});

test('moves the added entry from the toast', async () => {
  await pickAlbums([/^Blue/]);

  await pressButton('Move');
  await pressButton('Move to top');

  await waitForEntries(['Blue', 'Aja']);
});
