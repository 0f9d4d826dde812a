import { createNotFoundProblem } from '../http/problems.js';
import { mapInBatches } from '../lib/batches.js';
import { getLocalDate } from '../lib/dates.js';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupSchemas.js';
import { encodeCsvArchive } from './csvArchive.js';
import {
  beginSnapshot,
  findBookmarks,
  findComments,
  findConcerts,
  findLists,
  findLogs,
  findProfile,
} from './queries.js';

async function loadBackup(db, userId) {
  await beginSnapshot(db);
  const profile = await findProfile(db, userId);
  if (!profile) {
    throw createNotFoundProblem('user', userId);
  }
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(),
    profile,
    logs: await findLogs(db, userId),
    concerts: await findConcerts(db, userId),
    lists: await findLists(db, userId),
    bookmarks: await findBookmarks(db, userId),
    comments: await findComments(db, userId),
  };
}

async function stringifyProperty(value) {
  if (!Array.isArray(value) || value.length === 0) {
    return JSON.stringify(value);
  }
  const lines = await mapInBatches(value, row => JSON.stringify(row));
  return `[\n${lines.join(',\n')}\n]`;
}

/** Returns `backup` as JSON with one row on each line. */
async function encodeJson(backup) {
  const properties = [];
  for (const [name, value] of Object.entries(backup)) {
    properties.push(`"${name}": ${await stringifyProperty(value)}`);
  }
  return Buffer.from(`{\n${properties.join(',\n')}\n}\n`);
}

const DOWNLOADS = {
  csv: { extension: 'zip', encodeBackup: encodeCsvArchive },
  json: { extension: 'json', encodeBackup: encodeJson },
};

/** Returns the `body` and `headers` of the user's export in `format`. */
export async function downloadExport(db, userId, format) {
  const backup = await db.runTransaction(transaction =>
    loadBackup(transaction, userId),
  );
  const { extension, encodeBackup } = DOWNLOADS[format];
  const fileName = `earmark-${backup.profile.handle}-${getLocalDate(0)}.${extension}`;
  return {
    body: await encodeBackup(backup),
    headers: {
      'Content-Type': `application/${extension}`,
      'Content-Disposition': `attachment; filename="${fileName}"`,
    },
  };
}
