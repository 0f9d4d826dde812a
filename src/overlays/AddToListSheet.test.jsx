import { screen } from '@testing-library/react-native';
import { buildItem } from '../../tests/support/fixtures';
import { waitForEntries } from '../../tests/support/listEditor';
import { buildAlbumList, buildList } from '../../tests/support/listFixtures';
import {
  fillField,
  pressButton,
  renderScreen,
} from '../../tests/support/renderApp';

const item = buildItem();

async function openSheet(lists) {
  await renderScreen('ItemDetail', {
    params: { itemId: item.id, item },
    rows: { lists },
  });
  await pressButton('Add to list');
}

test('omits lists of another kind', async () => {
  await openSheet([buildList(), buildList({ title: 'Singles', kind: 'song' })]);

  expect(await screen.findByText('Favourites')).toBeOnTheScreen();
  expect(screen.queryByText('Singles')).toBeNull();
});

test('offers pairwise ranking after adding', async () => {
  await openSheet([buildAlbumList(['Aja'])]);
  await pressButton('Favourites');

  await pressButton('Help me rank it');

  expect(await screen.findByText('Finding a spot for Blue')).toBeOnTheScreen();
});

test('offers to remove an item that is in the list already', async () => {
  await openSheet([buildList({ entries: [{ item }] })]);
  await pressButton('Favourites');

  await pressButton('Remove from list');

  expect(await screen.findByText('Removed Blue')).toBeOnTheScreen();
});

test('starts a new list with the item', async () => {
  await openSheet([]);
  await pressButton('New list');
  await fillField('Title', 'Winter');

  await pressButton('Create list');

  await waitForEntries(['Blue']);
});
