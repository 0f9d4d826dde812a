import { loadDatabaseUrl } from '../config.js';
import { applyMigrations } from '../db/migrate.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const names = await applyMigrations(loadDatabaseUrl(process.env));
  names.forEach(name => console.log(`Applied ${name}`));
  console.log('The database is up to date.');
});
