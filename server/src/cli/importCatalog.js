import path from 'node:path';
import { throttle } from 'lodash-es';
import { importCatalogFile } from '../catalog/import/importCatalogFile.js';
import { loadDatabaseUrl } from '../config.js';
import { createPool } from '../db/pool.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage: npm run catalog:import -- FILE...
FILE is a Discogs masters or releases dump (.xml, .xml.gz) or a catalog CSV file.`;
const PROGRESS_INTERVAL_MS = 2000;

function formatCount(count, noun) {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

function formatSummary({ recordCount, createdCounts, takeoverCount }) {
  const created = Object.entries(createdCounts).map(([kind, count]) =>
    formatCount(count, kind),
  );
  return `${formatCount(recordCount, 'record')}: added ${created.join(', ')}; took over ${formatCount(takeoverCount, 'manual item')}`;
}

function printProgress({ recordCount, fractionRead }) {
  console.log(
    `  ${Math.floor(100 * fractionRead)}%, ${formatCount(recordCount, 'record')}`,
  );
}

async function importFile(pool, filePath) {
  console.log(`Importing ${filePath}`);
  const onProgress = throttle(printProgress, PROGRESS_INTERVAL_MS, {
    trailing: false,
  });
  try {
    const summary = await importCatalogFile(pool, filePath, onProgress);
    console.log(`  Read ${formatSummary(summary)}`);
  } catch (error) {
    console.log(`  Stopped after ${formatSummary(error.summary)}`);
    throw error;
  }
}

await runCommand(async () => {
  const fileArguments = process.argv.slice(2);
  if (fileArguments.includes('--help')) {
    console.log(USAGE);
    return;
  }
  if (fileArguments.length === 0) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the package directory and sets INIT_CWD to the directory of the caller.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();
  const pool = createPool(loadDatabaseUrl(process.env));
  try {
    for (const fileArgument of fileArguments) {
      await importFile(pool, path.resolve(baseDirectory, fileArgument));
    }
  } finally {
    await pool.end();
  }
});
