import { act, render } from '@testing-library/react-native';
import { buildResponse } from '../../tests/support/createFakeApi';
import { createTestServices } from '../../tests/support/createTestServices';
import { buildAccount } from '../../tests/support/fixtures';
import { ServicesContext } from '../services/ServicesContext';
import { SessionProvider } from '../session/SessionProvider';
import { writeSession } from '../storage/session';
import { NotificationsProvider } from './NotificationsProvider';

const EMPTY_PAGE = { items: [], nextCursor: null, unreadCount: 0 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['a minute', () => jest.advanceTimersByTimeAsync(60_000)],
  [
    'a background fetch',
    services => services.backgroundFetch.runScheduledTask(),
  ],
])('polls again after %s', async (_trigger, triggerPoll) => {
  const services = createTestServices(async () => buildResponse(EMPTY_PAGE));
  writeSession(services.storage, { token: 'token', user: buildAccount() });
  render(
    <ServicesContext value={services}>
      <SessionProvider>
        <NotificationsProvider />
      </SessionProvider>
    </ServicesContext>,
  );

  await act(() => triggerPoll(services));

  const polls = services.requests.filter(
    ({ route }) => route === 'GET /notifications/new',
  );
  expect(polls).toHaveLength(2);
});
