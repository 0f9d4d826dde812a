import { beforeEach, expect, test } from 'vitest';
import { createUser } from '../support/api.js';
import { createBookmark, createLog } from '../support/factories.js';
import { findTablesContaining } from '../support/findTablesContaining.js';
import { pullChangesOf } from '../support/reads.js';
import { requestCode, verifyCode } from '../support/signIn.js';
import { runModeration } from './runModeration.js';

let author;
let viewer;

beforeEach(async () => {
  author = await createUser();
  viewer = await createUser();
});

test('ends the sessions of a suspended account', async () => {
  await runModeration('suspend', author.handle);

  await author.get('/me').expect(401);
});

test('refuses the sign-in of a suspended account', async () => {
  await runModeration('suspend', author.handle);

  const response = await verifyCode(
    author.email,
    await requestCode(author.email),
  );

  expect(response.body.code).toBe('account_suspended');
});

test('hides the content of an account only while it is suspended', async () => {
  const { id } = await createLog(author);

  await runModeration('suspend', author.handle);
  await viewer.get(`/logs/${id}`).expect(404);

  await runModeration('restore', author.handle);
  await viewer.get(`/logs/${id}`).expect(200);
});

test('deletes a suspended account by its e-mail address', async () => {
  await runModeration('suspend', author.handle);

  await runModeration('delete-account', author.email);

  expect(await findTablesContaining(author.id)).toEqual([]);
});

test('sends a bookmark without its source only while that user is suspended', async () => {
  await createBookmark(viewer, { fromUserId: author.id });
  const pullChangesAfter = commandName =>
    pullChangesOf(viewer, () => runModeration(commandName, author.handle));

  expect(await pullChangesAfter('suspend')).toMatchObject([
    { row: { fromUser: null } },
  ]);
  expect(await pullChangesAfter('restore')).toMatchObject([
    { row: { fromUser: { id: author.id } } },
  ]);
});
