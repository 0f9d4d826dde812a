import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';
import { createContacts } from './contacts';

jest.mock('react-native-contacts', () => ({
  getAllWithoutPhotos: jest.fn(),
  requestPermission: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['authorized', 'granted'],
  ['limited', 'limited'],
  ['denied', 'denied'],
  ['undefined', 'denied'],
])('maps the iOS status %s to %s', async (status, expectedAccess) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Contacts.requestPermission.mockResolvedValueOnce(status);

  expect(await createContacts().requestAccess()).toBe(expectedAccess);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['never_ask_again', 'denied'],
])('maps the Android result %s to %s', async (result, expectedAccess) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);

  expect(await createContacts().requestAccess()).toBe(expectedAccess);
});

test('returns every phone number and no other contact data', async () => {
  Contacts.getAllWithoutPhotos.mockResolvedValueOnce([
    { givenName: 'Ada', phoneNumbers: [{ number: '111' }, { number: '222' }] },
    { givenName: 'Ben', phoneNumbers: [] },
  ]);

  expect(await createContacts().getPhoneNumbers()).toEqual(['111', '222']);
});
