import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { createClient, createUser, server } from '../support/api.js';
import { generateEmail, signInWithCode } from '../support/signIn.js';

function addIdleDays(user, dayCount) {
  return server.db.execute(sql`
    UPDATE sessions
    SET last_used_at = last_used_at - make_interval(days => ${dayCount})
    WHERE user_id = ${user.id}
  `);
}

test.each([undefined, 'unknown'])('refuses the token %s', async token => {
  const response = await createClient(token).get('/me');

  expect(response.body.code).toBe('authentication_required');
});

test('refuses a token after sign-out', async () => {
  const user = await createUser();

  await user.post('/auth/logout').expect(204);

  await user.get('/me').expect(401);
});

test('expires a session after 90 idle days', async () => {
  const user = await createUser();

  await addIdleDays(user, 90);

  await user.get('/me').expect(401);
});

test('restarts the idle period on each use', async () => {
  const user = await createUser();
  await addIdleDays(user, 89);
  await user.get('/me');

  await addIdleDays(user, 89);

  await user.get('/me').expect(200);
});

test('refuses other routes until a handle is set', async () => {
  const client = await signInWithCode(generateEmail());

  const response = await client.get('/logs');

  expect(response.body.code).toBe('handle_required');
});

test('deletes expired sessions when anyone signs in', async () => {
  const user = await createUser();
  await addIdleDays(user, 90);

  await signInWithCode(generateEmail());

  const sessionCount = await server.db.execute(
    sql`SELECT FROM sessions WHERE user_id = ${user.id}`,
  );
  expect(sessionCount).toBe(0);
});
