import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeLinks } from '../../dev/fakes/links';
import { navigationRef } from '../../src/navigation/navigationRef';
import { writeSession } from '../../src/storage/session';
import { createTestServices } from '../support/createTestServices';
import { postList } from '../support/listApi';
import { launchApp } from '../support/renderApp';
import { completeSignUp } from '../support/signIn';
import { createUser } from '../support/testApi';

async function createListUrl(visibility) {
  const list = await postList(await createUser(), [], { visibility });
  return `${process.env.TEST_API_URL}/s/list/${list.shareSlug}`;
}

function launchAppFromUrl(url, session) {
  const services = { ...createTestServices(), links: createFakeLinks(url) };
  if (session) {
    writeSession(services.storage, session);
  }
  return launchApp({ services });
}

async function openUrlWhileRunning(url) {
  const { session } = await createUser();
  const { links } = await launchApp({ session });
  await act(async () => links.emitUrl(url));
}

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

test('acceptance 12: the share link of a private list shows "This list is private" to another user', async () => {
  await openUrlWhileRunning(await createListUrl('private'));

  expect(await findHeading('This list is private')).toBeOnTheScreen();
});

test('a link that launches the app opens its list above the tabs', async () => {
  const { session } = await createUser();

  await launchAppFromUrl(await createListUrl('public'), session);

  await findHeading('Favourites');
  const { routes } = navigationRef.getRootState();
  expect(routes.map(route => route.name)).toEqual(['Tabs', 'ListView']);
});

test('a link survives sign-in and the handle step', async () => {
  await launchAppFromUrl(await createListUrl('public'));

  await completeSignUp({
    email: 'invited@example.com',
    displayName: 'Ines',
    handle: 'invited',
  });

  expect(await findHeading('Favourites')).toBeOnTheScreen();
});

test.each([
  ['log', 'LogDetail', 'logId'],
  ['concert', 'ConcertDetail', 'concertId'],
  ['user', 'UserProfile', 'userId'],
])('a %s link opens %s', async (subjectType, name, idParam) => {
  const id = '0b0f6f0e-52d5-4c0c-9a55-0d6a4f1c2e3b';

  await openUrlWhileRunning(`earmark://s/${subjectType}/${id}`);

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name,
      params: { [idParam]: id },
    }),
  );
});

test('a malformed link leaves the current screen open', async () => {
  await openUrlWhileRunning('earmark://s/log/42');

  expect(navigationRef.getCurrentRoute().name).toBe('Feed');
});
