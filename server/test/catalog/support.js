import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sql from 'sql-template-tag';
import { afterAll } from 'vitest';
import { importCatalogFile } from '../../src/catalog/import/importCatalogFile.js';
import { createUser, server } from '../support/api.js';

export const CSV_HEADER = 'kind,title,artist,album,year,popularity,art_url';

export const user = await createUser();

export const fixtureDirectory = await mkdtemp(
  path.join(tmpdir(), 'earmark-catalog-'),
);

afterAll(() => rm(fixtureDirectory, { recursive: true }));

export async function clearCatalog() {
  await server.db.execute(
    sql`TRUNCATE catalog_items, catalog_words, discogs_releases, discogs_pending_counts CASCADE`,
  );
}

export async function writeFixture(fileName, content) {
  const filePath = path.join(fixtureDirectory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

export async function importFixture(fileName, content) {
  return importCatalogFile(server.pool, await writeFixture(fileName, content));
}

export function importCsv(...rows) {
  return importFixture('catalog.csv', [CSV_HEADER, ...rows, ''].join('\n'));
}

export function importMasters(...masters) {
  return importFixture('masters.xml', `<masters>${masters.join('')}</masters>`);
}

export function importReleases(...releases) {
  return importFixture(
    'releases.xml',
    `<releases>${releases.join('')}</releases>`,
  );
}

/** Returns the stored rows of `kind`, or of every kind, ordered by title and year. */
export async function listItems(kind) {
  const rows = await server.db.getRows(
    sql`SELECT * FROM catalog_items ORDER BY title, year, kind, source_id`,
  );
  return rows.filter(row => !kind || row.kind === kind);
}

export async function listTitles(kind) {
  return (await listItems(kind)).map(item => item.title);
}

export async function searchItems(q, kind) {
  const response = await user.get('/catalog/search', { q, kind }).expect(200);
  return response.body.items;
}

export async function searchTitles(q, kind) {
  return (await searchItems(q, kind)).map(item => item.title);
}

/** Returns the detail of the first search result. */
export async function findDetail(q, kind) {
  const [item] = await searchItems(q, kind);
  const response = await user.get(`/catalog/${item.id}`).expect(200);
  return response.body;
}
