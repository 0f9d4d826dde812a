import {
  selectLogs,
  selectOnRepeatItems,
  setLogOnRepeat,
  updateLog,
} from '../../src/store/logs';
import { selectMutations } from '../../src/sync/queueSlice';
import { createDevice } from '../support/createDevice';
import { buildProblemResponse } from '../support/createFakeApi';
import { buildLogValues } from '../support/fixtures';
import { createLog, createUser, getLogs } from '../support/testApi';

const CREATED_AT = '2026-06-14T10:00:00.000Z';
const EDIT = { review: 'Rewritten', updatedAt: '2026-06-14T11:00:00.000Z' };

let user;
let log;
let device;

beforeEach(async () => {
  user = await createUser();
  log = await createLog(user, 'Blue', {
    rating: 9,
    review: 'Every winter',
    onRepeat: true,
    visibility: 'followers',
    updatedAt: CREATED_AT,
  });
  device = await createDevice(user.session);
  await device.syncOnce();
});

async function clearOnRepeatAndSync() {
  await device.dispatch(setLogOnRepeat(log.id, false));
  await device.syncOnce();
}

test('clearing onRepeat changes no other field', async () => {
  await clearOnRepeatAndSync();

  expect(await getLogs(user)).toEqual([{ ...log, onRepeat: false }]);
});

test('clearing onRepeat persists across a restart before the sync', async () => {
  device.flushState();
  await device.dispatch(setLogOnRepeat(log.id, false));

  const restartedDevice = await device.restartProcess();

  expect(restartedDevice.select(selectLogs)).toEqual([
    { ...log, onRepeat: false },
  ]);
});

test('clearing onRepeat applies on top of an edit that the phone has not pulled', async () => {
  await user.put(`/logs/${log.id}`, EDIT);

  await clearOnRepeatAndSync();

  expect(await getLogs(user)).toEqual([{ ...log, ...EDIT, onRepeat: false }]);
});

test('clearing onRepeat keeps an earlier edit that another phone syncs afterwards', async () => {
  await clearOnRepeatAndSync();

  await user.put(`/logs/${log.id}`, EDIT);

  expect(await getLogs(user)).toMatchObject([EDIT]);
});

test('clearing onRepeat loses to a later edit', async () => {
  const earlierDevice = await createDevice(user.session, {
    getCurrentTime: () => Date.parse(CREATED_AT),
  });
  await earlierDevice.dispatch(updateLog(log, { rating: 8 }));
  await earlierDevice.dispatch(setLogOnRepeat(log.id, false));
  await user.put(`/logs/${log.id}`, EDIT);

  await earlierDevice.syncOnce();

  expect(earlierDevice.select(selectOnRepeatItems)).toEqual([log.item]);
});

describe('after a failed edit', () => {
  const values = buildLogValues({
    review: 'Unsent',
    onRepeat: true,
    visibility: 'public',
  });

  beforeEach(async () => {
    device = await createDevice(user.session, {
      getCurrentTime: () => Date.parse(CREATED_AT),
    });
    device.services.interceptOnce(`PUT /logs/${log.id}`, () =>
      buildProblemResponse(500, 'internal_error'),
    );
    await device.dispatch(updateLog(log, values));
    await device.syncOnce();
  });

  test('clearing onRepeat sends its values too', async () => {
    await clearOnRepeatAndSync();

    expect(await getLogs(user)).toMatchObject([{ ...values, onRepeat: false }]);
  });

  test("clearing onRepeat keeps another phone's later edit", async () => {
    const edit = { ...EDIT, visibility: 'private' };
    await user.put(`/logs/${log.id}`, edit);

    await clearOnRepeatAndSync();

    expect(await getLogs(user)).toMatchObject([{ ...edit, onRepeat: false }]);
  });
});

test('clearing onRepeat is dropped when another phone has deleted the log', async () => {
  await user.delete(`/logs/${log.id}`);

  await clearOnRepeatAndSync();

  expect(await getLogs(user)).toEqual([]);
  expect(device.select(selectMutations)).toEqual([]);
});
