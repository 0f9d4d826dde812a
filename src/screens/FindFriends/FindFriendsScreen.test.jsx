import { screen, userEvent } from '@testing-library/react-native';
import range from 'lodash/range';
import {
  buildPageResponse,
  buildProblemResponse,
  buildResponse,
} from '../../../tests/support/createFakeApi';
import { buildAccount } from '../../../tests/support/fixtures';
import {
  navigateTo,
  pressButton,
  renderScreen,
  setConnected,
} from '../../../tests/support/renderApp';
import {
  buildProfile,
  buildRelatedUser,
} from '../../../tests/support/socialFixtures';

const MATCH_ROUTE = 'POST /contacts/match';

const friend = buildRelatedUser();

async function renderFindFriends({
  numberCount = 1,
  onMatch = () => buildPageResponse([]),
} = {}) {
  const services = await renderScreen('FindFriends', {
    handlers: {
      [MATCH_ROUTE]: onMatch,
      [`GET /users/${friend.id}`]: () => buildResponse(buildProfile(friend)),
      [`PUT /blocks/${friend.id}`]: () => buildResponse({}),
    },
  });
  services.contacts.setPhoneNumbers(
    range(numberCount).map(index => `+1202555${1000 + index}`),
  );
  return services;
}

async function blockMatch() {
  await pressButton('Maya');
  await pressButton('More');
  await pressButton('Block');
  await pressButton('Yes, block');
  await screen.findByRole('button', { name: 'Sync contacts' });
}

function getBatchSizes({ requests }) {
  return requests
    .filter(({ route }) => route === MATCH_ROUTE)
    .map(({ data }) => JSON.parse(data).hashes.length);
}

test('sends the hashes in batches of 1,000', async () => {
  const services = await renderFindFriends({ numberCount: 1001 });

  await pressButton('Sync contacts');

  await screen.findByText('No contacts found on Earmark');
  expect(getBatchSizes(services)).toEqual([1000, 1]);
});

test('keeps the earlier matches when a batch reaches the daily limit', async () => {
  const onMatch = jest
    .fn(() => buildProblemResponse(429, 'rate_limited'))
    .mockReturnValueOnce(buildPageResponse([friend]));
  await renderFindFriends({ numberCount: 1001, onMatch });

  await pressButton('Sync contacts');

  await screen.findByText("That's the limit for today");
  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});

test('explains limited access to the contacts', async () => {
  const services = await renderFindFriends();
  services.contacts.setAccess('limited');

  await pressButton('Sync contacts');

  expect(
    await screen.findByText('Only some contacts were checked'),
  ).toBeOnTheScreen();
});

describe('a reconnection after an offline sync', () => {
  let services;

  beforeEach(async () => {
    services = await renderFindFriends();
    await setConnected(services, false);
    await pressButton('Sync contacts');
    await screen.findByText('Matching needs a connection');
    await setConnected(services, true);
  });

  test('removes the offline notice', () => {
    expect(screen.queryByText(/^You're offline/)).toBeNull();
  });

  test('does not repeat the sync', () => {
    expect(getBatchSizes(services)).toEqual([]);
  });
});

test("shares a link to the user's profile", async () => {
  const account = buildAccount();
  const services = await renderScreen('FindFriends', { account });

  await pressButton(/^Share your profile/);

  expect(services.sharing.sharedLinks[0].url).toContain(account.id);
});

describe('after a match', () => {
  let services;

  beforeEach(async () => {
    services = await renderFindFriends({
      onMatch: () => buildPageResponse([friend]),
    });
    await pressButton('Sync contacts');
    await screen.findByText('Maya');
  });

  test('an offline sync keeps the match', async () => {
    await setConnected(services, false);

    await userEvent.press(await screen.findByText('Sync again'));

    await screen.findByText('Matching needs a connection');
    expect(screen.getByText('Maya')).toBeOnTheScreen();
  });

  test('the next visit shows the match', async () => {
    await pressButton('Back');

    await navigateTo('FindFriends');

    expect(await screen.findByText('Maya')).toBeOnTheScreen();
  });

  test('a block removes the match', async () => {
    await blockMatch();

    expect(screen.queryByText('Maya')).toBeNull();
  });

  test('a block does not send the hashes again', async () => {
    await blockMatch();

    expect(getBatchSizes(services)).toEqual([1]);
  });
});

test('explains how to get suggestions when there are none', async () => {
  await renderScreen('FindFriends', {
    handlers: { 'GET /users/suggestions': () => buildPageResponse([]) },
  });

  expect(await screen.findByText(/^No suggestions yet/)).toBeOnTheScreen();
});
