import { pino } from 'pino';
import { runCommand } from './cli/runCommand.js';
import { loadConfig } from './config.js';
import { createPool } from './db/pool.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { startServer, waitForTerminationSignal } from './startServer.js';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = pino();
  const { url, stopServer } = await startServer({
    config,
    logger,
    mailer: createSmtpMailer(config),
    pool: createPool(config.databaseUrl),
  });
  logger.info(`Listening on ${url}`);
  await waitForTerminationSignal();
  await stopServer();
});
