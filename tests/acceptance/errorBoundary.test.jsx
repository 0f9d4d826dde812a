import { screen, waitFor } from '@testing-library/react-native';
import noop from 'lodash/noop';
import {
  launchApp,
  navigateTo,
  pressButton,
  setConnected,
} from '../support/renderApp';
import { createUser, findItem, getLogs } from '../support/testApi';

test('a queued log syncs after a render error and a restart', async () => {
  const user = await createUser();
  const services = await launchApp({ session: user.session });
  await setConnected(services, false);
  await navigateTo('LogEditor', { item: await findItem(user, 'hejira') });
  await pressButton('Save log');
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(noop);
  // Log Detail throws without its params.
  await navigateTo('LogDetail');
  await screen.findByText('Something went wrong');
  await setConnected(services, true);

  await pressButton('Restart Earmark');

  await waitFor(async () => expect(await getLogs(user)).toHaveLength(1));
});
