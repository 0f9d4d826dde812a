import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';

const ACCESS_BY_IOS_STATUS = { authorized: 'granted', limited: 'limited' };

// Contacts.checkPermission can hang on iOS 18. requestPermission prompts only once.
async function requestIosAccess() {
  return ACCESS_BY_IOS_STATUS[await Contacts.requestPermission()] ?? 'denied';
}

// Contacts.requestPermission never settles on Android.
async function requestAndroidAccess() {
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.READ_CONTACTS,
  );
  return result === PermissionsAndroid.RESULTS.GRANTED ? 'granted' : 'denied';
}

export function createContacts() {
  return {
    /** Resolves with 'granted', 'limited' or 'denied'. */
    requestAccess:
      Platform.OS === 'ios' ? requestIosAccess : requestAndroidAccess,
    /** Call requestAccess first: on Android, a read without access crashes the process. */
    async getPhoneNumbers() {
      const contacts = await Contacts.getAllWithoutPhotos();
      return contacts.flatMap(contact =>
        contact.phoneNumbers.map(({ number }) => number),
      );
    },
  };
}
