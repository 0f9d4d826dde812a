import { randomBytes } from 'node:crypto';
import supertest from 'supertest';
import { afterAll, onTestFinished } from 'vitest';
import { createTestSession } from './createTestSession.js';
import { expectDeclaredSchema } from './responseSchemas.js';
import { startTestServer } from './startTestServer.js';

/** The server of the current test file. Vitest evaluates this module once per file. */
export const server = await startTestServer();

afterAll(() => server.stopServer());

/** Disables the server's log until the current test ends, for a test that causes an error on purpose. */
export function disableLogging() {
  const { level } = server.logger;
  server.logger.level = 'silent';
  onTestFinished(() => {
    server.logger.level = level;
  });
}

function generateIpAddress() {
  return `127.${randomBytes(3).join('.')}`;
}

/** Returns an HTTP client with its own client address. Every response is checked against its schema. */
export function createClient(token) {
  const headers = {
    'X-Forwarded-For': generateIpAddress(),
    ...(token && { Authorization: `Bearer ${token}` }),
  };
  const agent = supertest(server.url);
  const createRequest = (method, path) =>
    agent[method](path).set(headers).expect(expectDeclaredSchema);
  return {
    get: (path, query = {}) => createRequest('get', path).query(query),
    post: (path, body) => createRequest('post', path).send(body),
    put: (path, body) => createRequest('put', path).send(body),
    patch: (path, body) => createRequest('patch', path).send(body),
    delete: (path, query = {}) => createRequest('delete', path).query(query),
  };
}

/** Creates an account and returns its fields together with a signed-in client. */
export async function createUser(profile) {
  const { token, user } = await createTestSession(server.db, profile);
  return { ...user, token, ...createClient(token) };
}
