import { screen } from '@testing-library/react-native';
import {
  navigateTo,
  pressControl,
  renderScreen,
  restartApp,
} from '../../tests/support/renderApp';
import { DEVICE_KEYS } from '../storage/keys';

function getSelectedTheme() {
  return screen.getByRole('tab', {
    name: /^(Auto|Paper|Night|Rose)$/,
    selected: true,
  });
}

test('keeps the theme through a restart', async () => {
  const services = await renderScreen('Settings');
  await pressControl('tab', 'Night');

  await restartApp(services);
  await navigateTo('Settings');

  expect(getSelectedTheme()).toHaveTextContent('Night');
});

test('applies a theme that cannot be stored', async () => {
  const { storage } = await renderScreen('Settings');
  jest.spyOn(storage, 'setItem').mockImplementation(key => {
    if (key === DEVICE_KEYS.theme) {
      throw new Error('disk is full');
    }
  });

  await pressControl('tab', 'Night');

  expect(getSelectedTheme()).toHaveTextContent('Night');
});
