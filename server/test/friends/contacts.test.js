import { hash, randomUUID } from 'node:crypto';
import { times } from 'lodash-es';
import { expect, test } from 'vitest';
import { createUser } from '../support/api.js';
import { blockUser } from '../support/factories.js';
import { findTablesContaining } from '../support/findTablesContaining.js';
import { repeatRequest } from '../support/repeatRequest.js';

function generateHash() {
  return hash('sha256', randomUUID());
}

async function createDiscoverableUser(phoneHash = generateHash()) {
  const user = await createUser();
  await user.patch('/me', { discoverableByPhone: true, phoneHash }).expect(200);
  return { ...user, phoneHash };
}

async function findMatchIds(user, hashes) {
  const response = await user.post('/contacts/match', { hashes }).expect(200);
  return response.body.items.map(match => match.id);
}

test('matches a repeated hash once', async () => {
  const { id, phoneHash } = await createDiscoverableUser();

  expect(
    await findMatchIds(await createUser(), [
      phoneHash,
      generateHash(),
      phoneHash,
    ]),
  ).toEqual([id]);
});

test('matches the other users of a number, but not the caller', async () => {
  const user = await createDiscoverableUser();
  const { id } = await createDiscoverableUser(user.phoneHash);

  expect(await findMatchIds(user, [user.phoneHash])).toEqual([id]);
});

test('does not match a user who opted out', async () => {
  const user = await createDiscoverableUser();

  await user.patch('/me', { discoverableByPhone: false }).expect(200);

  expect(await findMatchIds(await createUser(), [user.phoneHash])).toEqual([]);
});

test('does not match a user who blocks the caller', async () => {
  const user = await createDiscoverableUser();
  const caller = await createUser();

  await blockUser(user, caller);

  expect(await findMatchIds(caller, [user.phoneHash])).toEqual([]);
});

test('stores no uploaded hash', async () => {
  const { phoneHash } = await createDiscoverableUser();

  await findMatchIds(await createUser(), [phoneHash]);

  expect(await findTablesContaining(phoneHash)).toEqual([]);
});

test.each([{ discoverableByPhone: true }, { phoneHash: 'a'.repeat(64) }])(
  'refuses the incomplete opt-in %j',
  async body => {
    const user = await createUser();

    await user.patch('/me', body).expect(422);
  },
);

test('refuses a raw number without quoting it', async () => {
  const user = await createUser();

  const response = await user
    .post('/contacts/match', { hashes: ['+447700900123'] })
    .expect(422);

  expect(response.text).not.toContain('7700900123');
});

test('limits an account to 10,000 hashes a day', async () => {
  const user = await createUser();
  await repeatRequest(10, () => findMatchIds(user, times(1000, generateHash)));

  await user.post('/contacts/match', { hashes: [generateHash()] }).expect(429);
});
