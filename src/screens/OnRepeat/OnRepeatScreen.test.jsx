import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildItem, buildLog } from '../../../tests/support/fixtures';
import {
  navigateTo,
  pressButton,
  renderScreen,
  setConnected,
} from '../../../tests/support/renderApp';
import { getToday } from '../../lib/dates';

function buildRecentLogs(logCount, fields) {
  const item = buildItem();
  return times(logCount, () =>
    buildLog({ item, listenedOn: getToday(), ...fields }),
  );
}

test('shows what was logged most when nothing is marked on repeat', async () => {
  await renderScreen('Profile', {
    rows: { logs: buildRecentLogs(2) },
  });

  await pressButton('On repeat: See all');

  expect(await screen.findByText('Last 30 days')).toBeOnTheScreen();
});

test('omits an item with one log from "Most logged"', async () => {
  await renderScreen('OnRepeat', { rows: { logs: buildRecentLogs(1) } });

  expect(screen.queryByText('Most logged')).toBeNull();
});

test('lists the on-repeat items before the most logged ones', async () => {
  await renderScreen('OnRepeat', {
    rows: { logs: buildRecentLogs(2, { onRepeat: true }) },
  });

  const [firstHeading] = screen.getAllByText(/^(In rotation|Most logged)$/);
  expect(firstHeading).toHaveTextContent('In rotation');
});

test('opens the editor to log an on-repeat item again', async () => {
  await renderScreen('OnRepeat', {
    rows: { logs: [buildLog({ onRepeat: true })] },
  });

  await pressButton('Log Blue again');

  expect(
    await screen.findByRole('button', { name: 'Save log' }),
  ).toBeOnTheScreen();
});

describe.each([
  ['OnRepeat', 'Take Blue off repeat'],
  ['ItemDetail', 'Take off repeat'],
])('offline on %s, "%s"', (routeName, name) => {
  beforeEach(async () => {
    const logs = buildRecentLogs(2, { onRepeat: true });
    const services = await renderScreen(routeName, {
      params: { itemId: logs[0].itemId },
      rows: { logs },
    });
    await setConnected(services, false);
    await pressButton(name);
    await screen.findByText('Took Blue off repeat');
  });

  test('removes the item from On repeat', async () => {
    await navigateTo('OnRepeat');

    expect(screen.getByText('Nothing on repeat')).toBeOnTheScreen();
  });

  test('is reverted by Undo', async () => {
    await pressButton('Undo');

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });
});
