import { createFakeApiDevice, saveLog } from '../../tests/support/createDevice';
import { buildResponse } from '../../tests/support/createFakeApi';
import { buildAccount, buildLog } from '../../tests/support/fixtures';
import { selectLogs } from '../store/logs';
import { getBackupKey, getUserKeys } from './keys';

const user = buildAccount();
const keys = getUserKeys(user.id);

let device;
let storage;
let queuedLog;
let serverLogs;

beforeEach(async () => {
  serverLogs = [];
  device = await createFakeApiDevice({
    account: user,
    rows: { logs: serverLogs },
    handlers: {
      'POST /logs': ({ data }) => buildResponse(buildLog(JSON.parse(data))),
    },
  });
  storage = device.services.storage;
  queuedLog = await saveLog(device);
});

afterEach(() => jest.restoreAllMocks());

function rejectWrites(unwritableKey) {
  const { setItem } = storage;
  // redux-persist logs the write error.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(storage, 'setItem').mockImplementation((key, value) => {
    if (key === unwritableKey) {
      throw new Error('disk is full');
    }
    setItem(key, value);
  });
}

function updateStoredQueue(getFields) {
  const queue = JSON.parse(storage.getItem(keys.queue));
  storage.setItem(
    keys.queue,
    JSON.stringify({ ...queue, ...getFields(queue) }),
  );
}

async function getLogsAfterRestart() {
  return (await device.restartProcess()).select(selectLogs);
}

describe.each(['confirmed', 'responses', 'recentSearches'])(
  'a corrupt %s key',
  name => {
    test.each(['', '{"version":1,"con', 'null', '[]', '{"version":99}'])(
      'with the text %j keeps the queue',
      async text => {
        storage.setItem(keys[name], text);

        expect(await getLogsAfterRestart()).toEqual([queuedLog]);
      },
    );
  },
);

test('drops a confirmed cache that has an invalid row', async () => {
  await device.syncOnce();
  device.flushState();
  const log = await saveLog(device);
  const text = storage.getItem(keys.confirmed);
  storage.setItem(keys.confirmed, text.replace('"logs":[', '"logs":[null,'));

  expect(await getLogsAfterRestart()).toEqual([log]);
});

test('drops a response cache that has invalid tags', async () => {
  const provided = { tags: { Feed: { all: 1 } }, keys: {} };
  const responses = { queries: {}, mutations: {}, provided };
  storage.setItem(keys.responses, JSON.stringify({ version: 1, responses }));

  expect(await getLogsAfterRestart()).toEqual([queuedLog]);
});

test('keeps an acknowledged log when the confirmed cache is unwritable', async () => {
  rejectWrites(keys.confirmed);
  await device.syncOnce();

  device.flushState();

  expect(await getLogsAfterRestart()).toMatchObject([{ id: queuedLog.id }]);
});

describe('a corrupt queue', () => {
  test('is copied before it is replaced', async () => {
    const text = storage.getItem(keys.queue).slice(0, -1);
    storage.setItem(keys.queue, text);

    const { services } = await device.restartProcess();

    expect(services.storage.getItem(getBackupKey(keys.queue))).toBe(text);
  });

  test.each([
    [
      'a null mutation',
      ({ mutations }) => ({ mutations: [null, ...mutations] }),
    ],
    [
      'an unknown mutation type',
      ({ mutations }) => ({
        mutations: [{ ...mutations[0], type: 'logs/archive' }, ...mutations],
      }),
    ],
    ['invalid uncachedChanges', () => ({ uncachedChanges: [null] })],
  ])('with %s keeps its valid mutations', async (description, getFields) => {
    updateStoredQueue(getFields);

    expect(await getLogsAfterRestart()).toEqual([queuedLog]);
  });

  test('with an invalid clockOffsetMs still accepts a save', async () => {
    updateStoredQueue(() => ({ clockOffsetMs: 'late' }));

    expect(await saveLog(await device.restartProcess())).toBeDefined();
  });
});

describe('an unwritable queue', () => {
  test('rejects a save', async () => {
    rejectWrites(keys.queue);

    await expect(saveLog(device)).rejects.toMatchObject({
      code: 'storage_unavailable',
    });
  });

  test('keeps the earlier saves', async () => {
    rejectWrites(keys.queue);

    await expect(saveLog(device)).rejects.toThrow();

    expect(device.select(selectLogs)).toEqual([queuedLog]);
    expect(await getLogsAfterRestart()).toEqual([queuedLog]);
  });

  test('accepts a save once it is writable again', async () => {
    rejectWrites(keys.queue);
    await expect(saveLog(device)).rejects.toThrow();
    storage.setItem.mockRestore();

    const log = await saveLog(device);

    expect(await getLogsAfterRestart()).toEqual([log, queuedLog]);
  });

  test('does not replace a cached row with an older acknowledged one', async () => {
    serverLogs.push(buildLog({ id: queuedLog.id, review: 'Newer' }));
    await device.syncOnce();
    await saveLog(device);
    rejectWrites(keys.queue);
    await device.syncOnce();

    device.flushState();

    expect(await getLogsAfterRestart()).toContainEqual(serverLogs[0]);
  });
});
