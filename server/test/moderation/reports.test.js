import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { map } from 'lodash-es';
import { beforeEach, expect, test } from 'vitest';
import { findReports } from '../../src/reports/queries.js';
import {
  findMatchingVenue,
  insertMissingVenues,
} from '../../src/venues/queries.js';
import { importCsv, searchItems } from '../catalog/support.js';
import { createUser, server } from '../support/api.js';
import {
  blockUser,
  createBookmark,
  createComment,
  createConcert,
  createEntry,
  createItem,
  createList,
  createLog,
  createVenue,
} from '../support/factories.js';
import { findTablesContaining } from '../support/findTablesContaining.js';
import { pullChangesOf } from '../support/reads.js';
import { runModeration } from './runModeration.js';

const SPAM = 'Buy Followers';

let author;
let reporter;
beforeEach(async () => {
  author = await createUser();
  reporter = await createUser();
});

function spawnModeration(...commandArguments) {
  return promisify(execFile)(
    process.execPath,
    ['src/cli/moderate.js', ...commandArguments],
    {
      cwd: new URL('../..', import.meta.url),
      env: { DATABASE_URL: server.config.databaseUrl },
    },
  );
}

/** Returns the id of the report. */
async function createReport(targetType, { id: targetId }) {
  await reporter
    .post('/reports', { targetType, targetId, reason: 'spam' })
    .expect(204);
  const reports = await findReports(server.db);
  return reports.at(-1).id;
}

test.each([
  ['log', () => createLog(author, { review: SPAM })],
  ['concert', () => createConcert(author, { notes: SPAM })],
  ['list', () => createList(author, { title: SPAM })],
  [
    'comment',
    async () =>
      createComment(author, `/logs/${(await createLog(reporter)).id}`, {
        text: SPAM,
      }),
  ],
  ['user', () => createUser({ displayName: SPAM })],
  ['venue', () => createVenue(author, { name: SPAM })],
  ['item', () => createItem(author, { title: SPAM })],
])('removes a reported %s', async (targetType, createTarget) => {
  const reportId = await createReport(targetType, await createTarget());
  expect(await runModeration('list')).toContain(SPAM);

  await runModeration('remove', reportId);

  expect(await findTablesContaining(SPAM)).toEqual([]);
});

test('makes devices pull the rows that embed a removed venue', async () => {
  const concert = await createConcert(author);
  const list = await createList(author, { kind: 'concert' });
  await createEntry(author, list, { refId: concert.id });
  const reportId = await createReport('venue', concert.venue);

  const changes = await pullChangesOf(author, () =>
    runModeration('remove', reportId),
  );

  expect(map(changes, 'entity').sort()).toEqual([
    'concerts',
    'lists',
    'venues',
  ]);
});

test('keeps the content of a dismissed report', async () => {
  const log = await createLog(author);

  await runModeration('dismiss', await createReport('log', log));

  expect(await runModeration('list')).not.toContain(log.id);
  await reporter.get(`/logs/${log.id}`).expect(200);
});

test('lists the author and text of a reported comment that was deleted', async () => {
  const { id } = await createLog(reporter);
  const comment = await createComment(author, `/logs/${id}`, {
    text: 'An insult',
  });
  await createReport('comment', comment);

  await reporter.delete(`/comments/${comment.id}`).expect(204);

  const output = await runModeration('list');
  expect(output).toContain(author.handle);
  expect(output).toContain('An insult');
});

test.each(['user', 'comment'])(
  'accepts the report of a %s after a block',
  async targetType => {
    const { id } = await createLog(reporter);
    const targets = {
      user: author,
      comment: await createComment(author, `/logs/${id}`),
    };
    await blockUser(author, reporter);

    await createReport(targetType, targets[targetType]);

    expect(await runModeration('list')).toContain(targets[targetType].id);
  },
);

test.each([
  [
    'an item of a catalog file',
    'item',
    async () => {
      await importCsv('album,Blue,Joni Mitchell');
      return (await searchItems('Blue'))[0];
    },
  ],
  [
    'an item that a catalog file matched',
    'item',
    async () => {
      const item = await createItem(author, { title: 'Hejira' });
      await importCsv('album,Hejira,Joni Mitchell');
      return item;
    },
  ],
  [
    'a venue of a venue file',
    'venue',
    async () => {
      const venue = { name: 'Metro', city: 'Chicago' };
      await insertMissingVenues(server.db, [venue]);
      return findMatchingVenue(server.db, venue);
    },
  ],
])('refuses to remove %s', async (name, targetType, createTarget) => {
  const reportId = await createReport(targetType, await createTarget());

  await expect(runModeration('remove', reportId)).rejects.toThrow(
    'was imported by the operator',
  );
});

test('lists how many users reference a reported item', async () => {
  const { item } = await createLog(author);
  await createLog(author, { itemId: item.id });
  await createLog(reporter, { itemId: item.id });

  await createReport('item', item);

  expect(await runModeration('list')).toContain('referencingUserCount: 2');
});

test('makes devices pull the bookmarks that embed a reset profile', async () => {
  await createBookmark(reporter, { fromUserId: author.id });
  const reportId = await createReport('user', author);

  const changes = await pullChangesOf(reporter, () =>
    runModeration('remove', reportId),
  );

  expect(map(changes, 'entity')).toEqual(['bookmarks']);
});

test('prints reported text with its control characters escaped', async () => {
  await createReport('log', await createLog(author, { review: '\u001B[2J' }));

  const { stdout } = await spawnModeration('list');

  expect(stdout).toContain(author.handle);
  expect(stdout).toContain('\\x1B[2J');
});

test.each([
  [['suspend'], 'Usage:'],
  [['remove', 'x'], 'REPORT must be the id of an open report, received x'],
])(
  'exits with an error for the arguments %j',
  async (commandArguments, message) => {
    await expect(spawnModeration(...commandArguments)).rejects.toThrow(message);
  },
);
