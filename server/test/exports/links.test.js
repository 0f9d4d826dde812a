import { expect, test, vi } from 'vitest';
import { createUser } from '../support/api.js';
import { createLinks, fetchLink } from './support.js';

const user = await createUser();

test.each([
  ['csvUrl', 'zip'],
  ['jsonUrl', 'json'],
])(
  'serves %s as a .%s attachment without a token',
  async (field, extension) => {
    const links = await createLinks(user);

    const { headers } = await fetchLink(links[field]);

    expect(headers.get('Content-Type')).toContain(`application/${extension}`);
    expect(headers.get('Content-Disposition')).toMatch(
      new RegExp(`^attachment; .*\\.${extension}"$`),
    );
  },
);

test('refuses an expired link', async () => {
  const { jsonUrl, expiresAt } = await createLinks(user);
  vi.spyOn(Date, 'now').mockReturnValue(Date.parse(expiresAt) + 1);

  const response = await fetchLink(jsonUrl);

  expect(await response.json()).toMatchObject({ code: 'link_expired' });
});

test.each([
  ['userId', (await createUser()).id],
  ['expiresAt', '2098-01-01T00:00:00.000Z'],
])('refuses a link with another %s', async (name, value) => {
  const url = new URL((await createLinks(user)).jsonUrl);
  url.searchParams.set(name, value);

  const response = await fetchLink(url);

  expect(response.status).toBe(404);
});
