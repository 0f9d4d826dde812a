import { act, screen } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';
import {
  buildPageResponse,
  buildResponse,
  neverRespond,
} from '../../../tests/support/createFakeApi';
import { FIXTURE_TIMESTAMP } from '../../../tests/support/fixtures';
import {
  navigateTo,
  pressButton,
  renderScreen,
} from '../../../tests/support/renderApp';
import {
  buildCard,
  buildComment,
  buildLogDetail,
  buildRelatedUser,
} from '../../../tests/support/socialFixtures';
import { zNotification } from '../../api/generated/schemas';

const TITLE = 'Maya commented';

const card = buildCard();

function buildNotification(subjectType, fields) {
  return zNotification.parse({
    id: generateUuid(),
    type: 'comment',
    title: TITLE,
    body: 'Blue',
    actor: buildRelatedUser(),
    subjectType,
    subjectId: card.id,
    isRead: false,
    createdAt: FIXTURE_TIMESTAMP,
    ...fields,
  });
}

test.each(['log', 'list'])(
  'a notification of a comment on a %s opens the latest comment',
  async subjectType => {
    await renderScreen('Notifications', {
      handlers: {
        'GET /notifications': () =>
          buildPageResponse([buildNotification(subjectType)]),
        [`GET /logs/${card.id}`]: () => buildResponse(buildLogDetail(card)),
        [`GET /${subjectType}s/${card.id}/comments`]: ({ params }) =>
          params?.cursor
            ? buildPageResponse([buildComment({ text: 'Latest.' })])
            : buildPageResponse([buildComment()], 'cursor-1'),
      },
    });

    await pressButton(TITLE);

    expect(await screen.findByText('Latest.')).toBeOnTheScreen();
  },
);

test('lists a notification that a poll finds while the screen is open', async () => {
  let items = [];
  const getPage = () =>
    buildResponse({ items, nextCursor: null, unreadCount: items.length });
  const { backgroundFetch } = await renderScreen('Notifications', {
    handlers: {
      'GET /notifications': getPage,
      'GET /notifications/new': getPage,
    },
  });
  await screen.findByText('All quiet for now');
  items = [buildNotification('log')];

  await act(backgroundFetch.runScheduledTask);

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

describe('"Follow back"', () => {
  const actor = buildRelatedUser({ followsViewer: true });
  const followRoute = `PUT /follow/${actor.id}`;
  let services;

  beforeEach(async () => {
    const onRead = jest.fn(() =>
      buildPageResponse([buildNotification('user', { type: 'follow', actor })]),
    );
    services = await renderScreen('Notifications', {
      handlers: {
        'GET /notifications': onRead,
        [followRoute]: () => buildResponse({}),
      },
    });
    await screen.findByText(TITLE);
    onRead.mockImplementation(neverRespond);
    await pressButton('Follow back Maya');
  });

  test('follows the new follower', () => {
    expect(services.requests.map(({ route }) => route)).toContain(followRoute);
  });

  test('updates the cached notification', async () => {
    await pressButton('Back');

    await navigateTo('Notifications');

    expect(
      await screen.findByRole('button', { name: 'Following Maya' }),
    ).toBeOnTheScreen();
  });
});
