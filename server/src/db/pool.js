import { noop } from 'lodash-es';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
/** A new connection has to parse and plan every statement again. */
const IDLE_TIMEOUT_MS = 3 * 60 * 1000;

const types = new pg.TypeOverrides();
// The default parser converts a date to midnight in the time zone of the process.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// JIT compilation takes longer than any of the statements that would trigger it.
const SESSION_SETTINGS_STATEMENT = `
  SELECT set_config('jit', 'off', false),
         set_config('earmark.public_url', $1, false)
`;

/** `publicUrl` is the prefix of the avatar URLs that statements return. */
export function createPool(databaseUrl, publicUrl = '') {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    onConnect: client => client.query(SESSION_SETTINGS_STATEMENT, [publicUrl]),
    types,
  });
  // A lost connection emits `error`, which ends the process when it has no listener.
  // The pool replaces the connection, and any query on it rejects with the same error.
  pool.on('error', noop);
  pool.on('connect', client => client.on('error', noop));
  return pool;
}
