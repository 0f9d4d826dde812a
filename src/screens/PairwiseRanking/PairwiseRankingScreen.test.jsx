import { act, fireEvent, screen } from '@testing-library/react-native';
import { waitForEntries } from '../../../tests/support/listEditor';
import { buildAlbumList } from '../../../tests/support/listFixtures';
import { pressButton, renderScreen } from '../../../tests/support/renderApp';
import { STEP_TRANSITION_MS } from './usePairwiseRanking';

beforeEach(async () => {
  const list = buildAlbumList(['Aja', 'Blue', 'Ctrl']);
  await renderScreen('ListEditor', {
    params: { listId: list.id },
    rows: { lists: [list] },
  });
  await pressButton('Ctrl');
  await pressButton('Help me rank it');
});

async function pressStepButtons(names) {
  for (const name of names) {
    await pressButton(name);
    await new Promise(resolve => setTimeout(resolve, STEP_TRANSITION_MS));
  }
}

async function doublePressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

test.each([
  ['preferring it twice', ['Ctrl', 'Ctrl'], ['Ctrl', 'Aja', 'Blue']],
  ['a tie with No. 1', ['Ctrl', 'Too close to call'], ['Aja', 'Ctrl', 'Blue']],
  [
    'a corrected answer',
    ['Blue', 'Back', 'Ctrl', 'Aja'],
    ['Aja', 'Ctrl', 'Blue'],
  ],
])(
  'moves the entry after %s',
  async (description, buttonNames, expectedTitles) => {
    await pressStepButtons(buttonNames);

    await pressButton(/^Save as No/);

    await waitForEntries(expectedTitles);
  },
);

test('a double tap on a cover answers one question', async () => {
  await doublePressButton('Ctrl');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 1 });
});

test('a double tap on Save returns to List Editor', async () => {
  await pressStepButtons(['Ctrl', 'Ctrl']);

  await doublePressButton(/^Save as No/);

  await waitForEntries(['Ctrl', 'Aja', 'Blue']);
});

test('asks before closing with unsaved answers', async () => {
  await pressButton('Ctrl');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
