import { expect, test } from 'vitest';
import { createUser } from '../support/api.js';
import { buildAlbumFile } from './support.js';

test.each([
  ['my%20gigs%20(1)%20%C3%A9.csv', 'my gigs (1) é.csv'],
  ['100% live.csv', '100% live.csv'],
])('stores the uploaded name %s as %s', async (uploadedName, expected) => {
  const user = await createUser();
  const content = Buffer.from(buildAlbumFile(1).join('\n'));

  const response = await user
    .post('/imports')
    .attach('file', content, uploadedName);

  expect(response.body.fileName).toBe(expected);
});
