import { screen, waitFor } from '@testing-library/react-native';
import { hashPhoneNumber } from '../../src/lib/phoneNumbers';
import {
  fillField,
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
} from '../support/renderApp';
import { createUser } from '../support/testApi';

async function openFindFriends(user) {
  const services = await launchApp({ session: user.session });
  services.locale.setRegion('GB');
  await navigateTo('FindFriends');
  return services;
}

async function createDiscoverableUser(phoneNumber) {
  const user = await createUser();
  await user.patch('/me', {
    discoverableByPhone: true,
    phoneHash: hashPhoneNumber(phoneNumber),
  });
  return user;
}

async function findMatchingIds(phoneNumber) {
  const viewer = await createUser();
  const response = await viewer.post('/contacts/match', {
    hashes: [hashPhoneNumber(phoneNumber)],
  });
  return response.body.items.map(user => user.id);
}

async function enableContactMatching(phoneNumber) {
  await pressControl('switch', 'Let contacts find me');
  await fillField('Your phone number', phoneNumber);
  await pressButton('Turn on');
  await screen.findByRole('switch', { checked: true });
}

test('acceptance 11: denied contacts access is explained, and handle search still works', async () => {
  const friend = await createUser();
  const services = await openFindFriends(await createUser());
  services.contacts.setAccess('denied');

  await pressButton('Sync contacts');
  await fillField('Search by handle or name', friend.handle);

  expect(await screen.findByText(`@${friend.handle}`)).toBeOnTheScreen();
  expect(screen.getByText("Earmark can't see your contacts")).toBeOnTheScreen();
});

test('one UK number saved as 07… and as +44 7… gives one match', async () => {
  const friend = await createDiscoverableUser('+447700900101');
  const services = await openFindFriends(await createUser());
  services.contacts.setPhoneNumbers(['07700 900101', '+44 7700 900101']);

  await pressButton('Sync contacts');

  expect(await screen.findAllByText(`@${friend.handle}`)).toHaveLength(1);
});

test('requests contain hashes and no phone number or contact name', async () => {
  const services = await openFindFriends(await createUser());
  services.contacts.setPhoneNumbers(['07700 900102', 'Aunt Rosalind']);

  await enableContactMatching('07700 900103');
  await pressButton('Sync contacts');

  await screen.findByText('No contacts found on Earmark');
  const requestText = JSON.stringify(services.requests);
  expect(requestText).toContain(hashPhoneNumber('+447700900102'));
  expect(requestText).not.toMatch(/900102|900103|Rosalind/);
});

test('opting in makes the user a match for their number', async () => {
  const user = await createUser();
  await openFindFriends(user);

  await enableContactMatching('07700 900104');

  expect(await findMatchingIds('+447700900104')).toEqual([user.id]);
});

test('opting out ends the match', async () => {
  await openFindFriends(await createDiscoverableUser('+447700900105'));
  await screen.findByRole('switch', { checked: true });

  await pressControl('switch', 'Let contacts find me');

  await waitFor(async () =>
    expect(await findMatchingIds('+447700900105')).toEqual([]),
  );
});
