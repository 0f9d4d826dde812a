import { Linking } from 'react-native';
import { createLinks } from './links';

const url = 'earmark://s/list/abc';

test('returns the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(url);

  expect(await createLinks().getInitialUrl()).toBe(url);
});

test('passes a later URL to the listener', () => {
  const listener = jest.fn();
  createLinks().addUrlListener(listener);
  const [, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url });

  expect(listener).toHaveBeenCalledWith(url);
});
