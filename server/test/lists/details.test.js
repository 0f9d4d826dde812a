import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { createUser, server } from '../support/api.js';
import { createList, getTimestamp } from '../support/factories.js';
import {
  createListClient,
  createListFixture,
  LIST_WRITES,
} from './listFixture.js';

const EARLIER = getTimestamp('10:00');
const LATER = getTimestamp('10:05');

test('generates shareSlug and ignores the one in the request', async () => {
  const list = await createList(await createUser(), { shareSlug: 'chosen' });

  expect(list.shareSlug).toMatch(/^[0-9a-f]{20}$/);
});

test('returns the current list for a repeated creation', async () => {
  const { user, list, entries } = await createListFixture(['A']);

  const repeated = await createList(user, { id: list.id });

  expect(repeated).toEqual({ ...list, entries: [entries.A] });
});

test.each([' ', 'a'.repeat(81)])('refuses the title %j', async title => {
  const user = await createUser();

  const response = await user.post('/lists', { title, kind: 'song' });

  expect(response.body.errors).toMatchObject([{ field: 'title' }]);
});

test('takes only a stricter visibility from an older update', async () => {
  const fixture = await createListFixture([]);
  await fixture.updateList({ title: 'Later', updatedAt: LATER });

  const { body } = await fixture.updateList({
    title: 'Earlier',
    visibility: 'private',
    updatedAt: EARLIER,
  });

  expect(body).toMatchObject({ title: 'Later', visibility: 'private' });
});

test('applies a rename that is older than a reorder', async () => {
  const fixture = await createListFixture(['A', 'B']);
  await fixture.reorderEntries(['B', 'A'], { updatedAt: LATER });

  const { body } = await fixture.updateList({
    title: 'New',
    updatedAt: EARLIER,
  });

  expect(body).toMatchObject({ title: 'New', updatedAt: LATER });
});

test('accepts a repeated deletion', async () => {
  const fixture = await createListFixture(['A']);
  await fixture.deleteList();

  await fixture.deleteList().expect(204);
});

test('deletes a concert list with the row of its user', async () => {
  const { user, list } = await createListFixture(['A'], { kind: 'concert' });
  const viewer = await createUser();

  await server.db.execute(sql`DELETE FROM users WHERE id = ${user.id}`);

  await viewer.get(`/lists/${list.id}`).expect(404);
});

describe.each(LIST_WRITES)('%s', (_, sendWrite) => {
  test.each(['09:30', '10:05'])(
    'at %s is refused after a deletion of the list at 10:00',
    async time => {
      const fixture = await createListFixture(['A', 'B']);
      await fixture.deleteList({ updatedAt: EARLIER });

      const response = await sendWrite(fixture, {
        updatedAt: getTimestamp(time),
      });

      expect(response.body).toMatchObject({ status: 410, code: 'row_deleted' });
    },
  );

  test('wins over an older deletion of the list that arrives after it', async () => {
    const fixture = await createListFixture(['A', 'B']);
    await sendWrite(fixture, { updatedAt: LATER });

    await fixture.deleteList({ updatedAt: EARLIER }).expect(204);

    expect(await fixture.getList()).toMatchObject({ updatedAt: LATER });
  });

  test('is refused from another user', async () => {
    const fixture = await createListFixture(['A', 'B']);
    const nonFollower = createListClient(await createUser(), fixture);

    const response = await sendWrite(nonFollower);

    expect(response.body.code).toBe('not_owner');
  });
});
