import { randomUUID } from 'node:crypto';
import { noop, times } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { createRandom } from '../../dev/seed/random.js';
import {
  createAccount,
  POLL_OPTIONS,
  sendBlockedWrite,
  startApi,
  terminateApiConnections,
} from './support/deployment.js';
import { SEEDS } from './support/seeds.js';

const WRITER_COUNT = 8;
const WRITES_PER_WRITER = 6;
const WRITE_COUNT = WRITER_COUNT * WRITES_PER_WRITER;

const api = await startApi();

/**
 * Saves logs in parallel and calls `injectFault` after `faultCount` random responses.
 * Returns `{ id, status }` for each log. `status` is undefined without a response.
 */
async function saveLogs(saveLog, { seed, faultCount, injectFault }) {
  const { getInteger } = createRandom(seed);
  const faultIndexes = times(faultCount, () => getInteger(1, WRITE_COUNT / 2));
  const writes = [];
  async function runWriter() {
    for (const id of times(WRITES_PER_WRITER, () => randomUUID())) {
      const response = await saveLog(id).catch(noop);
      writes.push({ id, status: response?.status });
      if (faultIndexes.includes(writes.length)) {
        await injectFault();
      }
    }
  }
  await Promise.all(times(WRITER_COUNT, runWriter));
  return writes;
}

/** Repeats only the unacknowledged `writes`, as the sync queue does, and expects each log once. */
async function expectEveryLogAfterRetries(account, writes) {
  for (const { id } of writes.filter(write => write.status !== 201)) {
    await expect
      .poll(() => account.saveLog(api, id), POLL_OPTIONS)
      .toHaveProperty('status', 201);
  }
  await expect
    .poll(() => account.pullLogIds(api), POLL_OPTIONS)
    .toEqual(writes.map(write => write.id).sort());
}

describe.each(SEEDS)('seed %i', seed => {
  test('loses no acknowledged write when a process is killed', async () => {
    const killedApi = await startApi();
    const account = await createAccount(killedApi);

    const writes = await saveLogs(id => account.saveLog(killedApi, id), {
      seed,
      faultCount: 1,
      injectFault: killedApi.killProcess,
    });

    await expectEveryLogAfterRetries(account, writes);
  });

  test('loses no acknowledged write and recovers when database connections end', async () => {
    const account = await createAccount(api);

    const writes = await saveLogs(id => account.saveLog(api, id), {
      seed,
      faultCount: 6,
      injectFault: terminateApiConnections,
    });

    writes.forEach(write => expect(write.status).toBeOneOf([201, 503]));
    await expectEveryLogAfterRetries(account, writes);
  });
});

test('replies 503 when the connection ends inside a transaction', async () => {
  const account = await createAccount(api);
  const { response } = await sendBlockedWrite(account, account.saveLog(api));

  await terminateApiConnections();

  expect((await response).body).toMatchObject({
    status: 503,
    code: 'database_unavailable',
  });
});
