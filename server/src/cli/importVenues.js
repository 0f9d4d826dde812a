import { createDatabase } from '../db/database.js';
import {
  importVenueFile,
  STARTER_VENUES_PATH,
} from '../venues/importVenueFile.js';
import { resolveFileArgument } from './resolveFileArgument.js';
import { runCommand } from './runCommand.js';
import { runWithPool } from './runWithPool.js';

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
  const summary = await runWithPool(pool =>
    importVenueFile(createDatabase(pool), resolveFileArgument(fileArgument)),
  );
  console.log(`Added ${summary.createdCount} of ${summary.rowCount} venues`);
});
