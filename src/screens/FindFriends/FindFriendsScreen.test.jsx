import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import {
  buildProblemResponse,
  buildResponse,
} from '../../../tests/support/createFakeApi';
import { buildAccount } from '../../../tests/support/fixtures';
import {
  pressButton,
  renderScreen,
  setConnected,
} from '../../../tests/support/renderApp';
import { zRelatedUser } from '../../api/generated/schemas';

const MATCH_ROUTE = 'POST /contacts/match';

const friend = zRelatedUser.parse({
  ...buildAccount({ displayName: 'Maya', handle: 'maya' }),
  isFollowing: false,
  followsYou: false,
});

function buildMatchResponse(items = []) {
  return buildResponse({ items, nextCursor: null });
}

async function renderFindFriends({
  numberCount = 1,
  onMatch = () => buildMatchResponse(),
} = {}) {
  const services = await renderScreen('FindFriends', {
    handlers: { [MATCH_ROUTE]: onMatch },
  });
  services.contacts.setPhoneNumbers(
    range(numberCount).map(index => `+1202555${1000 + index}`),
  );
  return services;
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
    .mockReturnValueOnce(buildMatchResponse([friend]));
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

test('does not repeat an offline sync on reconnection', async () => {
  const services = await renderFindFriends();
  await setConnected(services, false);
  await pressButton('Sync contacts');
  await screen.findByText('Matching needs a connection');

  await setConnected(services, true);

  expect(screen.queryByText(/^You're offline/)).toBeNull();
  expect(getBatchSizes(services)).toEqual([]);
});

test("shares a link to the user's profile", async () => {
  const account = buildAccount();
  const services = await renderScreen('FindFriends', { account });

  await pressButton(/^Share your profile/);

  expect(services.sharing.sharedLinks[0].url).toContain(account.id);
});
