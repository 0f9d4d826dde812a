import { getAdapter } from 'axios';
import { createFakeServices } from '../../dev/createFakeServices';

/**
 * Returns the fake services of one phone. Its requests go to `adapter`, by default
 * the real API, and are recorded in `requests`. They fail while `network` is disconnected.
 */
export function createTestServices(adapter = getAdapter('fetch')) {
  const services = createFakeServices();
  const requests = [];
  const interceptors = [];

  async function sendRequest(config) {
    if (!services.network.isConnected()) {
      throw new Error('network is disconnected');
    }
    const route = `${config.method.toUpperCase()} ${config.url}`;
    requests.push({ route, params: config.params, data: config.data });
    const index = interceptors.findIndex(
      interceptor => interceptor.route === route,
    );
    if (index === -1) {
      return adapter(config);
    }
    const [{ handler }] = interceptors.splice(index, 1);
    return handler(() => adapter(config));
  }

  return {
    ...services,
    apiUrl: process.env.TEST_API_URL,
    httpAdapter: sendRequest,
    requests,
    /** Passes the next request to `route`, such as "POST /logs", to `handler(forwardRequest)`. */
    interceptOnce: (route, handler) => interceptors.push({ route, handler }),
  };
}
