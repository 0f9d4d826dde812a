import { screen, waitFor } from '@testing-library/react-native';
import { createManualItem } from '../../src/store/items';
import { createDevice, saveLog } from '../support/createDevice';
import { buildProblemResponse } from '../support/createFakeApi';
import {
  fillField,
  launchApp,
  navigateTo,
  pressButton,
} from '../support/renderApp';
import { createUser, getLogs } from '../support/testApi';

const review = 'Worth keeping';

let user;

beforeEach(async () => {
  user = await createUser();
  const device = await createDevice(user.session);
  const { services } = device;
  services.interceptOnce('POST /catalog', () =>
    buildProblemResponse(422, 'validation_failed'),
  );
  const item = await device.dispatch(
    createManualItem({
      kind: 'album',
      title: 'Demo',
      artistName: null,
      year: 1999,
    }),
  );
  await saveLog(device, { item, review });
  await device.syncOnce();
  device.closeStore();
  await launchApp({ session: user.session, services });
  await navigateTo('ItemDetail', { itemId: item.id });
});

function waitForServerLog(item) {
  return waitFor(async () =>
    expect(await getLogs(user)).toMatchObject([{ review, item }]),
  );
}

test('editing a refused item syncs it with its review', async () => {
  await pressButton('Edit');
  await fillField('Title', 'Basement Demo');

  await pressButton('Save album');

  await waitForServerLog({ title: 'Basement Demo', year: 1999 });
});

test('choosing a match moves the review to that item', async () => {
  await pressButton('Edit');
  await fillField('Title', 'Kid A');

  await pressButton('Kid A');

  await waitForServerLog({ title: 'Kid A', artistName: 'Radiohead' });
});

test('a refused item warns that discarding it removes its review', async () => {
  expect(
    await screen.findByText(/^Edit this album to keep what you logged/),
  ).toBeOnTheScreen();
});
