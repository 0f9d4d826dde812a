import path from 'node:path';
import { noop } from 'lodash-es';
import { runner } from 'node-pg-migrate';

/** Applies the first `count` pending migrations and returns their names. */
export async function applyMigrations(databaseUrl, count = Infinity) {
  const migrations = await runner({
    databaseUrl,
    dir: path.join(import.meta.dirname, '../../migrations'),
    direction: 'up',
    count,
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: noop,
  });
  return migrations.map(migration => migration.name);
}
