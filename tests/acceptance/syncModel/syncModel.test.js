import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { selectBookmarks } from '../../../src/store/bookmarks';
import { selectConcerts } from '../../../src/store/concerts';
import { selectLocalItems } from '../../../src/store/items';
import { selectLists } from '../../../src/store/lists';
import { selectLogs } from '../../../src/store/logs';
import { selectLocalVenues } from '../../../src/store/venues';
import { selectMutations } from '../../../src/sync/queueSlice';
import { createUser } from '../../support/testApi';
import { createOracle } from './createOracle';
import { createPhone } from './createPhone';
import { buildKeyValuePairs } from './modelKeys';
import { runStep, sequenceArbitrary } from './steps';

const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 25);
const SEED = Number(process.env.FAULT_SEED ?? 1);
/** It includes the time to shrink a failing sequence. */
const TIMEOUT_MS = 300_000 + RUN_COUNT * 5000;

const SELECTORS = {
  bookmarks: selectBookmarks,
  concerts: selectConcerts,
  items: selectLocalItems,
  lists: selectLists,
  logs: selectLogs,
  venues: selectLocalVenues,
};

function getPhoneRows(phone) {
  return mapValues(SELECTORS, selector => sortBy(phone.select(selector), 'id'));
}

async function getServerRows(user) {
  const changes = sortBy((await user.get('/sync')).body.items, 'id');
  return mapValues(SELECTORS, (selector, entity) =>
    changes
      .filter(change => change.entity === entity && change.row)
      .map(change => change.row),
  );
}

async function syncBothPhones([firstPhone, secondPhone]) {
  await firstPhone.syncOnce();
  await secondPhone.syncOnce();
  await firstPhone.syncOnce();
}

async function checkFinalState(user, { phones, oracle }) {
  const serverRows = await getServerRows(user);
  for (const phone of phones) {
    expect(phone.select(selectMutations)).toEqual([]);
    expect(getPhoneRows(phone)).toEqual(serverRows);
  }
  const pairs = buildKeyValuePairs(serverRows);
  const keys = pairs.map(([key]) => key);
  expect(keys).toEqual(uniq(keys));
  expect(oracle.findViolations(new Map(pairs))).toEqual([]);
}

async function runSequence({ clockSkewsMs, initialSaves, steps }) {
  const user = await createUser();
  const phones = await Promise.all(
    clockSkewsMs.map(skewMs => createPhone(user.email, skewMs)),
  );
  const model = { phones, oracle: createOracle(), userId: user.id };
  try {
    for (const phaseSteps of [initialSaves, steps]) {
      for (const step of phaseSteps) {
        await runStep(model, step);
      }
      await syncBothPhones(phones);
    }
    await checkFinalState(user, model);
  } finally {
    phones.forEach(phone => phone.closeStore());
  }
}

test(
  'two phones and the server end equal, with no duplicate and no lost save',
  () =>
    fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), {
      numRuns: RUN_COUNT,
      seed: SEED,
      includeErrorInReport: true,
    }),
  TIMEOUT_MS,
);
