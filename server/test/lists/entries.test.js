import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createUser } from '../support/api.js';
import {
  createConcert,
  createRef,
  getTimestamp,
} from '../support/factories.js';
import { createListClient, createListFixture } from './listFixture.js';

let fixture;

beforeEach(async () => {
  fixture = await createListFixture(['A', 'B', 'C']);
});

describe('adding an entry', () => {
  test.each([
    ['album', 'item'],
    ['song', 'item'],
    ['artist', 'item'],
    ['venue', 'venue'],
    ['concert', 'concert'],
  ])('to a list of kind %s embeds only the %s', async (kind, field) => {
    const { user, addEntry } = await createListFixture([], { kind });
    const ref = await createRef(user, kind);

    const response = await addEntry({ refId: ref.id });

    expect(response.body).toMatchObject({
      refId: ref.id,
      item: null,
      venue: null,
      concert: null,
      [field]: ref,
    });
  });

  test.each([
    [undefined, '1:A 2:B 3:C 4:D'],
    [1, '1:D 2:A 3:B 4:C'],
    [3, '1:A 2:B 3:D 4:C'],
    [100_000, '1:A 2:B 3:C 4:D'],
  ])('at position %s gives %s', async (position, expectedRanking) => {
    await fixture.addEntry({ note: 'D', position });

    expect(await fixture.getRanking()).toBe(expectedRanking);
  });

  test.each([
    ['song', 'artist'],
    ['album', 'venue'],
    ['venue', 'concert'],
    ['concert', 'album'],
  ])('to a list of kind %s refuses kind %s', async (kind, refKind) => {
    const { user, addEntry } = await createListFixture([], { kind });
    const ref = await createRef(user, refKind);

    const response = await addEntry({ refId: ref.id });

    expect(response.body).toMatchObject({ status: 422, code: 'wrong_kind' });
  });

  test("refuses another user's concert", async () => {
    const { addEntry } = await createListFixture([], { kind: 'concert' });
    const concert = await createConcert(await createUser());

    const response = await addEntry({ refId: concert.id });

    expect(response.body.code).toBe('unknown_reference');
  });

  test('refuses a duplicate with the id of the existing entry', async () => {
    const { id, refId } = fixture.entries.B;

    const response = await fixture.addEntry({ refId });

    expect(response.body).toMatchObject({
      status: 409,
      code: 'duplicate_entry',
      existingId: id,
    });
  });

  test('again does not undo a later note', async () => {
    await fixture.updateEntry('B', { note: 'Edited' });

    const response = await fixture.addEntry(fixture.entries.B);

    expect(response.body).toMatchObject({ position: 2, note: 'Edited' });
  });

  test('again does not undo a deletion', async () => {
    const { id, refId } = fixture.entries.B;
    await fixture.deleteEntry('B');

    const response = await fixture.addEntry({ id, refId });

    expect(response.body).toMatchObject({ status: 410, code: 'entry_deleted' });
  });

  test('with a new id restores a deleted entry', async () => {
    await fixture.deleteEntry('B');

    await fixture.addEntry({ ...fixture.entries.B, id: randomUUID() });

    expect(await fixture.getRanking()).toBe('1:A 2:B 3:C');
  });
});

describe('updating a note', () => {
  function updateNoteAt(time, key, note) {
    return fixture.updateEntry(key, { note, updatedAt: getTimestamp(time) });
  }

  test('keeps the later write when it arrives first', async () => {
    await updateNoteAt('10:05', 'A', 'Later');

    const response = await updateNoteAt('10:00', 'A', 'Earlier');

    expect(response.body.note).toBe('Later');
  });

  test('applies when only another entry has a later write', async () => {
    await updateNoteAt('10:05', 'B', 'Later');

    const response = await updateNoteAt('10:00', 'A', 'Earlier');

    expect(response.body.note).toBe('Earlier');
  });

  test('wins over an older deletion that arrives after it', async () => {
    await updateNoteAt('10:05', 'A', 'Later');

    await fixture.deleteEntry('A', { updatedAt: getTimestamp('10:00') });

    expect(await fixture.getRanking()).toBe('1:Later 2:B 3:C');
  });

  test.each([null, ''])('to %j removes it', async note => {
    const response = await fixture.updateEntry('A', { note });

    expect(response.body.note).toBeNull();
  });

  test('refuses 281 characters', async () => {
    await fixture.updateEntry('A', { note: 'a'.repeat(281) }).expect(422);
  });

  test('refuses a deleted entry', async () => {
    await fixture.deleteEntry('A');

    const response = await fixture.updateEntry('A', { note: 'Edited' });

    expect(response.body.code).toBe('entry_deleted');
  });

  test('refuses an entry that never existed', async () => {
    const url = `/lists/${fixture.list.id}/entries/${randomUUID()}`;

    await fixture.user.put(url, { note: 'Edited' }).expect(404);
  });
});

test('renumbers the positions once for a repeated deletion', async () => {
  await fixture.deleteEntry('A');

  await fixture.deleteEntry('A').expect(204);

  expect(await fixture.getRanking()).toBe('1:B 2:C');
});

test.each([
  ['an add', (client, { id }) => client.addEntry({ id })],
  ['an update', client => client.updateEntry('X', { note: 'Edited' })],
  ['a deletion', client => client.deleteEntry('X')],
])("refuses the id of another user's entry in %s", async (_, sendWrite) => {
  const { entries, getRanking } = await createListFixture(['X']);
  const client = createListClient(fixture.user, {
    list: fixture.list,
    entries,
  });

  const response = await sendWrite(client, entries.X);

  expect(response.body.code).toBe('not_owner');
  expect(await getRanking()).toBe('1:X');
});
