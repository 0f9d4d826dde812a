import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { buildProblemResponse } from '../../../tests/support/createFakeApi';
import {
  buildAccount,
  buildItem,
  buildLog,
} from '../../../tests/support/fixtures';
import {
  fillField,
  navigateTo,
  pressButton,
  pressControl,
  renderScreen,
  restartApp,
} from '../../../tests/support/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

const item = buildItem();

function renderEditor(options) {
  return renderScreen('LogEditor', { params: { item }, ...options });
}

test('offers ten ratings', async () => {
  await renderEditor();

  expect(screen.getAllByRole('radio', { name: /^Rating/ })).toHaveLength(10);
});

test('plays a haptic when the rating changes', async () => {
  const { haptics } = await renderEditor();

  await pressControl('radio', 'Rating 8 of 10');

  expect(haptics.playedEffects).toEqual(['selection']);
});

test('replaces "Log saved" when the server refuses the log', async () => {
  await renderEditor({
    handlers: { 'POST /logs': () => buildProblemResponse(422, 'future_date') },
  });

  await pressButton('Save log');

  await screen.findByText('Saved only on this phone');
  expect(screen.queryByText('Log saved')).toBeNull();
});

test('presets the date to today', async () => {
  await renderEditor();

  expect(screen.getByRole('button', { name: 'Today' })).toBeSelected();
});

test('presets the visibility from the account', async () => {
  await renderEditor({
    account: buildAccount({ defaultVisibility: 'private' }),
  });

  expect(screen.getByRole('radio', { name: 'Private' })).toBeChecked();
});

test.each([
  ['public', 'private', 'Private'],
  ['public', 'followers', 'Followers'],
  ['followers', 'public', 'Followers'],
])(
  'with default visibility %s and a %s latest log, presets %s',
  async (defaultVisibility, visibility, expectedLabel) => {
    await renderEditor({
      account: buildAccount({ defaultVisibility }),
      rows: { logs: [buildLog({ item, visibility })] },
    });

    expect(screen.getByRole('radio', { name: expectedLabel })).toBeChecked();
  },
);

test('shows the error of a future date as soon as it is picked', async () => {
  await renderEditor();
  await pressButton('Pick a date');
  await pressButton('Next month');

  await pressButton(/\b15\b/);

  expect(
    await screen.findByText("Date can't be in the future"),
  ).toBeOnTheScreen();
});

test('presets "On repeat" from the latest log of the item', async () => {
  await renderEditor({ rows: { logs: [buildLog({ item, onRepeat: true })] } });

  expect(screen.getByRole('switch', { name: 'On repeat' })).toBeChecked();
});

test('refuses a review of 2,001 characters', async () => {
  await renderEditor();
  await fillField('Review', 'a'.repeat(2001));

  await pressButton('Save log');

  expect(
    await screen.findByText('Shorten this to 2,000 characters'),
  ).toBeOnTheScreen();
});

test('keeps unsaved text when closing is cancelled', async () => {
  await renderEditor();
  await fillField('Review', 'Unsaved');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Review')).toHaveDisplayValue('Unsaved');
});

test('stays open with a message when the log cannot be stored', async () => {
  const { storage } = await renderEditor();
  // redux-persist logs the write error.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(storage, 'setItem').mockImplementation(() => {
    throw new Error('disk is full');
  });
  await fillField('Review', 'Unsaved');

  await pressButton('Save log');

  expect(
    await screen.findByText(/^Couldn't save on this phone/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Review')).toHaveDisplayValue('Unsaved');
});

test('opens once when it is pushed twice', async () => {
  await renderEditor();
  await act(async () =>
    navigationRef.dispatch(StackActions.push('LogEditor', { item })),
  );

  await pressButton('Close');

  expect(screen.queryByText('Log a listen')).toBeNull();
});

describe('a review that is being typed', () => {
  let services;

  beforeEach(async () => {
    services = await renderEditor();
    await fillField('Review', 'Half a thought');
  });

  test('is restored after a restart', async () => {
    await restartApp(services);

    await navigateTo('LogEditor', { item });

    expect(screen.getByLabelText('Review')).toHaveDisplayValue(
      'Half a thought',
    );
  });

  test.each([
    ['saved', ['Save log']],
    ['discarded', ['Close', 'Discard']],
  ])('is not restored once it is %s', async (description, buttonNames) => {
    for (const name of buttonNames) {
      await pressButton(name);
    }

    await navigateTo('LogEditor', { item });

    expect(screen.getByLabelText('Review')).toHaveDisplayValue('');
  });
});

test('does not pass its values to the editor of another log', async () => {
  const log = buildLog({ review: 'Another log' });
  await renderEditor({ rows: { logs: [log] } });
  await fillField('Review', 'Unsaved');

  await act(async () =>
    navigationRef.dispatch(
      StackActions.push('LogEditor', { item: log.item, log }),
    ),
  );

  expect(screen.getByLabelText('Review')).toHaveDisplayValue('Another log');
});
