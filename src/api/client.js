import axios from 'axios';
import isPlainObject from 'lodash/isPlainObject';
import { isSessionError, NETWORK_ERROR } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

function isSuccess({ status, data }) {
  return status === 204 || (status < 300 && isPlainObject(data));
}

function isProblem({ status, data }) {
  return data?.status === status && typeof data.code === 'string';
}

/**
 * Returns `sendRequest(axiosConfig)`, which resolves with the response body (null
 * for 204) or rejects with an ApiError, and `closeClient`, after which every request fails.
 */
export function createApiClient({
  services,
  token,
  onConnectivityChange,
  onSessionError,
}) {
  const abortController = new AbortController();
  const httpClient = axios.create({
    adapter: services.httpAdapter,
    baseURL: services.apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal: abortController.signal,
    timeout: REQUEST_TIMEOUT_MS,
    // axios then rejects only when there is no response.
    validateStatus: null,
  });

  async function sendRequest(config) {
    const response = await httpClient.request(config).catch(() => null);
    const isFromApi =
      response !== null && (isSuccess(response) || isProblem(response));
    onConnectivityChange?.(isFromApi);
    if (!isFromApi) {
      throw NETWORK_ERROR;
    }
    if (isSuccess(response)) {
      return response.data || null;
    }
    if (isSessionError(response.data)) {
      onSessionError?.();
    }
    throw response.data;
  }

  return { sendRequest, closeClient: () => abortController.abort() };
}
