import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { findAccount } from '../../src/account/queries.js';
import { createDatabase } from '../../src/db/database.js';
import { createPool } from '../../src/db/pool.js';
import { createUser, server } from '../support/api.js';
import { createPhoto, uploadAvatar } from '../support/avatars.js';

const user = await createUser();

async function uploadPhoto(format) {
  const response = await uploadAvatar(user, await createPhoto(format)).expect(
    200,
  );
  return response.body.avatarUrl;
}

test.each(['jpeg', 'png', 'webp', 'gif'])(
  're-encodes a %s image to 512 pixels without metadata',
  async format => {
    const response = await fetch(await uploadPhoto(format));

    const metadata = await sharp(await response.arrayBuffer()).metadata();

    expect(metadata).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
    expect(metadata.exif).toBeUndefined();
  },
);

test('permits another origin to embed the image', async () => {
  const { headers } = await fetch(await uploadPhoto());

  expect(headers.get('Cross-Origin-Resource-Policy')).toBe('cross-origin');
});

test('builds the URL from the current PUBLIC_URL', async () => {
  const { pathname } = new URL(await uploadPhoto());
  const pool = createPool(server.config.databaseUrl, 'https://earmark.example');
  onTestFinished(() => pool.end());

  const account = await findAccount(createDatabase(pool), user.id);

  expect(account.avatarUrl).toBe(`https://earmark.example${pathname}`);
});

test('stops serving a removed avatar', async () => {
  const { pathname } = new URL(await uploadPhoto());

  const response = await user.delete('/me/avatar');

  expect(response.body.avatarUrl).toBeNull();
  await user.get(pathname).expect(404);
});

test.each([
  ['text', 'not an image', 'invalid_image'],
  ['an empty file', '', 'invalid_image'],
  [
    'SVG',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    'invalid_image',
  ],
  ['more than 10 MB', 'a'.repeat(10 * 1024 * 1024 + 1), 'payload_too_large'],
])('refuses %s', async (name, content, code) => {
  const response = await uploadAvatar(user, Buffer.from(content));

  expect(response.body.code).toBe(code);
});
