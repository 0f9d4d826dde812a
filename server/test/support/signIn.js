import { randomUUID } from 'node:crypto';
import { createClient, server } from './api.js';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Requests a code for `email` and returns the code that the fake mailer received. */
export async function requestCode(email, client = createClient()) {
  await client.post('/auth/code/request', { email }).expect(204);
  return server.mailer.getLatestCode(email);
}

export function verifyCode(email, code, client = createClient()) {
  return client.post('/auth/code/verify', { email, code });
}

/** Signs in with a code and returns a client for the new session. */
export async function signInWithCode(email) {
  const response = await verifyCode(email, await requestCode(email));
  return createClient(response.body.token);
}
