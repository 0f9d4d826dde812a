import { hashPhoneNumber } from '../../src/lib/phoneNumbers';
import { captureScreen } from '../support/browser/captureScreen';
import { disconnectApi, failRequests } from '../support/browser/network';
import {
  fillField,
  openApp,
  tapButton,
  tapControl,
  test,
} from '../support/browser/test';
import { createUser, signInUser } from '../support/testApi';

const PHONE_NUMBER = '+1 202 555 0143';

function setContactsAccess(page, access) {
  return page.evaluate(
    value => window.services.contacts.setAccess(value),
    access,
  );
}

function setPhoneNumbers(page, numbers) {
  return page.evaluate(
    values => window.services.contacts.setPhoneNumbers(values),
    numbers,
  );
}

test.beforeEach(async ({ page }) => {
  await openApp(page, await signInUser('haruka@example.com'));
  await tapControl(page, 'tab', 'Profile');
  await tapButton(page, 'Search for people');
});

test('search', async ({ page }) => {
  await captureScreen(page, 'find-friends');
  await setContactsAccess(page, 'denied');
  await tapButton(page, 'Sync contacts');
  await fillField(page, 'Search by handle or name', 'jonas');
  await captureScreen(page, 'find-friends-denied');
});

test('contact matches', async ({ page }) => {
  const friend = await createUser({ displayName: 'Inès Carvalho' });
  await friend.patch('/me', {
    discoverableByPhone: true,
    phoneHash: hashPhoneNumber(PHONE_NUMBER),
  });
  await setPhoneNumbers(page, [PHONE_NUMBER]);
  await tapButton(page, 'Sync contacts');
  await captureScreen(page, 'find-friends-matches');
  await setContactsAccess(page, 'limited');
  await tapButton(page, 'Your contacts: Sync again');
  await captureScreen(page, 'find-friends-limited');
});

test('no results', async ({ page }) => {
  await setPhoneNumbers(page, ['+1 202 555 0199']);
  await tapButton(page, 'Sync contacts');
  await fillField(page, 'Search by handle or name', 'zzyzx');
  await captureScreen(page, 'find-friends-no-match');
  await failRequests(page, '/contacts/match', {
    status: 429,
    code: 'rate_limited',
  });
  await tapButton(page, 'Sync contacts');
  await captureScreen(page, 'find-friends-daily-limit');
  await disconnectApi(page);
  await tapButton(page, 'Sync contacts');
  await captureScreen(page, 'find-friends-offline');
});
