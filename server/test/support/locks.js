import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { server } from './api.js';

const LOCK_WAIT_TIMEOUT_MS = 10_000;

function countBlockedConnections() {
  return server.db.execute(sql`
    SELECT
    FROM pg_stat_activity
    WHERE datname = current_database()
      AND wait_event_type = 'Lock'
  `);
}

/** Resolves when `connectionCount` connections to the test database wait for a lock. */
export async function waitForBlockedConnections(connectionCount) {
  await expect
    .poll(countBlockedConnections, { timeout: LOCK_WAIT_TIMEOUT_MS })
    .toBe(connectionCount);
}
