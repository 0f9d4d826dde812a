import path from 'node:path';
import { loadDatabaseUrl } from '../config.js';
import { createDatabase } from '../db/database.js';
import { createPool } from '../db/pool.js';
import {
  importVenueFile,
  STARTER_VENUES_PATH,
} from '../venues/importVenueFile.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage: npm run venues:import -- [FILE]
FILE is a CSV file with the columns name and city. The default is data/venues.csv.`;

await runCommand(async () => {
  const [fileArgument = STARTER_VENUES_PATH, ...extraArguments] =
    process.argv.slice(2);
  if (fileArgument === '--help') {
    console.log(USAGE);
    return;
  }
  if (extraArguments.length > 0) {
    throw new Error(USAGE);
  }
  // npm sets INIT_CWD to the directory of the caller.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
  const pool = createPool(loadDatabaseUrl(process.env));
  try {
    const summary = await importVenueFile(createDatabase(pool), filePath);
    console.log(`Added ${summary.createdCount} of ${summary.rowCount} venues`);
  } finally {
    await pool.end();
  }
});
