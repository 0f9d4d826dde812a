import { screen } from '@testing-library/react-native';
import { postList } from '../support/listApi';
import {
  fillField,
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
  setConnected,
} from '../support/renderApp';
import { createUser } from '../support/testApi';

async function createFollowedList(visibility = 'public') {
  const owner = await createUser();
  const follower = await createUser({ displayName: 'Ben' });
  await follower.put(`/follow/${owner.id}`);
  return { owner, follower, list: await postList(owner, [], { visibility }) };
}

async function openShareSheet(owner, list) {
  const services = await launchApp({ session: owner.session });
  await navigateTo('ListEditor', { listId: list.id });
  await pressButton('Share');
  return services;
}

test('"Share a link" passes the link of the list to the system share sheet', async () => {
  const { owner, list } = await createFollowedList();
  const { apiUrl, sharing } = await openShareSheet(owner, list);

  await pressButton(/Share a link/);

  expect(sharing.sharedLinks).toEqual([
    {
      message: 'Favourites on Earmark',
      url: `${apiUrl}/s/list/${list.shareSlug}`,
    },
  ]);
});

test('sharing a private list offers to change its visibility', async () => {
  const { owner, list } = await createFollowedList('private');
  await openShareSheet(owner, list);

  await pressButton('Change who can see it');

  expect(
    await screen.findByRole('radio', { name: 'Followers' }),
  ).toBeOnTheScreen();
});

test('a list that was created offline has no link to share', async () => {
  const { session } = await createUser();
  await setConnected(await launchApp({ session }), false);
  await navigateTo('NewList');
  await fillField('Title', 'Night drives');
  await pressButton('Create list');

  await pressButton('Share');

  expect(
    await screen.findByText("This list hasn't synced yet"),
  ).toBeOnTheScreen();
});

test('"Send to a friend" shares the list with a follower', async () => {
  const { owner, follower, list } = await createFollowedList();
  await openShareSheet(owner, list);
  await pressButton(/Send to a friend/);

  await pressButton('Send to Ben');

  await screen.findByRole('button', { name: 'Sent to Ben' });
  const response = await follower.get('/shared-lists');
  expect(response.body.items).toMatchObject([{ id: list.id }]);
});

test('sending a list offline reports the failure', async () => {
  const { owner, list } = await createFollowedList();
  const services = await openShareSheet(owner, list);
  await pressButton(/Send to a friend/);
  await screen.findByText('Ben');
  await setConnected(services, false);

  await pressButton('Send to Ben');

  expect(await screen.findByText(/Can't reach Earmark/)).toBeOnTheScreen();
});

test('"Shared with me" shows a list and when it was sent', async () => {
  const { owner, follower, list } = await createFollowedList();
  await owner.put(`/lists/${list.id}/shares/${follower.id}`);
  await launchApp({ session: follower.session });
  await pressControl('tab', 'Lists');

  await pressControl('tab', 'Shared with me');

  expect(
    await screen.findByRole('button', { name: /Favourites/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('link', { name: /sent you a list/ }),
  ).toHaveTextContent(/now$/);
});
