import { getSystemName } from 'react-native-device-info';
import { createDevice } from './device';

jest.mock('react-native-device-info', () => ({ getSystemName: jest.fn() }));

test.each([
  ['Android', 'android'],
  ['iOS', 'ios'],
  ['iPadOS', 'ios'],
])('maps the system name %s to the platform %s', (systemName, expected) => {
  getSystemName.mockReturnValueOnce(systemName);

  expect(createDevice().getPlatform()).toBe(expected);
});
