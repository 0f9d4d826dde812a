import { screen } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';
import { selectBookmarks } from '../../src/store/bookmarks';
import { selectConcerts } from '../../src/store/concerts';
import { selectLists } from '../../src/store/lists';
import { selectLogs } from '../../src/store/logs';
import { createDevice, saveLog } from '../support/createDevice';
import { buildProblemResponse } from '../support/createFakeApi';
import { postList } from '../support/listApi';
import {
  fillField,
  launchApp,
  navigateTo,
  pressButton,
  setConnected,
} from '../support/renderApp';
import { createUser } from '../support/testApi';

let user;
let item;

async function createLoggedItem(fields) {
  user = await createUser();
  item = (await user.post('/catalog', fields)).body;
  await user.post('/logs', {
    itemId: item.id,
    listenedOn: '2026-06-14',
    updatedAt: '2026-06-14T12:00:00.000Z',
  });
}

async function openItemMenu({ session }) {
  const services = await launchApp({ session });
  await navigateTo('ItemDetail', { itemId: item.id });
  await pressButton('More');
  return services;
}

test('another user is not offered the editor', async () => {
  await createLoggedItem({ kind: 'album', title: 'Dmeo' });

  await openItemMenu(await createUser());

  await screen.findByRole('button', { name: /^Report/ });
  expect(screen.queryByText('Edit details')).toBeNull();
});

describe('in the editor', () => {
  let services;

  beforeEach(async () => {
    await createLoggedItem({ kind: 'album', title: 'Dmeo' });
    services = await openItemMenu(user);
    await pressButton('Edit details');
    await fillField('Title', 'Demo');
  });

  test('saving shows the new title on Item Detail', async () => {
    await pressButton('Save album');

    expect(
      await screen.findByRole('heading', { name: 'Demo' }),
    ).toBeOnTheScreen();
  });

  test('saving shows the new title in the diary', async () => {
    await pressButton('Save album');
    await screen.findByText('Details saved');

    await navigateTo('Diary');

    expect(
      await screen.findByRole('button', { name: /Demo/ }),
    ).toBeOnTheScreen();
  });

  test('a match with another item is refused and keeps the text', async () => {
    await fillField('Title', 'kid a');
    await fillField('Artist (optional)', 'Radiohead');

    await pressButton('Save album');

    await screen.findByText(/^That's already on Earmark/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('kid a');
  });

  test('saving offline asks for a connection and keeps the text', async () => {
    await setConnected(services, false);
    await screen.findByText(/Connect to save these details/);

    await pressButton('Save album');

    await screen.findByText(/^Can't reach Earmark/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Demo');
  });
});

test('Item Detail prefers a pulled correction to its cached response', async () => {
  await createLoggedItem({ kind: 'album', title: 'Dmeo' });
  await launchApp({ session: user.session });
  await navigateTo('ItemDetail', { itemId: item.id });
  await screen.findByRole('button', { name: 'More' });
  await user.put(`/catalog/${item.id}`, { title: 'Demo' });

  // A save starts a sync and refetches no query.
  await pressButton(/Listen later/);

  expect(
    await screen.findByRole('heading', { name: 'Demo' }),
  ).toBeOnTheScreen();
});

test('a refused log shows the corrected title', async () => {
  await createLoggedItem({ kind: 'album', title: 'Dmeo' });
  const device = await createDevice(user.session);
  device.services.interceptOnce('POST /logs', () =>
    buildProblemResponse(422, 'future_date'),
  );
  await saveLog(device, { item });

  await user.put(`/catalog/${item.id}`, { title: 'Demo' });
  await device.syncOnce();

  const titles = device.select(selectLogs).map(log => log.item.title);
  expect(titles).toEqual(['Demo', 'Demo']);
});

describe('with an artist in a log, a concert, two lists and a bookmark', () => {
  async function pullRows(device) {
    await device.syncOnce();
    return [selectLogs, selectConcerts, selectLists, selectBookmarks].flatMap(
      selector => device.select(selector),
    );
  }

  beforeEach(async () => {
    await createLoggedItem({ kind: 'artist', title: generateUuid() });
    const venue = await user.post('/venues', { name: item.id, city: 'Hull' });
    const concert = await user.post('/concerts', {
      headlinerItemId: item.id,
      type: 'concert',
      attendedOn: '2026-06-14',
      venueId: venue.body.id,
      experienceRating: 8,
      venueRating: 7,
    });
    await postList(user, [item.id], { kind: 'artist' });
    await postList(user, [concert.body.id], { kind: 'concert' });
    await user.post('/bookmarks', { itemId: item.id });
  });

  test('a phone that pulls a correction has the same rows as a new phone', async () => {
    const device = await createDevice(user.session);
    const previousRows = await pullRows(device);

    await user.put(`/catalog/${item.id}`, { title: generateUuid() });

    const rows = await pullRows(device);
    expect(rows).toHaveLength(5);
    expect(rows).not.toEqual(previousRows);
    expect(rows).toEqual(await pullRows(await createDevice(user.session)));
  });
});
