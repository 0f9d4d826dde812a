import { screen } from '@testing-library/react-native';
import {
  performEntryAction,
  waitForEntries,
} from '../../../tests/support/listEditor';
import { buildAlbumList } from '../../../tests/support/listFixtures';
import {
  fillField,
  pressButton,
  pressControl,
  renderScreen,
  setConnected,
} from '../../../tests/support/renderApp';

let services;

beforeEach(async () => {
  const list = buildAlbumList(['Aja', 'Blue', 'Ctrl']);
  services = await renderScreen('ListEditor', {
    params: { listId: list.id },
    rows: { lists: [list] },
  });
  await waitForEntries(['Aja', 'Blue', 'Ctrl']);
});

async function saveNote(title, note) {
  await pressButton(title);
  await pressButton('Add a note');
  await fillField('Note', note);
  await pressButton('Save note');
}

async function moveToPosition(title, position) {
  await pressButton(title);
  await pressButton('Move to No. …');
  await fillField('New number', position);
  await pressButton('Move');
}

test.each([
  ['moveUp', ['Blue', 'Aja', 'Ctrl']],
  ['moveDown', ['Aja', 'Ctrl', 'Blue']],
  ['remove', ['Aja', 'Ctrl']],
])(
  'the accessibility action %s on entry 2 gives %j',
  async (actionName, expectedTitles) => {
    await performEntryAction(2, actionName);

    await waitForEntries(expectedTitles);
  },
);

test.each([
  ['Aja', ['Move down', 'Remove']],
  ['Ctrl', ['Move up', 'Remove']],
])('%s offers the accessibility actions %j', (name, expectedLabels) => {
  const { accessibilityActions } = screen.getByRole('button', { name }).props;

  expect(accessibilityActions.map(({ label }) => label)).toEqual(
    expectedLabels,
  );
});

test('Undo restores an entry with its position and note', async () => {
  await saveNote('Blue', 'Every winter');
  await performEntryAction(2, 'remove');

  await pressButton('Undo');

  await waitForEntries(['Aja', 'Blue', 'Ctrl']);
  expect(await screen.findByText('Every winter')).toBeOnTheScreen();
});

test('Undo restores both of two consecutive removals', async () => {
  await performEntryAction(1, 'remove');
  await performEntryAction(1, 'remove');

  await pressButton('Undo');

  await waitForEntries(['Aja', 'Blue', 'Ctrl']);
});

test('moves an entry to a typed position', async () => {
  await moveToPosition('Ctrl', '2');

  await waitForEntries(['Aja', 'Ctrl', 'Blue']);
});

test.each(['0', '4', '1.5'])('refuses the position %s', async position => {
  await moveToPosition('Ctrl', position);

  expect(
    await screen.findByText('Enter a number from 1 to 3'),
  ).toBeOnTheScreen();
});

test('tapping an added album in the picker removes it', async () => {
  await pressButton('Add albums');
  await setConnected(services, false);
  await fillField('Search albums', 'Blue');

  await pressButton(/^Blue/);
  await pressButton(/^Done/);

  await waitForEntries(['Aja', 'Ctrl']);
});

test('refuses a note of 281 characters', async () => {
  await saveNote('Blue', 'a'.repeat(281));

  expect(
    await screen.findByText('Shorten this to 280 characters'),
  ).toBeOnTheScreen();
});

describe('editing the details', () => {
  beforeEach(async () => {
    await pressButton('More');
    await pressButton('Edit title and visibility');
  });

  test('changes the title', async () => {
    await fillField('Title', 'Winter');

    await pressButton('Save list');

    expect(
      await screen.findByRole('heading', { name: 'Winter' }),
    ).toBeOnTheScreen();
  });

  test('changes the visibility', async () => {
    await pressControl('radio', 'Private');

    await pressButton('Save list');

    expect(await screen.findByText('Albums · 3 · Private')).toBeOnTheScreen();
  });
});

test('deleting the only list leaves the empty state', async () => {
  await pressButton('More');
  await pressButton('Delete list');

  await pressButton('Delete');
  await pressControl('tab', 'Lists');

  expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
});

test('"Add it yourself" adds the new album to the list', async () => {
  await pressButton('Add albums');
  await fillField('Search albums', 'Demo tape');
  await pressButton('Add it yourself');

  await pressButton('Add album');

  await waitForEntries(['Aja', 'Blue', 'Ctrl', 'Demo tape']);
});
