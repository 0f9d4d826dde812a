import { pino } from 'pino';
import { runCommand } from '../src/cli/runCommand.js';
import { createDatabase } from '../src/db/database.js';
import { applyMigrations } from '../src/db/migrate.js';
import { createPool } from '../src/db/pool.js';
import { createStoredPushSender } from '../src/notifications/storedPushSender.js';
import { startServer, waitForTerminationSignal } from '../src/startServer.js';
import { loadDevelopmentConfig } from './config.js';
import { createDatabaseIfMissing } from './databases.js';
import { createFakeMailer } from './fakeMailer.js';
import { seedDatabase } from './seed/seedDatabase.js';

function printMessage({ to, subject }) {
  console.log(`Mail to ${to}: ${subject}`);
}

await runCommand(async () => {
  const config = loadDevelopmentConfig();
  await createDatabaseIfMissing(config.databaseUrl);
  await applyMigrations(config.databaseUrl);
  const pool = createPool(config.databaseUrl, config.publicUrl);
  await seedDatabase(pool);

  const { url, stopServer } = await startServer({
    config,
    pool,
    logger: pino({ level: 'warn' }),
    mailer: createFakeMailer({ onMessage: printMessage }),
    pushSender: createStoredPushSender(createDatabase(pool)),
  });
  console.log(`API: ${url}`);
  console.log('Test logins: dev/README.md. Sign-in codes are printed here.');
  await waitForTerminationSignal();
  await stopServer();
});
