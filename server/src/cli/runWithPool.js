import { loadDatabaseUrl } from '../config.js';
import { createPool } from '../db/pool.js';

/** Returns the result of `callback(pool)` for the database in DATABASE_URL, and closes the pool. */
export async function runWithPool(callback) {
  const pool = createPool(loadDatabaseUrl(process.env), process.env.PUBLIC_URL);
  try {
    return await callback(pool);
  } finally {
    await pool.end();
  }
}
