import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_URL = 'https://earmark.example';

test('checks reachability against the API', () => {
  createNetwork(API_URL);

  const [{ reachabilityUrl }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityUrl).toBe('https://earmark.example/health');
});

test.each([
  [200, true],
  [503, false],
])('maps health status %i to reachability %s', async (status, expected) => {
  createNetwork(API_URL);
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;

  expect(await reachabilityTest({ status })).toBe(expected);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork(API_URL).addConnectivityListener(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('returns a function that removes the listener', () => {
  const removeSubscription = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeSubscription);
  const network = createNetwork(API_URL);
  const removeListener = network.addConnectivityListener(jest.fn());

  removeListener();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
