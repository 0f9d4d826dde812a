import { open } from 'node:fs/promises';
import { extname } from 'node:path';
import { pipeline } from 'node:stream';
import { constants, createGunzip } from 'node:zlib';
import { noop, uniq } from 'lodash-es';
import { createDatabase } from '../../db/database.js';
import { isTransientDatabaseError } from '../../db/errors.js';
import { readCsvEntries } from './csvReader.js';
import { saveCsvEntries } from './csvWriter.js';
import { readDiscogsRecords } from './discogsReader.js';
import { saveDiscogsRecords } from './discogsWriter.js';
import { refreshCatalog } from './refreshCatalog.js';
import { runWithImportLock } from './transactions.js';

/** The number of records and tracks in one batch. */
const BATCH_SIZE = 10_000;
/** A parsed name is a slice that keeps the surrounding XML text in memory. */
const MAX_BATCH_XML_LENGTH = 10_000_000;

const FORMATS = [
  {
    fileNamePattern: /\.xml(\.gz)?$/i,
    readRecords: readDiscogsRecords,
    saveRecords: saveDiscogsRecords,
  },
  {
    fileNamePattern: /\.(csv|tsv|txt)$/i,
    readRecords: readCsvEntries,
    saveRecords: saveCsvEntries,
  },
];

const MESSAGES_BY_ERROR_CODE = {
  EACCES: 'permission to read the file is denied',
  EISDIR: 'the path is a directory',
  ENOENT: 'the file does not exist',
  Z_DATA_ERROR: 'the file is not valid gzip data',
  '42P01': 'the database has no catalog tables; run `npm run migrate`',
};

function describeError(error) {
  const message = error.message || error.code;
  if (isTransientDatabaseError(error)) {
    return `the database is unavailable (${message}); repeat the command to resume`;
  }
  return MESSAGES_BY_ERROR_CODE[error.code] ?? message;
}

function selectFormat(filePath) {
  const format = FORMATS.find(({ fileNamePattern }) =>
    fileNamePattern.test(filePath),
  );
  if (!format) {
    throw new Error(
      `the extension must be .xml, .xml.gz, .csv, .tsv or .txt, received "${extname(filePath)}"`,
    );
  }
  return format;
}

function decompressStream(fileStream) {
  // Z_SYNC_FLUSH outputs all data of a truncated file. The XML reader reports the truncation.
  const gunzip = createGunzip({
    finishFlush: constants.Z_SYNC_FLUSH,
  });
  return pipeline(fileStream, gunzip, noop);
}

async function* groupIntoBatches(records) {
  let batch = [];
  let size = 0;
  let xmlLength = 0;
  try {
    for await (const record of records) {
      batch.push(record);
      size += 1 + (record.tracks?.length ?? 0);
      xmlLength += record.xmlLength ?? 0;
      if (size >= BATCH_SIZE || xmlLength >= MAX_BATCH_XML_LENGTH) {
        yield batch;
        batch = [];
        size = 0;
        xmlLength = 0;
      }
    }
  } catch (error) {
    yield batch;
    throw error;
  }
  yield batch;
}

/** Saves the batches in order, and reads the next one while the database is busy. */
async function saveBatches(batches, saveBatch) {
  let pendingSave;
  try {
    for await (const batch of batches) {
      await pendingSave;
      if (batch.length > 0) {
        pendingSave = saveBatch(batch);
        // A rejection is thrown by the next await, and must not count as unhandled until then.
        pendingSave.catch(noop);
      }
    }
  } finally {
    await pendingSave;
  }
}

function addToSummary(summary, batch, matches) {
  summary.recordCount += batch.length;
  for (const { item, storedItem } of uniq(matches)) {
    if (storedItem === null) {
      summary.createdCounts[item.kind]++;
    } else if (storedItem.source !== item.source) {
      summary.mergedManualItemCount++;
    }
  }
}

async function importRecords(database, filePath, summary, onProgress) {
  const { readRecords, saveRecords } = selectFormat(filePath);
  const file = await open(filePath);
  const { size } = await file.stat();
  const fileStream = file.createReadStream();
  const byteChunks = /\.gz$/i.test(filePath)
    ? decompressStream(fileStream)
    : fileStream;

  async function saveBatch(batch) {
    const matches = await runWithImportLock(database, () =>
      saveRecords(database, batch),
    );
    addToSummary(summary, batch, matches);
    onProgress({
      recordCount: summary.recordCount,
      fractionRead: fileStream.bytesRead / size,
    });
  }

  try {
    await saveBatches(groupIntoBatches(readRecords(byteChunks)), saveBatch);
  } finally {
    if (summary.recordCount > 0) {
      await refreshCatalog(database);
    }
  }
}

/**
 * Imports a Discogs dump or a catalog CSV file and returns
 * `{ recordCount, createdCounts, mergedManualItemCount }`. An error names the file and the
 * cause, and its `summary` describes the records that were saved before it.
 *
 * @param {import('pg').Pool} pool
 * @param {(progress: { recordCount: number, fractionRead: number }) => void} [onProgress]
 */
export async function importCatalogFile(pool, filePath, onProgress = noop) {
  const summary = {
    recordCount: 0,
    createdCounts: { artist: 0, album: 0, song: 0 },
    mergedManualItemCount: 0,
  };
  try {
    await importRecords(createDatabase(pool), filePath, summary, onProgress);
    return summary;
  } catch (cause) {
    const message = `${filePath}: ${describeError(cause)}`;
    throw Object.assign(new Error(message, { cause }), { summary });
  }
}
