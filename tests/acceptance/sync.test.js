import { getUserKeys } from '../../src/storage/keys';
import { createManualItem } from '../../src/store/items';
import { deleteLog, selectLogs, updateLog } from '../../src/store/logs';
import { selectSyncState } from '../../src/sync/selectors';
import { createDevice, saveLog } from '../support/createDevice';
import { buildLogValues } from '../support/fixtures';
import { createLog, createUser, findItem, getLogs } from '../support/testApi';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

let user;
let item;
let device;

beforeEach(async () => {
  user = await createUser();
  item = await findItem(user, 'Blue');
  device = await createDevice(user.session);
});

function dropRequest() {
  throw new Error('timeout');
}

async function dropResponse(forwardRequest) {
  await forwardRequest();
  dropRequest();
}

test('a lost response leaves one log', async () => {
  device.services.interceptOnce('POST /logs', dropResponse);
  await saveLog(device, { item });
  await device.syncOnce();

  await device.syncOnce();

  expect(await getLogs(user)).toHaveLength(1);
  expect(device.select(selectLogs)).toEqual(await getLogs(user));
});

test('an edit made while the creation is in flight stays pending and then syncs', async () => {
  const log = await saveLog(device, { item, rating: 7 });
  device.services.interceptOnce('POST /logs', async forwardRequest => {
    await device.dispatch(updateLog(log, buildLogValues({ rating: 9 })));
    return forwardRequest();
  });
  device.services.interceptOnce(`PUT /logs/${log.id}`, dropRequest);

  await device.syncOnce();
  const stateAfterCreation = device.select(selectSyncState, log.id);
  await device.syncOnce();

  expect(stateAfterCreation).toBe('pending');
  expect(await getLogs(user)).toMatchObject([{ rating: 9 }]);
});

test('queued logs sync in order after the first times out', async () => {
  device.services.interceptOnce('POST /logs', dropRequest);
  for (const rating of [1, 2, 3]) {
    await saveLog(device, { item, rating });
  }
  await device.syncOnce();
  await saveLog(device, { item, rating: 4 });

  await device.syncOnce();

  const { body: changes } = await user.get('/sync');
  expect(changes.items.map(({ row }) => row.rating)).toEqual([1, 2, 3, 4]);
});

describe('a manual item that the catalog already has', () => {
  const values = {
    kind: 'album',
    title: 'blue',
    artistName: 'JONI MITCHELL',
    year: null,
  };

  test('passes its queued log to the existing item', async () => {
    await saveLog(device, {
      item: await device.dispatch(createManualItem(values)),
    });

    await device.syncOnce();

    expect(await getLogs(user)).toMatchObject([{ itemId: item.id }]);
  });

  test('passes the log of an open editor to the existing item', async () => {
    const manualItem = await device.dispatch(createManualItem(values));
    await device.syncOnce();

    await saveLog(device, { item: manualItem });
    await device.syncOnce();

    expect(await getLogs(user)).toMatchObject([{ itemId: item.id }]);
  });
});

describe('after the process is killed', () => {
  test('an acknowledged log is shown although the cache was not written', async () => {
    await saveLog(device, { item });
    await device.syncOnce();

    const restarted = await device.restartProcess();

    expect(restarted.select(selectLogs)).toEqual(await getLogs(user));
  });

  test('a queued log syncs although the cache is corrupt', async () => {
    await saveLog(device, { item });
    device.services.storage.setItem(getUserKeys(user.id).confirmed, '{"vers');

    await (await device.restartProcess()).syncOnce();

    expect(await getLogs(user)).toHaveLength(1);
  });
});

describe('two phones', () => {
  let log;

  beforeEach(async () => {
    log = await createLog(user, 'Blue', {
      review: 'Teh best',
      updatedAt: '2026-06-14T09:00:00Z',
    });
  });

  /** The phone has not pulled yet, so it uses its own clock. */
  function createPhoneAt(time) {
    return createDevice(user.session, {
      getCurrentTime: () => Date.parse(`2026-06-14T${time}:00Z`),
    });
  }

  async function syncPhonesInOrder(phones) {
    for (const phone of [...phones, ...phones]) {
      await phone.syncOnce();
    }
    return phones.map(phone => phone.select(selectLogs));
  }

  test('a deletion at 10:05 wins over an offline edit at 10:00', async () => {
    const [deletingPhone, editingPhone] = [
      await createPhoneAt('10:05'),
      await createPhoneAt('10:00'),
    ];
    await editingPhone.dispatch(updateLog(log, buildLogValues({ rating: 3 })));
    await deletingPhone.dispatch(deleteLog(log));

    expect(await syncPhonesInOrder([deletingPhone, editingPhone])).toEqual([
      [],
      [],
    ]);
  });

  test.each([
    ['restricting', 'correcting'],
    ['correcting', 'restricting'],
  ])(
    'a log ends private and corrected when the %s phone syncs first',
    async (first, second) => {
      const phones = {
        restricting: await createPhoneAt('10:00'),
        correcting: await createPhoneAt('10:05'),
      };
      await phones.restricting.dispatch(
        updateLog(
          log,
          buildLogValues({ review: 'Teh best', visibility: 'private' }),
        ),
      );
      await phones.correcting.dispatch(
        updateLog(log, buildLogValues({ review: 'The best' })),
      );

      const logsByPhone = await syncPhonesInOrder([
        phones[first],
        phones[second],
      ]);

      const expectedLogs = [{ review: 'The best', visibility: 'private' }];
      expect(logsByPhone).toMatchObject([expectedLogs, expectedLogs]);
    },
  );

  test('a phone whose clock is a day slow still wins with the latest edit', async () => {
    const slowPhone = await createDevice(user.session, {
      getCurrentTime: () => Date.now() - MS_PER_DAY,
    });
    await slowPhone.syncOnce();
    await user.put(`/logs/${log.id}`, {
      rating: 3,
      updatedAt: new Date(Date.now() - 60_000),
    });

    await slowPhone.dispatch(updateLog(log, buildLogValues({ rating: 9 })));
    await slowPhone.syncOnce();

    expect(await getLogs(user)).toMatchObject([{ rating: 9 }]);
  });
});
