import sql from 'sql-template-tag';
import { describe, expect, test, vi } from 'vitest';
import {
  createClient,
  createUser,
  disableLogging,
  server,
} from '../support/api.js';
import { repeatRequest } from '../support/repeatRequest.js';
import { generateEmail, requestCode, verifyCode } from '../support/signIn.js';

function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('code sign-in', () => {
  test('creates an account without a handle for a new e-mail address', async () => {
    const email = generateEmail();

    const response = await verifyCode(email, await requestCode(email));

    expect(response.body.user).toMatchObject({ email, handle: null });
  });

  test('signs in to the existing account, ignoring case and whitespace', async () => {
    const user = await createUser();
    const code = await requestCode(user.email);

    const response = await verifyCode(` ${user.email.toUpperCase()} `, code);

    expect(response.body.user.id).toBe(user.id);
  });

  test('accepts a code once when two requests race', async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const responses = await Promise.all([
      verifyCode(email, code),
      verifyCode(email, code),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test('refuses a code after 10 minutes', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await server.db.execute(
      sql`UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'`,
    );

    const response = await verifyCode(email, code);

    expect(response.body.code).toBe('invalid_code');
  });

  test.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i incorrect attempts, answers the correct code with %i',
    async (attemptCount, expectedStatus) => {
      const email = generateEmail();
      const code = await requestCode(email);
      await repeatRequest(attemptCount, () =>
        verifyCode(email, getIncorrectCode(code)),
      );

      const response = await verifyCode(email, code);

      expect(response.status).toBe(expectedStatus);
    },
  );

  test('reports a mail delivery failure', async () => {
    disableLogging();
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('timeout'));

    const response = await createClient().post('/auth/code/request', {
      email: generateEmail(),
    });

    expect(response.body.code).toBe('mail_unavailable');
  });
});

describe('code rate limits', () => {
  function sendCodeRequest(email, client = createClient()) {
    return client.post('/auth/code/request', { email });
  }

  function countAllowed(responses) {
    return responses.filter(({ status }) => status !== 429).length;
  }

  test('allows 5 requests for one pair of e-mail and IP address', async () => {
    const [email, client] = [generateEmail(), createClient()];

    const responses = await repeatRequest(6, () =>
      sendCodeRequest(email, client),
    );

    expect(countAllowed(responses)).toBe(5);
  });

  test('allows 20 requests for one e-mail address', async () => {
    const email = generateEmail();

    const responses = await repeatRequest(21, () => sendCodeRequest(email));

    expect(countAllowed(responses)).toBe(20);
  });

  test('allows 15 failures for one pair of e-mail and IP address', async () => {
    const [email, client] = [generateEmail(), createClient()];

    const responses = await repeatRequest(16, () =>
      verifyCode(email, '000000', client),
    );

    expect(countAllowed(responses)).toBe(15);
  });

  test('allows 60 failures for one e-mail address', async () => {
    const email = generateEmail();

    const responses = await repeatRequest(61, () =>
      verifyCode(email, '000000'),
    );

    expect(countAllowed(responses)).toBe(60);
  });

  test('lets the owner sign in after another IP address exceeded its limits', async () => {
    const [email, otherClient] = [generateEmail(), createClient()];
    await repeatRequest(25, () => sendCodeRequest(email, otherClient));
    await repeatRequest(65, () => verifyCode(email, '000000', otherClient));

    const response = await verifyCode(email, await requestCode(email));

    expect(response.status).toBe(200);
  });
});
