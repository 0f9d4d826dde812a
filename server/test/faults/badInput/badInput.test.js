import { inspect } from 'node:util';
import { describe, expect, test } from 'vitest';
import { createRandom } from '../../../dev/seed/random.js';
import { routes } from '../../../src/routes.js';
import { createUser, server } from '../../support/api.js';
import { SEEDS } from '../support/seeds.js';
import { encodeRequest } from './encodeRequest.js';
import { getSampleExport } from './files.js';
import { findIds, mutateEncoding, mutateInputs } from './mutations.js';
import { buildValidInputs } from './validInputs.js';

const REQUESTS_PER_RUN = 10;
const ENCODING_MUTATION_PROBABILITY = 0.15;

// The routes under /.well-known reply 404 without these.
server.config.iosTeamId = 'ABCDE12345';
server.config.androidFingerprints = [];

const foreignRowIds = findIds(await getSampleExport());

/** Returns valid inputs for a new account, which has its own rate-limit counters. */
async function prepareRequest(route, random) {
  const user = await createUser();
  const headers = {
    Authorization: `Bearer ${user.token}`,
    'X-Forwarded-For': user.id,
  };
  return { headers, inputs: await buildValidInputs(route, user, random) };
}

async function sendRequest({ path, ...options }) {
  const response = await fetch(server.url + path, options);
  const { ok, status } = response;
  return { ok, status, text: await response.text() };
}

/** Returns a `request` and the `input` that describes it in a failure message. */
function generateRequest(route, { headers, inputs }, random) {
  if (random.getFraction() < ENCODING_MUTATION_PROBABILITY) {
    const validRequest = encodeRequest(route, inputs, headers);
    const request = mutateEncoding(random, validRequest);
    return { request, input: request };
  }
  const input = mutateInputs(random, inputs, foreignRowIds);
  return { request: encodeRequest(route, input, headers), input };
}

describe.each(routes)('$method $path', route => {
  test('accepts the request of validInputs.js', async () => {
    const { headers, inputs } = await prepareRequest(route, createRandom(0));

    const response = await sendRequest(encodeRequest(route, inputs, headers));

    expect(response.ok, response.text).toBe(true);
  });

  test.each(SEEDS)('replies to bad input without 5xx, seed %i', async seed => {
    const random = createRandom(`${route.method} ${route.path} ${seed}`);
    let prepared = null;
    for (let index = 0; index < REQUESTS_PER_RUN; index++) {
      prepared ??= await prepareRequest(route, random);
      const { request, input } = generateRequest(route, prepared, random);

      const response = await sendRequest(request);

      const description = inspect(input, { depth: 6, maxStringLength: 100 });
      expect(response.status, description).toBeLessThan(500);
      // A repeated write would return early, or lack its row or session.
      if (response.ok && route.method !== 'get') {
        prepared = null;
      }
    }
  });
});
