import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  buildProblemResponse,
  buildResponse,
} from '../../../tests/support/createFakeApi';
import { buildItem, buildLog } from '../../../tests/support/fixtures';
import {
  navigateTo,
  pressButton,
  pressControl,
  renderScreen,
} from '../../../tests/support/renderApp';
import { entities } from '../../sync/entities';
import { ENTITY_DISPLAYS } from './entityDisplays';

test('has a display for every synced entity', () => {
  expect(Object.keys(ENTITY_DISPLAYS).sort()).toEqual(
    Object.keys(entities).sort(),
  );
});

describe('a refused log, opened from the notice on Profile', () => {
  const handleCreate = jest.fn();

  beforeEach(async () => {
    handleCreate.mockImplementation(() =>
      buildProblemResponse(422, 'future_date'),
    );
    await renderScreen('LogEditor', {
      params: { item: buildItem() },
      handlers: { 'POST /logs': handleCreate },
    });
    await pressButton('Save log');
    await pressControl('tab', 'Profile');
    await pressButton(/^1 change didn't sync/);
  });

  test('shows the reason', async () => {
    expect(
      await screen.findByText("Date can't be in the future"),
    ).toBeOnTheScreen();
  });

  test('opens the log, where it can be edited', async () => {
    await pressButton(/^Blue/);

    expect(await screen.findByText('Edit')).toBeOnTheScreen();
  });

  test('leaves the list after a successful retry', async () => {
    handleCreate.mockImplementation(({ data }) =>
      buildResponse(buildLog({ id: JSON.parse(data).id })),
    );

    await pressButton('Retry');

    expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
  });

  test('leaves the list when it is discarded', async () => {
    await pressButton('Discard');
    await pressButton('Discard change');

    expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
  });
});

describe('with two refused logs', () => {
  const items = [buildItem({ title: 'Blue' }), buildItem({ title: 'Hejira' })];
  let sentItemIds;

  function refuseLog({ data }) {
    sentItemIds.push(JSON.parse(data).itemId);
    return buildProblemResponse(422, 'future_date');
  }

  beforeEach(async () => {
    sentItemIds = [];
    await renderScreen('Profile', { handlers: { 'POST /logs': refuseLog } });
    for (const item of items) {
      await navigateTo('LogEditor', { item });
      await pressButton('Save log');
    }
    await screen.findByText(/^2 changes didn't sync/);
    sentItemIds = [];
  });

  test.each([
    ['Retry', 'UnsyncedChanges'],
    ['Not saved · Retry', 'ItemDetail'],
  ])('"%s" on %s resends only its own log', async (label, routeName) => {
    await navigateTo(routeName, { itemId: items[0].id });

    await userEvent.press(screen.getAllByText(label)[0]);

    await waitFor(() => expect(sentItemIds).toEqual([items[0].id]));
  });
});
