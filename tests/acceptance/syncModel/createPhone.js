import { createDevice } from '../../support/createDevice';
import { createTestServices } from '../../support/createTestServices';
import { signInUser } from '../../support/testApi';

/**
 * Returns a device with its own session and clock, after its first sync. The clock is
 * `clockSkewMs` wrong, and the phone measures that exactly, as if responses took no time.
 */
export async function createPhone(email, clockSkewMs) {
  const services = createTestServices();
  let user = await signInUser(email);
  let trueTime = Date.now();
  let isClockMeasured = false;
  let requestHandlers = [];

  async function forwardRequest(config) {
    const response = await services.httpAdapter(config);
    if (config.url === '/sync' && response.status === 200) {
      trueTime = Date.parse(JSON.parse(response.data).serverTime);
    }
    return response;
  }

  function sendRequest(config) {
    const handleRequest = requestHandlers.shift();
    return handleRequest
      ? handleRequest(() => forwardRequest(config))
      : forwardRequest(config);
  }

  let device = await createDevice(user.session, {
    services: { ...services, httpAdapter: sendRequest },
    getCurrentTime: () => trueTime + clockSkewMs,
  });

  async function restartProcess() {
    device = await device.restartProcess(user.session);
  }

  /** Syncs once. `handlers[index](forwardRequest)` replaces the request with that index. */
  async function syncOnce(handlers = []) {
    requestHandlers = [...handlers];
    trueTime = Date.now();
    await device.syncOnce();
    await device.dispatch((dispatch, getState, { flushQueue }) => flushQueue());
    isClockMeasured ||= handlers.length === 0;
  }

  await syncOnce();

  return {
    syncOnce,
    restartProcess,
    select: (...parameters) => device.select(...parameters),
    flushState: () => device.flushState(),
    closeStore: () => device.closeStore(),
    isClockMeasured: () => isClockMeasured,
    async dispatchSave(action) {
      const previousTime = trueTime;
      trueTime = Date.now();
      const result = await device.dispatch(action);
      // A response that is in flight still arrives at its `serverTime`.
      trueTime = previousTime;
      return result;
    },
    setClockSkew(skewMs) {
      clockSkewMs = skewMs;
      isClockMeasured = false;
    },
    revokeToken: () => user.post('/auth/logout'),
    async signInAgain() {
      user = await signInUser(email);
      device.closeStore();
      await restartProcess();
    },
  };
}
