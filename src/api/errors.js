/**
 * A failed request: the server's problem details, or NETWORK_ERROR.
 * It is a plain object so that it can be stored in Redux.
 *
 * @typedef {import('./generated/api').components['schemas']['Problem']} ApiError
 */

const RETRYABLE_STATUSES = [408, 429, 502, 503, 504];

/** No response arrived, or it came from something other than the API, such as a captive portal. */
export const NETWORK_ERROR = { status: null, code: 'network_unavailable' };

/** Returns whether the same request can succeed later without a change. */
export function isRetryableError(error) {
  return (
    error.code === NETWORK_ERROR.code ||
    RETRYABLE_STATUSES.includes(error.status)
  );
}

export function isSessionError(error) {
  return error.code === 'authentication_required';
}

/** Returns whether the content is missing or the user may not see it. */
export function isAccessError(error) {
  return error.status === 403 || error.status === 404;
}
