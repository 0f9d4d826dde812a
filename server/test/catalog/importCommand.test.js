import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { server } from '../support/api.js';
import { buildRelease } from './discogsXml.js';
import { fixtureDirectory, writeFixture } from './support.js';

function runImportCommand(fileName) {
  const packageDirectory = path.join(import.meta.dirname, '../..');
  return promisify(execFile)(
    'npm',
    ['--prefix', packageDirectory, 'run', 'catalog:import', '--', fileName],
    {
      cwd: fixtureDirectory,
      env: { ...process.env, DATABASE_URL: server.config.databaseUrl },
    },
  );
}

test("prints the summary for a path relative to the caller's directory", async () => {
  await writeFixture(
    'releases.xml.gz',
    gzipSync(`<releases>${buildRelease()}</releases>`),
  );

  const { stdout } = await runImportCommand('releases.xml.gz');

  expect(stdout).toContain(
    'Read 1 record: added 1 artist, 1 album, 1 song; took over 0 manual items',
  );
});

test('exits with code 1 for a missing file', async () => {
  await expect(runImportCommand('missing.csv')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('missing.csv: the file does not exist'),
  });
});
