import { pino } from 'pino';
import { runCommand } from './cli/runCommand.js';
import { loadConfig } from './config.js';
import { createDatabase } from './db/database.js';
import { createPool } from './db/pool.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { createStoredPushSender } from './notifications/storedPushSender.js';
import { startServer, waitForTerminationSignal } from './startServer.js';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = pino();
  const pool = createPool(config.databaseUrl, config.publicUrl);
  const { url, stopServer } = await startServer({
    config,
    logger,
    mailer: createSmtpMailer(config),
    pool,
    pushSender: createStoredPushSender(createDatabase(pool)),
  });
  const terminationSignal = waitForTerminationSignal();
  logger.info(`Listening on ${url}`);
  await terminationSignal;
  logger.info('Shutting down after the requests in progress');
  await stopServer();
});
