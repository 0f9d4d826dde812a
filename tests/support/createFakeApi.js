import { zSyncPage } from '../../src/api/generated/schemas';
import { buildProblem } from './fixtures';

export function buildResponse(data) {
  return { status: 200, data, headers: {} };
}

export function buildProblemResponse(status, code) {
  return { status, data: buildProblem(status, code), headers: {} };
}

/** A handler whose request never ends, for loading states. */
export function neverRespond() {
  return new Promise(() => {});
}

function buildSyncPage(rowsByEntity) {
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
      neverRespond;
    return handler(config);
  };
}
