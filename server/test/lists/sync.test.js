import { randomUUID } from 'node:crypto';
import { filter, keyBy } from 'lodash-es';
import { beforeEach, expect, test } from 'vitest';
import { listSchema } from '../../src/lists/schemas.js';
import { createEntry, createList, getTimestamp } from '../support/factories.js';
import { pullChangesOf } from '../support/reads.js';
import {
  createListFixture,
  formatRanking,
  LIST_WRITES,
} from './listFixture.js';

let fixture;
let concertUrl;

/** Returns the changes to lists that a pull finds after `sendWrite` and not before it. */
async function pullListChanges(sendWrite) {
  const changes = await pullChangesOf(fixture.user, sendWrite);
  return filter(changes, { entity: 'lists' });
}

beforeEach(async () => {
  fixture = await createListFixture(['A', 'B'], { kind: 'concert' });
  concertUrl = `/concerts/${fixture.entries.A.refId}`;
});

test.each(LIST_WRITES)(
  'pulls the whole list after %s',
  async (_, sendWrite) => {
    const changes = await pullListChanges(() => sendWrite(fixture));

    const row = listSchema.parse(await fixture.getList());
    expect(changes).toEqual([{ entity: 'lists', id: row.id, row }]);
  },
);

test('pulls a deleted list without content', async () => {
  const changes = await pullListChanges(() => fixture.deleteList());

  expect(changes).toMatchObject([{ id: fixture.list.id, row: null }]);
});

test('pulls a list after an edit of one of its concerts', async () => {
  const [{ row }] = await pullListChanges(() =>
    fixture.user.put(concertUrl, { visibility: 'private' }),
  );

  expect(row.entries[0].concert.visibility).toBe('private');
});

test('pulls every list of a deleted concert with contiguous positions', async () => {
  const { user, list, entries } = fixture;
  const otherList = await createList(user, { kind: 'concert' });
  await createEntry(user, otherList, { refId: entries.A.refId });

  const changes = await pullListChanges(() => user.delete(concertUrl));

  const changesById = keyBy(changes, 'id');
  expect(formatRanking(changesById[list.id].row.entries)).toBe('1:B');
  expect(changesById[otherList.id].row.entries).toEqual([]);
});

test('answers a note on the entry of a deleted concert with entry_deleted', async () => {
  await fixture.user.delete(concertUrl);

  const response = await fixture.updateEntry('A', { note: 'Edited' });

  expect(response.body.code).toBe('entry_deleted');
});

test('applies a deletion of the list that is older than an edit of its concert', async () => {
  await fixture.user.put(concertUrl, { notes: 'Loud' });

  await fixture.deleteList({ updatedAt: getTimestamp('10:00') });

  await fixture.user.get(`/lists/${fixture.list.id}`).expect(404);
});

test('answers a new entry of a deleted concert and its note with entry_deleted', async () => {
  await fixture.user.delete(concertUrl);
  fixture.entries.C = { id: randomUUID(), refId: fixture.entries.A.refId };

  const responses = [
    await fixture.addEntry(fixture.entries.C),
    await fixture.updateEntry('C', { note: 'Loud' }),
  ];

  expect(responses.map(({ body }) => body.code)).toEqual([
    'entry_deleted',
    'entry_deleted',
  ]);
});

test('creates a list without the initial entry of a deleted concert', async () => {
  await fixture.user.delete(concertUrl);
  const entries = Object.values(fixture.entries).map(({ refId }) => ({
    refId,
  }));

  const list = await createList(fixture.user, { kind: 'concert', entries });

  expect(list.entries).toMatchObject([entries[1]]);
});

test('keeps an entry that was added again after its queued deletion', async () => {
  await fixture.addEntry({ refId: fixture.entries.A.refId });

  await fixture.deleteEntry('A', { updatedAt: getTimestamp('10:00') });

  expect(await fixture.getRanking()).toBe('1:A 2:B');
});
