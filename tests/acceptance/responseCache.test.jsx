import { screen, waitFor } from '@testing-library/react-native';
import {
  launchApp,
  navigateTo,
  restartApp,
  setConnected,
} from '../support/renderApp';
import { createLog, createUser } from '../support/testApi';

let author;
let log;
let services;

beforeEach(async () => {
  author = await createUser();
  log = await createLog(author, 'Blue', { review: 'Every winter.' });
  services = await launchApp({ session: (await createUser()).session });
  await navigateTo('LogDetail', { logId: log.id });
  await screen.findByText('Every winter.');
});

async function reopenLog({ isConnected }) {
  await setConnected(services, isConnected);
  await restartApp(services);
  await navigateTo('LogDetail', { logId: log.id });
}

test("another user's log is shown offline after a restart", async () => {
  await reopenLog({ isConnected: false });

  expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
  expect(screen.getByText('Every winter.')).toBeOnTheScreen();
});

test('a 403 removes the cached copy', async () => {
  await author.put(`/logs/${log.id}`, { visibility: 'private' });
  await reopenLog({ isConnected: true });
  await screen.findByText('This log is private');

  await reopenLog({ isConnected: false });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText('Every winter.')).toBeNull();
});

test('reconnecting keeps the cached copy of a screen that is closed', async () => {
  await setConnected(services, false);
  await restartApp(services);
  await screen.findByText(/^You're offline/);
  await setConnected(services, true);
  await waitFor(() => expect(screen.queryByText(/^You're offline/)).toBeNull());

  await reopenLog({ isConnected: false });

  expect(await screen.findByText('Every winter.')).toBeOnTheScreen();
});
