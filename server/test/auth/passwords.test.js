import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { findCredentials } from '../../src/auth/queries.js';
import { createClient, createUser, server } from '../support/api.js';
import { repeatRequest } from '../support/repeatRequest.js';
import {
  generateEmail,
  requestCode,
  signInWithCode,
} from '../support/signIn.js';

const PASSWORD = 'side two at night';
const NEW_PASSWORD = 'needle in the groove';

async function createUserWithPassword() {
  const user = await createUser();
  await user.put('/me/password', { password: PASSWORD }).expect(200);
  return user;
}

function signInWithPassword(email, password, client = createClient()) {
  return client.post('/auth/login', { email, password });
}

describe('POST /auth/login', () => {
  test('signs in with the correct password', async () => {
    const user = await createUserWithPassword();

    const response = await signInWithPassword(user.email, PASSWORD);

    expect(response.body.user.id).toBe(user.id);
  });

  test('gives one reply for a wrong password, no password and no account', async () => {
    const emails = [
      (await createUserWithPassword()).email,
      (await createUser()).email,
      generateEmail(),
    ];

    const responses = await Promise.all(
      emails.map(email => signInWithPassword(email, NEW_PASSWORD)),
    );

    expect(responses[0].body.code).toBe('invalid_credentials');
    expect(new Set(responses.map(({ text }) => text)).size).toBe(1);
  });

  test('refuses the correct password after 15 failures from one IP address', async () => {
    const { email } = await createUserWithPassword();
    const client = createClient();
    await repeatRequest(15, () => signInWithPassword(email, 'wrong', client));

    const response = await signInWithPassword(email, PASSWORD, client);

    expect(response.body.code).toBe('rate_limited');
  });

  test('does not count successful sign-ins as failures', async () => {
    const { email } = await createUserWithPassword();
    const client = createClient();

    const responses = await repeatRequest(16, () =>
      signInWithPassword(email, PASSWORD, client),
    );

    expect(responses.at(-1).status).toBe(200);
  });
});

describe('PUT /me/password', () => {
  test('stores an Argon2id hash with 19 MiB and 2 passes', async () => {
    const user = await createUserWithPassword();

    const { passwordHash } = await findCredentials(server.db, user.email);

    expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
  });

  test.each([
    ['9 characters', 'k3j9 wq1z', 'validation_failed'],
    ['129 characters', 'k3j'.repeat(43), 'validation_failed'],
    ['a common password', 'QWERTYuiop', 'common_password'],
    ['one repeated character', 'zzzzzzzzzzzzzzzz', 'common_password'],
  ])('refuses %s without echoing it', async (_, password, expectedCode) => {
    const user = await createUser();

    const response = await user.put('/me/password', { password });

    expect(response.body.code).toBe(expectedCode);
    expect(response.text).not.toContain(password);
  });

  test.each([
    ['no credential', {}],
    ['an incorrect currentPassword', { currentPassword: 'incorrect' }],
    ['an incorrect code', { code: '000000' }],
  ])('refuses a replacement with %s', async (_, credential) => {
    const user = await createUserWithPassword();

    const response = await user.put('/me/password', {
      password: NEW_PASSWORD,
      ...credential,
    });

    expect(response.body.code).toBe('reauthentication_failed');
  });

  test('replaces the password given a code', async () => {
    const user = await createUserWithPassword();
    const code = await requestCode(user.email);

    await user.put('/me/password', { password: NEW_PASSWORD, code });

    await signInWithPassword(user.email, NEW_PASSWORD).expect(200);
  });

  test('replaces the password right after a code sign-in', async () => {
    const { email } = await createUserWithPassword();
    const client = await signInWithCode(email);

    await client.put('/me/password', { password: NEW_PASSWORD });

    await signInWithPassword(email, NEW_PASSWORD).expect(200);
  });

  test('requires a credential 10 minutes after a code sign-in', async () => {
    const { email } = await createUserWithPassword();
    const client = await signInWithCode(email);
    await server.db.execute(sql`
      UPDATE sessions
      SET password_reset_expires_at = password_reset_expires_at - interval '10 minutes'
    `);

    const response = await client.put('/me/password', {
      password: NEW_PASSWORD,
    });

    expect(response.body.code).toBe('reauthentication_failed');
  });

  test('ends only the other sessions on a replacement', async () => {
    const user = await createUserWithPassword();
    const otherDevice = await signInWithCode(user.email);

    await user.put('/me/password', {
      password: NEW_PASSWORD,
      currentPassword: PASSWORD,
    });

    await otherDevice.get('/me').expect(401);
    await user.get('/me').expect(200);
  });
});
