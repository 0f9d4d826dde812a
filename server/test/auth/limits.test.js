import { expect, test } from 'vitest';
import { CODE_REQUEST_LIMITS } from '../../src/auth/limits.js';
import { createClient } from '../support/api.js';
import { repeatRequest } from '../support/repeatRequest.js';
import { generateEmail } from '../support/signIn.js';

function requestCodeFrom(ipAddress, email) {
  return createClient()
    .post('/auth/code/request', { email })
    .set('X-Forwarded-For', ipAddress);
}

test.each([
  ['2001:db8:0:1::1', '2001:DB8:0:1:ffff::2', 429],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 204],
  ['::ffff:192.0.2.1', '192.0.2.1', 429],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 204],
  ['unknown', 'unknown', 429],
])(
  'after %s reaches its limit, answers %s with %i',
  async (firstAddress, secondAddress, expectedStatus) => {
    const email = generateEmail();
    await repeatRequest(CODE_REQUEST_LIMITS.perPair.points, () =>
      requestCodeFrom(firstAddress, email),
    );

    const response = await requestCodeFrom(secondAddress, email);

    expect(response.status).toBe(expectedStatus);
  },
);
