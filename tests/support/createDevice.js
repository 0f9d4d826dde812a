import noop from 'lodash/noop';
import { v4 as generateUuid } from 'uuid';
import { createFakeStorage } from '../../dev/fakes/storage';
import { createSessionStore } from '../../src/store/createStore';
import { createLog, selectLog } from '../../src/store/logs';
import { runSync } from '../../src/sync/runSync';
import { createFakeApi } from './createFakeApi';
import { createTestServices } from './createTestServices';
import { buildAccount, buildItem, buildLogValues } from './fixtures';

const openStores = new Set();

function closeStore(store) {
  openStores.delete(store);
  store.closeStore();
}

afterEach(() => openStores.forEach(closeStore));

function copyStorage(storage) {
  const copy = createFakeStorage();
  storage.getKeys().forEach(key => copy.setItem(key, storage.getItem(key)));
  return copy;
}

/** Returns a phone without a UI: the app's store, which syncs only when `syncOnce` is called. */
export async function createDevice(
  session,
  { services = createTestServices(), getCurrentTime } = {},
) {
  const store = await createSessionStore({
    services,
    token: session.token,
    userId: session.user.id,
    getCurrentTime,
  });
  openStores.add(store);

  return {
    services,
    dispatch: store.dispatch,
    flushState: store.flushState,
    closeStore: () => closeStore(store),
    select: (selector, ...parameters) =>
      selector(store.getState(), ...parameters),
    syncOnce: () => store.dispatch(runSync()).catch(noop),
    /** Returns a new device with what is in storage now, as after the process was killed. */
    restartProcess(nextSession = session) {
      const storage = copyStorage(services.storage);
      closeStore(store);
      return createDevice(nextSession, {
        services: { ...services, storage },
        getCurrentTime,
      });
    },
  };
}

/** Returns a device on a fake API. `rows` and `handlers` are those of createFakeApi. */
export function createFakeApiDevice({
  account = buildAccount(),
  rows,
  handlers,
}) {
  const services = createTestServices(
    createFakeApi({ account, rows, handlers }),
  );
  return createDevice({ token: 'token', user: account }, { services });
}

/** Saves a new log on `device`, as the Log Editor does, and returns its row. */
export async function saveLog(device, { item = buildItem(), ...fields } = {}) {
  const id = generateUuid();
  await device.dispatch(
    createLog({ id, item, values: buildLogValues(fields) }),
  );
  return device.select(selectLog, id);
}
