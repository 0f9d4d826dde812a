import { beforeEach, expect, test } from 'vitest';
import { createEntry, createList, getTimestamp } from '../support/factories.js';
import { createListFixture, formatRanking } from './listFixture.js';

let fixture;

function reorderEntriesAt(time, keys) {
  return fixture.reorderEntries(keys, { updatedAt: getTimestamp(time) });
}

beforeEach(async () => {
  fixture = await createListFixture(['A', 'B', 'C']);
});

test('stores the order 3, 1, 2 at positions 1 to 3', async () => {
  await fixture.reorderEntries(['C', 'A', 'B']);

  expect(await fixture.getRanking()).toBe('1:C 2:A 3:B');
});

test('keeps the order and the notes after a deletion', async () => {
  fixture = await createListFixture(['A', 'B', 'C', 'D']);
  await fixture.reorderEntries(['D', 'B', 'A', 'C']);

  await fixture.deleteEntry('B');

  expect(await fixture.getRanking()).toBe('1:D 2:A 3:C');
});

test('ignores an entry that was deleted meanwhile', async () => {
  await fixture.deleteEntry('B');

  const { body } = await reorderEntriesAt('10:00', ['C', 'B', 'A']);

  expect(formatRanking(body.entries)).toBe('1:C 2:A');
});

test('appends the entries that were added meanwhile', async () => {
  await fixture.addEntry({ note: 'E' });
  await fixture.addEntry({ note: 'D', position: 1 });

  const { body } = await reorderEntriesAt('10:00', ['C', 'B', 'A']);

  expect(formatRanking(body.entries)).toBe('1:C 2:B 3:A 4:D 5:E');
});

test('keeps the later order when it arrives first', async () => {
  await reorderEntriesAt('10:05', ['C', 'B', 'A']);

  const { body } = await reorderEntriesAt('10:00', ['B', 'A', 'C']);

  expect(formatRanking(body.entries)).toBe('1:C 2:B 3:A');
});

test('changes nothing for a repeated request', async () => {
  await reorderEntriesAt('10:00', ['C', 'B', 'A']);
  await fixture.addEntry({ note: 'D', position: 1 });

  const { body } = await reorderEntriesAt('10:00', ['C', 'B', 'A']);

  expect(formatRanking(body.entries)).toBe('1:D 2:C 3:B 4:A');
});

test('refuses a duplicate id', async () => {
  const response = await fixture.reorderEntries(['C', 'C', 'A']);

  expect(response.body.errors).toMatchObject([{ field: 'entryIds' }]);
});

test('refuses an id of another list', async () => {
  const entry = await createEntry(fixture.user, await createList(fixture.user));

  const response = await fixture.reorderEntries([], { entryIds: [entry.id] });

  expect(response.body).toMatchObject({ status: 422, code: 'foreign_entry' });
});
