import { expect, test } from 'vitest';
import { createUser } from './support/api.js';

test('trims and lower-cases the handle', async () => {
  const user = await createUser();

  const response = await user.patch('/me', { handle: ' Noor_9 ' });

  expect(response.body.handle).toBe('noor_9');
});

test.each(['ab', 'a'.repeat(21), 'two words', 'björk'])(
  'refuses the handle "%s"',
  async handle => {
    const user = await createUser();

    const response = await user.patch('/me', { handle });

    expect(response.body.errors).toMatchObject([{ field: 'handle' }]);
  },
);

test("refuses another user's handle", async () => {
  const [user, otherUser] = [await createUser(), await createUser()];

  const response = await user.patch('/me', { handle: otherUser.handle });

  expect(response.body.code).toBe('handle_taken');
});

test('keeps the fields that an update omits', async () => {
  const user = await createUser({ displayName: 'Noor' });

  const response = await user.patch('/me', { defaultVisibility: 'private' });

  expect(response.body).toMatchObject({
    handle: user.handle,
    displayName: 'Noor',
    defaultVisibility: 'private',
  });
});
