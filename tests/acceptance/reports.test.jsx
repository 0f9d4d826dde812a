import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFollowPair } from '../support/feedApi';
import {
  fillField,
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
} from '../support/renderApp';
import { createLog } from '../support/testApi';

let friend;
let services;

beforeEach(async () => {
  const pair = await createFollowPair();
  friend = pair.friend;
  services = await launchApp({ session: pair.user.session });
});

async function openMenu(routeName, params, buttonName = 'More') {
  await navigateTo(routeName, params);
  await pressButton(buttonName);
}

/** Each function opens the menu of a new target and returns the target's id. */
const MENU_OPENERS = {
  async log() {
    const log = await createLog(friend, 'Blue');
    await openMenu('LogDetail', { logId: log.id });
    return log.id;
  },
  async comment() {
    const { id } = await createLog(friend, 'Blue');
    const { body } = await friend.post(`/logs/${id}/comments`, { text: 'Ad' });
    await openMenu('LogDetail', { logId: id }, "Options for Maya's comment");
    return body.id;
  },
  async user() {
    await openMenu('UserProfile', { userId: friend.id });
    return friend.id;
  },
  async venue() {
    const { body } = await friend.post('/venues', {
      name: friend.id,
      city: 'Oslo',
    });
    await openMenu('VenueDetail', { venueId: body.id });
    return body.id;
  },
  async item() {
    const { body } = await friend.post('/catalog', {
      kind: 'album',
      title: friend.id,
    });
    await openMenu('ItemDetail', { itemId: body.id });
    return body.id;
  },
};

test.each(Object.keys(MENU_OPENERS))(
  'a report names the %s and the reason',
  async targetType => {
    const targetId = await MENU_OPENERS[targetType]();
    await pressButton(/^Report /);

    await pressControl('radio', 'Spam');
    await pressButton('Send report');

    await screen.findByText('Report sent. Thank you.');
    const { data } = services.requests.find(
      ({ route }) => route === 'POST /reports',
    );
    expect(JSON.parse(data)).toMatchObject({
      targetType,
      targetId,
      reason: 'spam',
    });
  },
);

test('a report keeps its details when the sheet is dismissed', async () => {
  await MENU_OPENERS.user();
  await pressButton('Report profile');
  await fillField('Details (optional)', 'Not the real Maya.');
  await act(async () =>
    fireEvent(screen.getByText('Report this profile'), 'accessibilityEscape'),
  );

  await pressButton('More');
  await pressButton('Report profile');

  expect(screen.getByDisplayValue('Not the real Maya.')).toBeOnTheScreen();
});
