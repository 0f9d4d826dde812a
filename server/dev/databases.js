import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Calls `callback(client)` on the `postgres` database of the server in `databaseUrl`. */
export async function runOnServer(databaseUrl, callback) {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ${cause.message || cause.code}\n` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/earmark_dev for a role with CREATEDB.',
      { cause },
    );
  }
  try {
    await callback(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  return runOnServer(databaseUrl, async client => {
    const { rowCount } = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
      );
    }
  });
}

export function dropDatabase(databaseUrl) {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runOnServer(databaseUrl, client =>
    client.query(`DROP DATABASE IF EXISTS ${name}`),
  );
}
