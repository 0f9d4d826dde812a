import { screen } from '@testing-library/react-native';
import {
  buildProblemResponse,
  buildResponse,
  buildSyncPage,
  suspendRequest,
} from '../../../tests/support/createFakeApi';
import { buildAccount, buildLog } from '../../../tests/support/fixtures';
import { renderScreen } from '../../../tests/support/renderApp';
import { buildProfile } from '../../../tests/support/socialFixtures';

const account = buildAccount();
const PROFILE_ROUTE = `GET /users/${account.id}`;

function failRequest() {
  return buildProblemResponse(500, 'internal_error');
}

function renderProfile(options) {
  return renderScreen('Tabs', {
    account,
    params: { screen: 'Profile' },
    ...options,
  });
}

test('shows no count before it is known', async () => {
  await renderProfile({ handlers: { 'GET /sync': suspendRequest } });

  expect(screen.getAllByText('–')).toHaveLength(4);
});

test('shows no count when both requests fail', async () => {
  await renderProfile({
    handlers: { 'GET /sync': failRequest, [PROFILE_ROUTE]: failRequest },
  });
  await screen.findByText("That didn't load");

  expect(screen.getAllByText('–')).toHaveLength(4);
});

test("shows the server's log count when only the first sync fails", async () => {
  await renderProfile({
    handlers: {
      'GET /sync': failRequest,
      [PROFILE_ROUTE]: () => buildResponse(buildProfile({ logCount: 7 })),
    },
  });

  expect(
    await screen.findByRole('button', { name: 'Logs 7' }),
  ).toBeOnTheScreen();
});

test("shows the server's log count until the last page of the first sync", async () => {
  const log = buildLog();
  const firstPage = { ...buildSyncPage({ logs: [log] }), hasMore: true };
  await renderProfile({
    handlers: {
      'GET /sync': ({ params }) =>
        params.cursor ? suspendRequest() : buildResponse(firstPage),
      [PROFILE_ROUTE]: () => buildResponse(buildProfile({ logCount: 700 })),
    },
  });
  await screen.findAllByText(log.item.title);

  expect(
    await screen.findByRole('button', { name: 'Logs 700' }),
  ).toBeOnTheScreen();
});

test('counts the logs on the phone without the profile response', async () => {
  await renderProfile({ rows: { logs: [buildLog(), buildLog()] } });

  expect(
    await screen.findByRole('button', { name: 'Logs 2' }),
  ).toBeOnTheScreen();
});
