import { Router } from 'express';
import { authenticateRequest } from '../auth/sessions.js';
import { runTasksAfterCommit } from './afterCommit.js';
import { JsonText } from './jsonText.js';
import { readUpload } from './uploads.js';
import { parseInput } from './validation.js';

/**
 * @typedef {object} Route
 * @property {'get' | 'post' | 'put' | 'patch' | 'delete'} method
 * @property {string} path
 * @property {string} summary
 * @property {'public' | 'session' | 'member'} [access] The default, `member`, requires a session and a handle.
 * @property {import('zod').ZodObject} [params]
 * @property {import('zod').ZodObject} [query]
 * @property {import('zod').ZodType} [body]
 * @property {{ maxBytes: number }} [upload] Reads a multipart body: the handler receives `file`, and `body` parses the text fields.
 * @property {import('zod').ZodType} [response] A route without it or `contentType` replies 204.
 * @property {string} [contentType] The type of a response that is not JSON. The handler returns `{ body, headers?, status? }`.
 * @property {number} [status] The success status, when it is not 200 or 204.
 * @property {boolean} [isTransactional] Defaults to true for every method except GET.
 * @property {import('./rateLimiter.js').Limit} [rateLimit] Counted for each account.
 * @property {(inputs: object) => number} [getRateLimitCost] Defaults to 1 point for each request.
 * @property {(context: object) => Promise<unknown>} handler Receives the dependencies, `user`, `request`, the parsed
 *   inputs, and `runAfterCommit(task)` for a side effect whose failure must not fail the request.
 */

export function getSuccessStatus(route) {
  return route.status ?? (route.response || route.contentType ? 200 : 204);
}

function parseInputs(route, request) {
  const inputs = {};
  for (const location of ['params', 'query', 'body']) {
    if (route[location]) {
      const input = request[location] ?? {};
      inputs[location] = parseInput(route[location], input, location);
    }
  }
  return inputs;
}

function sendResult(route, response, result) {
  if (result instanceof JsonText) {
    response.status(getSuccessStatus(route)).type('json').send(result.text);
    return;
  }
  if (!route.contentType) {
    response.status(getSuccessStatus(route)).json(result);
    return;
  }
  const { body, headers = {}, status = getSuccessStatus(route) } = result;
  response.status(status).type(route.contentType).set(headers).send(body);
}

async function consumeRateLimit(route, { rateLimiter, user, inputs }) {
  if (route.rateLimit) {
    const cost = route.getRateLimitCost?.(inputs);
    await rateLimiter.consumePoints([
      { limit: route.rateLimit, key: user.id, cost },
    ]);
  }
}

/** Returns the inputs of a request that is within its rate limit. An upload is counted before it is buffered. */
async function readInputs(route, { request, response, rateLimiter, user }) {
  if (route.upload) {
    await consumeRateLimit(route, { rateLimiter, user });
    const file = await readUpload(request, response, route.upload);
    return { ...parseInputs(route, request), file };
  }
  const inputs = parseInputs(route, request);
  await consumeRateLimit(route, { rateLimiter, user, inputs });
  return inputs;
}

function createRequestHandler(route, dependencies) {
  const { access = 'member', isTransactional = route.method !== 'get' } = route;

  return async (request, response) => {
    const user = await authenticateRequest(dependencies.db, request, access);
    // The limiter takes its own connection, so inside the transaction it could exhaust the pool.
    const inputs = await readInputs(route, {
      ...dependencies,
      request,
      response,
      user,
    });
    const tasks = [];
    const runAfterCommit = task => tasks.push(task);
    const runHandler = db =>
      route.handler({
        ...dependencies,
        ...inputs,
        db,
        request,
        runAfterCommit,
        user,
      });
    const result = isTransactional
      ? await dependencies.db.runTransaction(runHandler)
      : await runHandler(dependencies.db);
    await runTasksAfterCommit(tasks, request.log);
    sendResult(route, response, result);
  };
}

/** @param {Route[]} routes */
export function createRouter(routes, dependencies) {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, createRequestHandler(route, dependencies));
  }
  return router;
}
