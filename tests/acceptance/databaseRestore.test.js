import { v4 as generateUuid } from 'uuid';
import { selectLogs, updateLog } from '../../src/store/logs';
import { changesPulled } from '../../src/sync/changesPulled';
import { selectMutations } from '../../src/sync/queueSlice';
import { buildConcert, buildVenue } from '../support/concertFixtures';
import { createDevice } from '../support/createDevice';
import { buildItem, buildLog, buildLogValues } from '../support/fixtures';
import { getList, postAlbumList } from '../support/listApi';
import { buildList } from '../support/listFixtures';
import { createLog, createUser, findItem, getLogs } from '../support/testApi';

const BACKUP_TIMESTAMP = '2026-06-01T12:00:00.000Z';

let user;
let item;
let device;

beforeEach(async () => {
  user = await createUser();
  item = await findItem(user, 'Blue');
  device = await createDevice(user.session);
  await device.syncOnce();
});

/** Gives the phone rows and a cursor from after the backup, which the server's database lacks. */
function confirmLostRows(rowsByEntity) {
  const changes = Object.entries(rowsByEntity).map(([entity, row]) => ({
    entity,
    id: row.id,
    row,
  }));
  device.dispatch(changesPulled({ changes, cursor: `99.${changes[0].id}` }));
}

describe("with a lost log and another phone's new log", () => {
  beforeEach(async () => {
    confirmLostRows({ logs: buildLog({ item, review: 'Lost' }) });
    await createLog(user, 'Aja', { review: 'New' });
    await device.syncOnce();
  });

  test('sends the lost log again', async () => {
    expect(await getLogs(user)).toMatchObject([
      { review: 'New' },
      { review: 'Lost' },
    ]);
  });

  test('pulls the new log', async () => {
    expect(device.select(selectLogs)).toEqual(await getLogs(user));
  });
});

test('sends a queued edit of a lost log', async () => {
  const log = buildLog({ item });
  confirmLostRows({ logs: log });
  await device.dispatch(updateLog(log, buildLogValues({ rating: 9 })));

  await device.syncOnce();

  expect(await getLogs(user)).toMatchObject([{ id: log.id, rating: 9 }]);
  expect(device.select(selectMutations)).toEqual([]);
});

describe('a lost edit', () => {
  let logId;

  beforeEach(async () => {
    const fields = { updatedAt: BACKUP_TIMESTAMP, visibility: 'private' };
    logId = (await createLog(user, 'Blue', fields)).id;
    confirmLostRows({ logs: buildLog({ id: logId, item, rating: 9 }) });
  });

  test('is sent again with the stricter visibility', async () => {
    await device.syncOnce();

    expect(await getLogs(user)).toMatchObject([
      { rating: 9, visibility: 'private' },
    ]);
  });

  test('does not undo a deletion', async () => {
    await user.delete(`/logs/${logId}`);

    await device.syncOnce();

    expect(device.select(selectLogs)).toEqual([]);
  });
});

test('keeps a lost imported log on the phone', async () => {
  const log = buildLog({ item, isImported: true, listenedOn: null });
  confirmLostRows({ logs: log });

  await device.syncOnce();

  expect(device.select(selectLogs)).toEqual([log]);
  expect(device.select(selectMutations)).toEqual([]);
});

test('sends a lost manual item before its bookmark', async () => {
  const manualItem = buildItem({ title: generateUuid() });
  const bookmark = {
    id: generateUuid(),
    itemId: manualItem.id,
    updatedAt: BACKUP_TIMESTAMP,
  };
  confirmLostRows({ bookmarks: bookmark, items: manualItem });

  await device.syncOnce();

  expect((await user.get('/sync')).body.items).toMatchObject([
    { id: manualItem.id },
    { row: bookmark },
  ]);
});

test('sends a lost list with its note, its concert and that venue', async () => {
  const venue = buildVenue({ name: generateUuid() });
  const concert = buildConcert({ venue });
  const list = buildList({
    kind: 'concert',
    entries: [{ concert, note: 'Loud' }],
  });
  confirmLostRows({ lists: list, concerts: concert, venues: venue });

  await device.syncOnce();

  expect((await getList(user, list.id)).entries).toMatchObject([
    { note: 'Loud', concert: { id: concert.id, venueId: venue.id } },
  ]);
});

test('sends the lost title, entry and order of a list', async () => {
  const list = await postAlbumList(user, ['Aja']);
  const [lostEntry] = buildList({
    entries: [{ item, listId: list.id }],
  }).entries;
  confirmLostRows({
    lists: {
      ...list,
      title: 'Renamed',
      entries: [lostEntry, ...list.entries],
      updatedAt: new Date(Date.parse(list.updatedAt) + 1).toISOString(),
    },
  });

  await device.syncOnce();

  expect(await getList(user, list.id)).toMatchObject({
    title: 'Renamed',
    entries: [{ item: { title: 'Blue' } }, { item: { title: 'Aja' } }],
  });
});
