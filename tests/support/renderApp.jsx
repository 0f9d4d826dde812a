import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { writeSession } from '../../src/storage/session';
import { startTestClock } from './clock';
import { createFakeApi } from './createFakeApi';
import { createTestServices } from './createTestServices';
import { buildAccount } from './fixtures';

startTestClock();

/** Starts the app on `services`. With a `session`, it resolves once the tabs are shown. */
export async function launchApp({
  session,
  services = createTestServices(),
} = {}) {
  if (session) {
    writeSession(services.storage, session);
  }
  render(<App services={services} />);
  if (session) {
    await screen.findByRole('tab', { name: 'Feed' });
  }
  return services;
}

export async function restartApp(services) {
  await screen.unmountAsync();
  render(<App services={services} />);
  await screen.findByRole('tab', { name: 'Feed' });
}

export function navigateTo(routeName, params) {
  return act(async () => navigationRef.navigate(routeName, params));
}

/** Opens one screen of a signed-in app on a fake API. `rows` and `handlers` are those of createFakeApi. */
export async function renderScreen(
  routeName,
  { params, account = buildAccount(), rows, handlers } = {},
) {
  const services = createTestServices(
    createFakeApi({ account, rows, handlers }),
  );
  await launchApp({ services, session: { token: 'token', user: account } });
  await navigateTo(routeName, params);
  return services;
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export function setConnected(services, isConnected) {
  return act(async () => services.network.setConnected(isConnected));
}
