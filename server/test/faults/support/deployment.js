import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll, expect, onTestFinished } from 'vitest';
import { dropDatabase } from '../../../dev/databases.js';
import { createDatabase } from '../../../src/db/database.js';
import { createPool } from '../../../src/db/pool.js';
import { createTestSession } from '../../support/createTestSession.js';
import { startSmtpListener } from '../../support/startSmtpListener.js';
import { createTestDatabase } from '../../support/startTestServer.js';
import { startApiProcess } from './apiProcess.js';

export const POLL_OPTIONS = { timeout: 30_000 };

const APPLICATION_NAME = 'earmark_fault_test';
const API_CONNECTIONS = `
  pg_stat_activity
  WHERE datname = current_database()
    AND application_name = '${APPLICATION_NAME}'
`;

// Vitest evaluates this module once per test file.
const databaseUrl = await createTestDatabase();
const pool = createPool(databaseUrl);
const { smtpUrl, deliveries, stopListener } = await startSmtpListener();
const apiProcesses = [];

afterAll(async () => {
  await Promise.all(apiProcesses.map(api => api.killProcess()));
  stopListener();
  await pool.end();
  await dropDatabase(databaseUrl);
});

/** Starts an API process on the database of the current test file. */
export async function startApi() {
  const api = await startApiProcess({
    APP_SECRET: 'secret-that-the-test-processes-share',
    DATABASE_URL: databaseUrl,
    MAIL_FROM: 'hello@earmark.example',
    PGAPPNAME: APPLICATION_NAME,
    PORT: '0',
    PUBLIC_URL: 'https://earmark.example',
    SMTP_URL: smtpUrl,
    TRUST_PROXY: '0',
  });
  apiProcesses.push(api);
  return api;
}

export function getDeliveredCode(email) {
  const { source } = deliveries.findLast(({ to }) => to.includes(email));
  return source.match(/code is (\d{6})/)[1];
}

/** Creates an account and an item, and returns functions that send its requests to any process. */
export async function createAccount({ url }) {
  const { token, user } = await createTestSession(createDatabase(pool));
  const headers = { Authorization: `Bearer ${token}` };
  const { body: item } = await supertest(url)
    .post('/catalog')
    .set(headers)
    .send({ kind: 'artist', title: 'Björk' })
    .expect(201);
  return {
    id: user.id,
    saveLog: (api, id = randomUUID()) =>
      supertest(api.url)
        .post('/logs')
        .set(headers)
        .send({ id, itemId: item.id, listenedOn: '2024-06-14' }),
    async pullLogIds(api) {
      const response = await supertest(api.url).get('/sync').set(headers);
      return response.body.items
        ?.filter(change => change.entity === 'logs')
        .map(change => change.id)
        .sort();
    },
  };
}

export function terminateApiConnections() {
  return pool.query(`SELECT pg_terminate_backend(pid) FROM ${API_CONNECTIONS}`);
}

async function countBlockedConnections() {
  const { rowCount } = await pool.query(
    `SELECT FROM ${API_CONNECTIONS} AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Sends `request`, a write by `account`, and returns once its transaction waits for a row lock. */
export async function sendBlockedWrite(account, request) {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  await client.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [
    account.id,
  ]);
  const response = request.catch(error => error);
  await expect.poll(countBlockedConnections, POLL_OPTIONS).toBe(1);
  return { response, releaseLock: () => client.query('ROLLBACK') };
}
