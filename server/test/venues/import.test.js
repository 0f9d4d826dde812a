import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { importVenueFile } from '../../src/venues/importVenueFile.js';
import { server } from '../support/api.js';

const COMMAND_PATH = path.join(
  import.meta.dirname,
  '../../src/cli/importVenues.js',
);

async function importCsvText(text) {
  const directory = await mkdtemp(path.join(tmpdir(), 'venues-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'venues.csv');
  await writeFile(filePath, text);
  return importVenueFile(server.db, filePath);
}

test('the command adds every starter venue by default', async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [COMMAND_PATH],
    {
      env: { DATABASE_URL: server.config.databaseUrl },
    },
  );

  expect(stdout).toMatch(/^Added (\d{3}) of \1 venues/);
});

test('adds only the venues that are missing', async () => {
  await importCsvText('name,city\nCafé Wilhelmina,Eindhoven\n');

  const summary = await importCsvText(
    'name,city\ncafe wilhelmina,EINDHOVEN\nDynamo,Eindhoven\n',
  );

  expect(summary).toEqual({ rowCount: 2, createdCount: 1 });
});

test('names the line of an invalid row', async () => {
  const result = importCsvText('name,city\nVera,Groningen\nSimplon,\n');

  await expect(result).rejects.toThrow(/^line 3: city/);
});
