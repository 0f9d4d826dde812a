// Access to the real API that startApiProcess started, for Jest and Playwright.

async function sendJson(method, url, { body, token }) {
  const response = await fetch(url, {
    method,
    headers: {
      // A slow render can outlast the server's keep-alive timeout, and reusing that socket fails.
      Connection: 'close',
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  return {
    status: response.status,
    body: response.status === 204 ? null : await response.json(),
  };
}

async function sendControlRequest(path, body) {
  const response = await sendJson('POST', process.env.TEST_CONTROL_URL + path, {
    body,
  });
  return response.body;
}

/** Returns the account's fields, its `session`, and HTTP methods that resolve with `{ status, body }`. */
function buildUserClient(session) {
  const bindMethod = method => (path, body) =>
    sendJson(method, process.env.TEST_API_URL + path, {
      body,
      token: session.token,
    });
  return {
    ...session.user,
    session,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}

/** Creates an empty account. Tests that write use this, so that they do not affect each other. */
export async function createUser(profile = {}) {
  return buildUserClient(await sendControlRequest('/users', profile));
}

/** Starts another session of an existing account, such as a seeded one. */
export async function signInUser(email) {
  return buildUserClient(await sendControlRequest('/sessions', { email }));
}

export function getLatestCode(email) {
  return sendControlRequest('/latest-code', { email });
}

export async function findItem(user, query, kind = 'album') {
  const response = await user.get(
    `/catalog/search?kind=${kind}&q=${encodeURIComponent(query)}`,
  );
  return response.body.items[0];
}

/** Creates a log of the first album that `query` finds. */
export async function createLog(user, query, fields) {
  const item = await findItem(user, query);
  const response = await user.post('/logs', {
    itemId: item.id,
    listenedOn: '2026-06-14',
    ...fields,
  });
  return response.body;
}

export async function getLogs(user) {
  return (await user.get('/logs')).body.items;
}
