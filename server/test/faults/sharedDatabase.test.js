import { countBy, times } from 'lodash-es';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import {
  CODE_FAILURE_LIMITS,
  CODE_REQUEST_LIMITS,
} from '../../src/auth/limits.js';
import { getDeliveredCode, startApi } from './support/deployment.js';

const apis = await Promise.all([startApi(), startApi()]);

function sendPost(api, path, body) {
  return supertest(api.url).post(path).send(body);
}

/** Sends `count` parallel requests to each process and returns the number of responses by status. */
async function countStatuses(count, path, body) {
  const responses = await Promise.all(
    apis.flatMap(api => times(count, () => sendPost(api, path, body))),
  );
  return countBy(responses, 'status');
}

async function requestCredentials(api, email) {
  await sendPost(api, '/auth/code/request', { email }).expect(204);
  return { email, code: getDeliveredCode(email) };
}

test('verifies a code on a process other than the one that sent it', async () => {
  const credentials = await requestCredentials(apis[0], 'noor@example.com');

  const response = await sendPost(apis[1], '/auth/code/verify', credentials);

  expect(response.body.user.email).toBe('noor@example.com');
});

test('accepts a code once when both processes receive it', async () => {
  const credentials = await requestCredentials(apis[0], 'ines@example.com');

  const counts = await countStatuses(1, '/auth/code/verify', credentials);

  expect(counts[200]).toBe(1);
});

test.each([
  ['/auth/code/request', CODE_REQUEST_LIMITS.perPair.points],
  ['/auth/code/verify', CODE_FAILURE_LIMITS.perPair.points],
])('limits %s to %i attempts across both processes', async (path, limit) => {
  const body = { email: 'robin@example.com', code: '000000' };

  const counts = await countStatuses(limit, path, body);

  expect(counts[429]).toBe(limit);
});
