import { randomBytes } from 'node:crypto';
import { pino } from 'pino';
import { loadDevelopmentConfig } from '../../dev/config.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databases.js';
import { createFakeMailer } from '../../dev/fakeMailer.js';
import { createDatabase } from '../../src/db/database.js';
import { applyMigrations } from '../../src/db/migrate.js';
import { createPool } from '../../src/db/pool.js';
import { startServer } from '../../src/startServer.js';

/** Creates a migrated database with a random name and returns its URL. */
export async function createTestDatabase() {
  const databaseUrl = replaceDatabaseName(
    loadDevelopmentConfig().databaseUrl,
    `earmark_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  await applyMigrations(databaseUrl);
  return databaseUrl;
}

/** Starts the API on a free loopback port, with a database that `stopServer` drops. */
export async function startTestServer() {
  const config = loadDevelopmentConfig({
    DATABASE_URL: await createTestDatabase(),
    HOST: '127.0.0.1',
    PORT: '0',
    // Tests set the client address with X-Forwarded-For.
    TRUST_PROXY: '1',
  });
  const dependencies = {
    config,
    logger: pino({ level: 'error' }),
    mailer: createFakeMailer(),
    pool: createPool(config.databaseUrl),
  };
  const server = await startServer(dependencies);
  return {
    ...dependencies,
    db: createDatabase(dependencies.pool),
    url: server.url,
    async stopServer() {
      await server.stopServer();
      await dropDatabase(config.databaseUrl);
    },
  };
}
