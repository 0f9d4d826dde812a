import sql, { raw } from 'sql-template-tag';
import { server } from './api.js';

/** Returns the names of the tables in which any column of any row contains `text`. */
export async function findTablesContaining(text) {
  const tables = await server.db.getRows(sql`
    SELECT tablename AS name
    FROM pg_tables
    WHERE schemaname = 'public'
  `);
  const names = [];
  for (const { name } of tables) {
    const rowCount = await server.db.execute(sql`
      SELECT
      FROM ${raw(name)} AS scanned
      WHERE strpos(scanned::text, ${text}) > 0
    `);
    if (rowCount > 0) {
      names.push(name);
    }
  }
  return names;
}
