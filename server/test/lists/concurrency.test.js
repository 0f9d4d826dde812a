import { countBy, map, range, times } from 'lodash-es';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { insertMissingVenues } from '../../src/venues/queries.js';
import { server } from '../support/api.js';
import { createRef } from '../support/factories.js';
import { createListFixture } from './listFixture.js';

function createRefs({ user, list }, count) {
  return Promise.all(times(count, () => createRef(user, list.kind)));
}

function countOutcomes(responses) {
  return countBy(responses, response => response.body.code ?? 'success');
}

async function insertVenueEntries(listId, count) {
  const venues = times(count, index => ({
    name: `Hall ${index}`,
    city: listId,
  }));
  await insertMissingVenues(server.db, venues);
  await server.db.execute(sql`
    INSERT INTO list_entries (id, list_id, venue_id, position, updated_at)
    SELECT gen_random_uuid(), ${listId}, id, row_number() OVER (), now()
    FROM venues
    WHERE city = ${listId}
  `);
}

test('keeps positions contiguous while every kind of write races', async () => {
  const keys = [...'ABCDEFGH'];
  const fixture = await createListFixture(keys, { kind: 'concert' });
  const refs = await createRefs(fixture, 8);

  const responses = await Promise.all(
    range(4).flatMap(index => [
      fixture.addEntry({ refId: refs[index].id }),
      fixture.deleteEntry(keys[index]),
      fixture.reorderEntries(keys.slice(index).reverse()),
      fixture.addEntry({ refId: refs[index + 4].id, position: 2 }),
      fixture.user.delete(
        `/concerts/${fixture.entries[keys[index + 2]].refId}`,
      ),
    ]),
  );

  const { entries } = await fixture.getList();
  expect(countOutcomes(responses)).toEqual({ success: 20 });
  expect(map(entries, 'position')).toEqual(range(1, 11));
});

test('adds a ref once when six requests race', async () => {
  const fixture = await createListFixture([]);
  const { id: refId } = await createRef(fixture.user, 'album');

  const responses = await Promise.all(
    times(6, () => fixture.addEntry({ refId })),
  );

  expect(countOutcomes(responses)).toEqual({ success: 1, duplicate_entry: 5 });
});

test('stops at 500 entries when five requests race for two positions', async () => {
  const fixture = await createListFixture([], { kind: 'venue' });
  await insertVenueEntries(fixture.list.id, 498);
  const refs = await createRefs(fixture, 5);

  const responses = await Promise.all(
    refs.map(ref => fixture.addEntry({ refId: ref.id })),
  );

  expect(countOutcomes(responses)).toEqual({ success: 2, list_full: 3 });
});

test('leaves no entry for a concert whose deletion races its add', async () => {
  const fixture = await createListFixture(['A'], { kind: 'concert' });
  const concerts = await createRefs(fixture, 6);

  await Promise.all(
    concerts.flatMap(({ id }) => [
      fixture.addEntry({ refId: id, position: 1 }),
      fixture.user.delete(`/concerts/${id}`).expect(204),
    ]),
  );

  expect(await fixture.getRanking()).toBe('1:A');
});
