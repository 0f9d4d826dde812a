import { readFile } from 'node:fs/promises';
import supertest from 'supertest';
import { afterAll, expect, test } from 'vitest';
import { dropDatabase } from '../../dev/databases.js';
import { applyMigrations } from '../../src/db/migrate.js';
import { createPool } from '../../src/db/pool.js';
import { expectDeclaredSchema } from '../support/responseSchemas.js';
import {
  createTestDatabase,
  startTestServer,
} from '../support/startTestServer.js';

const FIXTURE_URL = new URL('fixtures/version1.sql', import.meta.url);
const FIXTURE_MIGRATION_COUNT = 9;
const FIXTURE_APP_SECRET = 'secret-of-the-version-1-database-fixture';

const LOG_ID = '00000000-0000-4000-8000-000000000002';
const PRIVATE_LOG_ID = '00000000-0000-4000-8000-000000000003';
const DELETED_LOG_ID = '00000000-0000-4000-8000-000000000004';
const CONCERT_ID = '00000000-0000-4000-8000-000000000006';
const LIST_ID = '00000000-0000-4000-8000-000000000007';

/** Loads the fixture and returns the names of the tables that stay empty. */
async function loadFixture(pool) {
  const { rows } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const tableNames = rows.map(row => row.tablename);
  const alterTables = action =>
    pool.query(
      tableNames.map(name => `ALTER TABLE ${name} ${action}`).join(';'),
    );
  // The fixture already has the rows that the triggers insert.
  await alterTables('DISABLE TRIGGER USER');
  await pool.query(await readFile(FIXTURE_URL, 'utf8'));
  await alterTables('ENABLE TRIGGER USER');
  const results = await pool.query(
    tableNames.map(name => `SELECT FROM ${name}`).join(';'),
  );
  return tableNames.filter((_, index) => results[index].rowCount === 0);
}

async function createUpgradedDatabase() {
  const databaseUrl = await createTestDatabase({
    migrationCount: FIXTURE_MIGRATION_COUNT,
  });
  const pool = createPool(databaseUrl);
  try {
    const emptyTableNames = await loadFixture(pool).finally(() => pool.end());
    await applyMigrations(databaseUrl);
    return { databaseUrl, emptyTableNames };
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
}

const database = await createUpgradedDatabase();
const server = await startTestServer({
  APP_SECRET: FIXTURE_APP_SECRET,
  DATABASE_URL: database.databaseUrl,
});

afterAll(() => server.stopServer());

function sendRequest(handle, method, path) {
  const request = supertest(server.url)[method](path);
  return request
    .set('Authorization', `Bearer token-of-${handle}`)
    .expect(expectDeclaredSchema);
}

test('has a row in every table of its schema', () => {
  expect(database.emptyTableNames).toEqual([]);
});

test.each([
  ['/me', 'noor', { email: 'noor@example.com', displayName: 'Noor' }],
  [
    `/logs/${LOG_ID}`,
    'ines',
    {
      item: { title: 'Blue' },
      listenedOn: '2024-06-14',
      rating: 9,
      review: 'Timeless 🎸',
    },
  ],
  [`/logs/${PRIVATE_LOG_ID}`, 'ines', { code: 'private_content' }],
  [`/logs/${LOG_ID}/comments`, 'noor', { items: [{ text: 'Agreed' }] }],
  [`/logs/${LOG_ID}/likes`, 'noor', { items: [{ handle: 'ines' }] }],
  [
    `/concerts/${CONCERT_ID}`,
    'ines',
    {
      attendedOn: '2023-09-08',
      performers: ['Arca'],
      experienceRating: 10,
      venueRating: 8,
    },
  ],
  [
    `/lists/${LIST_ID}`,
    'ines',
    { entries: [{ refId: CONCERT_ID, note: 'Unmatched' }] },
  ],
  ['/shared-lists', 'ines', { items: [{ id: LIST_ID }] }],
  [
    '/feed',
    'ines',
    { items: [{ type: 'list' }, { type: 'concert' }, { type: 'log' }] },
  ],
  [
    '/notifications',
    'noor',
    { items: [{ type: 'comment' }, { type: 'like' }, { type: 'follow' }] },
  ],
  ['/blocks', 'noor', { items: [{ handle: 'blake' }] }],
  [
    '/imports',
    'ines',
    { items: [{ fileName: 'history.csv', counts: { existing: 0 } }] },
  ],
  ['/sync', 'ines', { items: [{ entity: 'bookmarks' }, { entity: 'logs' }] }],
  ['/catalog/search?q=rivre', 'ines', { items: [{ title: 'River' }] }],
  ['/venues?q=elysee', 'ines', { items: [{ name: 'Élysée Montmartre' }] }],
  ['/users?q=noo', 'ines', { items: [{ handle: 'noor' }] }],
])('serves %s to %s', async (path, handle, expectedBody) => {
  const response = await sendRequest(handle, 'get', path);

  expect(response.body).toMatchObject(expectedBody);
});

test('pulls the tombstone of a deleted log', async () => {
  const response = await sendRequest('noor', 'get', '/sync');

  expect(response.body.items).toContainEqual({
    entity: 'logs',
    id: DELETED_LOG_ID,
    row: null,
  });
});

test('serves the stored avatar', async () => {
  const { body: account } = await sendRequest('noor', 'get', '/me');

  const response = await supertest(account.avatarUrl).get('');

  expect(response.status).toBe(200);
});

test.each([
  [
    '/auth/login',
    { email: 'noor@example.com', password: 'a long and unusual phrase' },
    { user: { handle: 'noor' } },
  ],
  [
    '/contacts/match',
    { hashes: ['ab'.repeat(32)] },
    { items: [{ handle: 'noor' }] },
  ],
  [
    '/catalog',
    { kind: 'album', title: 'blue', artistName: 'joni mitchell' },
    { title: 'Blue', year: 1971 },
  ],
  [
    '/venues',
    { name: 'elysee montmartre', city: 'paris' },
    { name: 'Élysée Montmartre' },
  ],
])('matches a stored hash in POST %s', async (path, body, expectedBody) => {
  const response = await sendRequest('ines', 'post', path).send(body);

  expect(response.body).toMatchObject(expectedBody);
});
