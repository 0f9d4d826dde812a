import { Linking } from 'react-native';
import { createSystem } from './system';

test('opens a URL', () => {
  createSystem().openUrl('https://earmark.example/export');

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://earmark.example/export',
  );
});

test('opens the system settings', () => {
  createSystem().openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
