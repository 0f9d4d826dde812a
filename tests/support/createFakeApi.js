import { act } from '@testing-library/react-native';
import { zSyncPage } from '../../src/api/generated/schemas';
import { buildProblem } from './fixtures';

export function buildResponse(data) {
  return { status: 200, data, headers: {} };
}

export function buildPageResponse(items, nextCursor = null) {
  return buildResponse({ items, nextCursor });
}

export function buildProblemResponse(status, code) {
  return { status, data: buildProblem(status, code), headers: {} };
}

/** A handler whose request never ends, for loading states. */
export function suspendRequest() {
  return new Promise(() => {});
}

/** Returns a handler whose requests wait for `sendResponse`, which ends the oldest one. */
export function createDeferredHandler() {
  const resolvers = [];
  return {
    handleRequest: () => new Promise(resolve => resolvers.push(resolve)),
    sendResponse: response => act(async () => resolvers.shift()(response)),
  };
}

export function buildSyncPage(rowsByEntity) {
  return zSyncPage.parse({
    items: Object.entries(rowsByEntity).flatMap(([entity, rows]) =>
      rows.map(row => ({ entity, id: row.id, row })),
    ),
    nextCursor: '1',
    hasMore: false,
    serverTime: new Date(Date.now()).toISOString(),
  });
}

/**
 * Returns an axios adapter. `handlers` maps a route, such as "GET /me", to a function that
 * returns a response. `rows` are the user's rows by entity. Other routes never respond.
 */
export function createFakeApi({ account, rows = {}, handlers }) {
  const allHandlers = {
    'GET /me': () => buildResponse(account),
    'GET /sync': () => buildResponse(buildSyncPage(rows)),
    ...handlers,
  };
  return async config => {
    const handler =
      allHandlers[`${config.method.toUpperCase()} ${config.url}`] ??
      suspendRequest;
    return handler(config);
  };
}
