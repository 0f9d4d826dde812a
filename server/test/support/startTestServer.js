import { randomBytes } from 'node:crypto';
import { pino } from 'pino';
import { loadDevelopmentConfig } from '../../dev/config.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databases.js';
import { createFakeMailer } from '../../dev/fakeMailer.js';
import { createFakePushSender } from '../../dev/fakePushSender.js';
import { createDatabase } from '../../src/db/database.js';
import { applyMigrations } from '../../src/db/migrate.js';
import { createPool } from '../../src/db/pool.js';
import { createStoredPushSender } from '../../src/notifications/storedPushSender.js';
import { serveApi, startListener } from '../../src/startServer.js';

/** Creates a migrated database with a random name and returns its URL. */
export async function createTestDatabase({ migrationCount } = {}) {
  const databaseUrl = replaceDatabaseName(
    loadDevelopmentConfig().databaseUrl,
    `earmark_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  await applyMigrations(databaseUrl, migrationCount);
  return databaseUrl;
}

/** Starts the API on a free loopback port, with a database that `stopServer` drops. */
export async function startTestServer(environment = {}) {
  const databaseUrl = environment.DATABASE_URL ?? (await createTestDatabase());
  const listener = await startListener({ host: '127.0.0.1', port: 0 });
  const config = loadDevelopmentConfig({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: listener.url,
    // Tests set the client address with X-Forwarded-For.
    TRUST_PROXY: '1',
    ...environment,
  });
  const pool = createPool(config.databaseUrl, config.publicUrl);
  const db = createDatabase(pool);
  const dependencies = {
    config,
    logger: pino({ level: 'error' }),
    mailer: createFakeMailer(),
    pool,
    pushSender: createFakePushSender(createStoredPushSender(db)),
  };
  const server = serveApi(listener, dependencies);
  return {
    ...dependencies,
    db,
    url: server.url,
    async stopServer() {
      await server.stopServer();
      await dropDatabase(config.databaseUrl);
    },
  };
}
