import {
  addEntry,
  deleteList,
  moveEntry,
  removeEntry,
  restoreEntry,
  selectList,
  updateEntryNote,
  updateList,
} from '../../src/store/lists';
import { selectMutations } from '../../src/sync/queueSlice';
import { createDevice } from '../support/createDevice';
import { buildProblemResponse } from '../support/createFakeApi';
import { getEntryTitles, getList, postAlbumList } from '../support/listApi';
import { saveList } from '../support/listFixtures';
import { createUser, findItem } from '../support/testApi';

let user;
let device;
let list;

beforeEach(async () => {
  user = await createUser();
  list = await postAlbumList(user, ['Aja', 'Blue', 'Ctrl', 'Dummy']);
  device = await createDevice(user.session);
  await device.syncOnce();
});

function getLocalEntries(listId = list.id) {
  return device.select(selectList, listId).entries;
}

function refuseOnce(route) {
  device.services.interceptOnce(route, () =>
    buildProblemResponse(500, 'internal_error'),
  );
}

test('adding A, B, C, D, ordering D, B, A, C and deleting B leaves D, A, C with their notes', async () => {
  const { id, entries } = await saveList(device, list.entries);
  for (const entry of entries) {
    await device.dispatch(updateEntryNote(entry, `On ${entry.item.title}`));
  }
  await device.dispatch(moveEntry(entries[3], 1));
  await device.dispatch(moveEntry(entries[1], 2));
  await device.dispatch(removeEntry(entries[1]));

  device = await device.restartProcess();
  const entriesBeforeSync = getLocalEntries(id);
  await device.syncOnce();

  const expectedEntries = ['Dummy', 'Aja', 'Ctrl'].map((title, index) => ({
    item: { title },
    note: `On ${title}`,
    position: index + 1,
  }));
  expect(entriesBeforeSync).toMatchObject(expectedEntries);
  expect((await getList(user, id)).entries).toMatchObject(expectedEntries);
});

test('only the last of several offline reorders is sent', async () => {
  for (const entry of list.entries) {
    await device.dispatch(moveEntry(entry, 1));
  }

  await device.syncOnce();

  expect(
    device.services.requests.filter(({ route }) => route.endsWith('/order')),
  ).toHaveLength(1);
  expect(await getEntryTitles(user, list.id)).toEqual([
    'Dummy',
    'Ctrl',
    'Blue',
    'Aja',
  ]);
});

test('acknowledged entry writes survive a restart before the next pull', async () => {
  await device.dispatch(removeEntry(list.entries[1]));
  await device.dispatch(restoreEntry({ ...list.entries[1], note: 'Back' }));
  refuseOnce('GET /sync');
  await device.syncOnce();

  device = await device.restartProcess();

  expect(getLocalEntries().map(entry => entry.note)).toEqual([
    null,
    'Back',
    null,
    null,
  ]);
});

describe('when another phone later adds the same album', () => {
  let queuedEntry;
  let existingEntry;

  beforeEach(async () => {
    const item = await findItem(user, 'Kid A');
    queuedEntry = await device.dispatch(addEntry(list.id, { item }));
  });

  async function addOnOtherPhone() {
    // Queued timestamps can be a few milliseconds ahead of the clock.
    await new Promise(resolve => setTimeout(resolve, 20));
    const response = await user.post(`/lists/${list.id}/entries`, {
      refId: queuedEntry.refId,
    });
    existingEntry = response.body;
  }

  test('the queued note moves to the existing entry', async () => {
    await device.dispatch(updateEntryNote(queuedEntry, 'Cold and warm'));
    await addOnOtherPhone();

    await device.syncOnce();

    expect(getLocalEntries().slice(4)).toMatchObject([
      { id: existingEntry.id, note: 'Cold and warm' },
    ]);
    expect(device.select(selectMutations)).toEqual([]);
  });

  test('the queued note does not replace a later one', async () => {
    await device.dispatch(updateEntryNote(queuedEntry, 'Earlier'));
    await addOnOtherPhone();
    await user.put(`/lists/${list.id}/entries/${existingEntry.id}`, {
      note: 'Later',
    });

    await device.syncOnce();

    expect(getLocalEntries().at(-1).note).toBe('Later');
  });

  test('an earlier queued removal does not remove it', async () => {
    await device.dispatch(removeEntry(queuedEntry));
    await addOnOtherPhone();

    await device.syncOnce();

    expect(await getEntryTitles(user, list.id)).toContain('Kid A');
  });
});

test('a note on an entry that another phone removed is dropped', async () => {
  const [entry] = list.entries;
  await device.dispatch(updateEntryNote(entry, 'Too late'));
  await user.delete(`/lists/${list.id}/entries/${entry.id}`);

  await device.syncOnce();

  expect(getLocalEntries()).toHaveLength(3);
  expect(device.select(selectMutations)).toEqual([]);
});

test('edits of a list that another phone deleted are dropped', async () => {
  await device.dispatch(moveEntry(list.entries[2], 1));
  await device.dispatch(updateEntryNote(list.entries[0], 'Too late'));
  await user.delete(`/lists/${list.id}`);

  await device.syncOnce();

  expect(device.select(selectList, list.id)).toBeUndefined();
  expect(device.select(selectMutations)).toEqual([]);
});

test('a rename keeps the visibility that another phone restricted', async () => {
  await user.put(`/lists/${list.id}`, { visibility: 'private' });
  await device.dispatch(
    updateList(list, { title: 'Renamed', visibility: list.visibility }),
  );

  await device.syncOnce();

  expect(await getList(user, list.id)).toMatchObject({ visibility: 'private' });
});

test('Undo keeps an entry whose removal the server refused', async () => {
  const [entry] = list.entries;
  refuseOnce(`DELETE /lists/${list.id}/entries/${entry.id}`);
  await device.dispatch(removeEntry(entry));
  await device.dispatch(restoreEntry(entry));

  await device.syncOnce();

  expect(getLocalEntries()).toMatchObject(
    list.entries.map(({ id }) => ({ id })),
  );
  expect(device.select(selectMutations)).toEqual([]);
});

describe('when the server refused a new list', () => {
  let refusedList;

  beforeEach(async () => {
    refuseOnce('POST /lists');
    refusedList = await saveList(device, list.entries);
    await device.syncOnce();
  });

  test('renaming it keeps its entries', async () => {
    await device.dispatch(
      updateList(refusedList, { title: 'Renamed', visibility: 'public' }),
    );

    expect(getLocalEntries(refusedList.id)).toHaveLength(4);
  });

  test('deleting it drops the mutations of its entries', async () => {
    await device.dispatch(deleteList(refusedList.id));

    await device.syncOnce();

    expect(device.select(selectMutations)).toEqual([]);
  });
});
