import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import {
  fillField,
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
  restartApp,
  setConnected,
} from '../support/renderApp';
import { buildProblemResponse } from '../support/createFakeApi';
import { createLog, createUser, findItem, getLogs } from '../support/testApi';

let user;

beforeEach(async () => {
  user = await createUser();
});

async function openLogEditor(query, kind) {
  const item = await findItem(user, query, kind);
  const services = await launchApp({ session: user.session });
  await navigateTo('ItemDetail', { itemId: item.id, item });
  await pressButton('Log');
  return services;
}

function waitForServerLogs(expectedLogs) {
  return waitFor(async () =>
    expect(await getLogs(user)).toMatchObject(expectedLogs),
  );
}

test('acceptance 2: logging an album with 8 shows that rating and one play', async () => {
  await launchApp({ session: user.session });
  await pressControl('tab', 'Search');
  await fillField('Search albums', 'Blue');
  await pressButton('Blue');
  await pressButton('Log');
  await pressControl('radio', 'Rating 8 of 10');
  await fillField('Review', 'Nothing missing.');

  await pressButton('Save log');

  expect(await screen.findByLabelText('Your rating 8')).toBeOnTheScreen();
  expect(screen.getByLabelText('Plays 1')).toBeOnTheScreen();
  await waitForServerLogs([{ rating: 8, review: 'Nothing missing.' }]);
});

test('acceptance 3: the API refuses the rating 11 and saves nothing', async () => {
  const problem = await createLog(user, 'Blue', { rating: 11 });

  expect(problem).toMatchObject({ status: 422, code: 'validation_failed' });
  expect(await getLogs(user)).toEqual([]);
});

test("acceptance 4: tomorrow's date blocks the save", async () => {
  const { requests } = await openLogEditor('Blue');
  const dayOfMonth = addDays(Date.now(), 1).getDate();
  await pressButton('Pick a date');
  if (dayOfMonth === 1) {
    await pressButton('Next month');
  }
  await pressButton(new RegExp(`day ${dayOfMonth} `));

  await pressButton('Save log');

  expect(
    await screen.findByText("Date can't be in the future"),
  ).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).not.toContain('POST /logs');
});

test('acceptance 10: a song logged offline is pending until the phone reconnects', async () => {
  const services = await openLogEditor('Teardrop', 'song');
  await setConnected(services, false);
  await pressButton('Save log');
  await screen.findByText('Pending');

  await setConnected(services, true);

  await waitForServerLogs([{ item: { title: 'Teardrop' } }]);
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
});

test('a pending log is shown after a restart without a network', async () => {
  const services = await openLogEditor('Blue');
  await setConnected(services, false);
  await pressButton('Save log');

  await restartApp(services);
  await pressControl('tab', 'Profile');

  expect(await screen.findByRole('button', { name: 'Blue' })).toHaveTextContent(
    /Pending/,
  );
});

test('a refused log syncs after it is edited', async () => {
  const services = await openLogEditor('Blue');
  services.interceptOnce('POST /logs', () =>
    buildProblemResponse(422, 'validation_failed'),
  );
  await fillField('Review', 'First draft');
  await pressButton('Save log');
  await pressButton('First draft');
  await pressButton('Edit');
  await fillField('Review', 'Second draft');

  await pressButton('Save log');

  await waitForServerLogs([{ review: 'Second draft' }]);
});

test('in Los Angeles, saving a log again keeps its date', async () => {
  global.setTimeZone('America/Los_Angeles');
  const log = await createLog(user, 'Blue', { listenedOn: '2026-06-14' });
  await launchApp({ session: user.session });
  await navigateTo('LogDetail', { logId: log.id });
  await pressButton('More');
  await pressButton('Edit log');
  await pressButton('14 Jun 2026');
  await pressButton('14');
  await pressControl('radio', 'Rating 9 of 10');

  await pressButton('Save log');

  expect(
    await screen.findByText('Listened Sun 14 June 2026'),
  ).toBeOnTheScreen();
  await waitForServerLogs([{ listenedOn: '2026-06-14', rating: 9 }]);
});

test('deleting a log in the editor removes it from the server', async () => {
  const log = await createLog(user, 'Blue');
  await launchApp({ session: user.session });
  await navigateTo('LogDetail', { logId: log.id });
  await pressButton('More');
  await pressButton('Edit log');

  await pressButton('Delete log');
  await pressButton('Delete');

  await waitForServerLogs([]);
});
