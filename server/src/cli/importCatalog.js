import { throttle } from 'lodash-es';
import { importCatalogFile } from '../catalog/import/importCatalogFile.js';
import { resolveFileArgument } from './resolveFileArgument.js';
import { runCommand } from './runCommand.js';
import { runWithPool } from './runWithPool.js';

const USAGE = `Usage: npm run catalog:import -- FILE...
FILE is a Discogs masters or releases dump (.xml, .xml.gz) or a catalog CSV file.`;
const PROGRESS_INTERVAL_MS = 2000;

function formatCount(count, noun) {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

function formatSummary({ recordCount, createdCounts, mergedManualItemCount }) {
  const formattedCounts = Object.entries(createdCounts).map(([kind, count]) =>
    formatCount(count, kind),
  );
  return `${formatCount(recordCount, 'record')}: added ${formattedCounts.join(', ')}; took over ${formatCount(mergedManualItemCount, 'manual item')}`;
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
  await runWithPool(async pool => {
    for (const fileArgument of fileArguments) {
      await importFile(pool, resolveFileArgument(fileArgument));
    }
  });
});
