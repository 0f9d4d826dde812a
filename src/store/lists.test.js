import times from 'lodash/times';
import {
  buildConcertValues,
  buildVenue,
  saveConcert,
} from '../../tests/support/concertFixtures';
import { createFakeApiDevice } from '../../tests/support/createDevice';
import { buildItem } from '../../tests/support/fixtures';
import { buildAlbumList, saveList } from '../../tests/support/listFixtures';
import { selectMutations } from '../sync/queueSlice';
import { deleteConcert, updateConcert } from './concerts';
import { selectLocalItems } from './items';
import {
  addEntry,
  createList,
  removeEntry,
  restoreEntry,
  selectList,
} from './lists';
import { selectLocalVenues } from './venues';

const shortList = buildAlbumList(['Blue']);
const fullList = buildAlbumList(times(500, String));
let device;

beforeEach(async () => {
  device = await createFakeApiDevice({
    rows: { lists: [shortList, fullList] },
  });
  await device.syncOnce();
});

test.each([
  ['a duplicate', 'duplicate_entry', shortList, shortList.entries[0]],
  ['a song', 'wrong_kind', shortList, { item: buildItem({ kind: 'song' }) }],
  ['a venue', 'wrong_kind', shortList, { venue: buildVenue() }],
  ['entry 501', 'list_full', fullList, { item: buildItem() }],
])(
  'an album list refuses %s with %s and queues nothing',
  async (description, code, list, content) => {
    await expect(
      device.dispatch(addEntry(list.id, content)),
    ).rejects.toMatchObject({ code });

    expect(device.select(selectMutations)).toEqual([]);
  },
);

test('the items in lists are available offline', () => {
  expect(device.select(selectLocalItems)).toContainEqual(
    shortList.entries[0].item,
  );
});

test('the venues in lists are available offline', async () => {
  const venue = buildVenue();

  await saveList(device, [{ venue }], { kind: 'venue' });

  expect(device.select(selectLocalVenues)).toEqual([venue]);
});

test('a list with initial entries is one mutation', async () => {
  const values = { title: 'Best', kind: 'album', visibility: 'public' };

  await device.dispatch(
    createList({ id: 'new', values, contents: fullList.entries }),
  );

  expect(device.select(selectList, 'new').entries).toHaveLength(500);
  expect(device.select(selectMutations)).toHaveLength(1);
});

describe('a concert list', () => {
  let concerts;
  let list;

  beforeEach(async () => {
    concerts = [await saveConcert(device), await saveConcert(device)];
    list = await saveList(
      device,
      concerts.map(concert => ({ concert })),
      { kind: 'concert' },
    );
  });

  test('shows an unsynced edit of a concert', async () => {
    await device.dispatch(
      updateConcert(concerts[0], buildConcertValues({ headlinerText: 'Low' })),
    );

    const [entry] = device.select(selectList, list.id).entries;
    expect(entry.concert.headlinerText).toBe('Low');
  });

  test('restores an entry at its position after an unsynced deletion of a concert', async () => {
    const lastConcert = await saveConcert(device);
    await device.dispatch(addEntry(list.id, { concert: lastConcert }));
    await device.dispatch(deleteConcert(concerts[0]));
    const lastEntry = device.select(selectList, list.id).entries.at(-1);
    await device.dispatch(removeEntry(lastEntry));

    await device.dispatch(restoreEntry(lastEntry));

    expect(device.select(selectList, list.id).entries).toMatchObject([
      { refId: concerts[1].id },
      { refId: lastConcert.id },
    ]);
  });

  test('renumbers its entries after an unsynced deletion of a concert', async () => {
    await device.dispatch(deleteConcert(concerts[0]));

    expect(device.select(selectList, list.id).entries).toMatchObject([
      { refId: concerts[1].id, position: 1 },
    ]);
  });
});
