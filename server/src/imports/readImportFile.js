import { Problem } from '../http/problems.js';
import { decodeUtf8 } from '../lib/decodeUtf8.js';
import { readCsvFile } from './csv/readCsvFile.js';
import { MAX_CSV_BYTES } from './limits.js';
import { readBackup } from './readBackup.js';

/** The first chunk must contain the header, and parsing one chunk blocks the event loop. */
const CHUNK_BYTES = 16 * 1024;
const SIGNATURE_BYTES = 4;
/** Also the signature of .xlsx, .ods and .numbers files. */
const ZIP_SIGNATURE = '504b0304';
const XLS_SIGNATURE = 'd0cf11e0';
const JSON_START = /^\s*(\[\s*)?\{\s*["}]/;

function assertNotArchive({ buffer, originalname }) {
  const signature = buffer.toString('hex', 0, SIGNATURE_BYTES);
  if (signature === ZIP_SIGNATURE && /\.zip$/i.test(originalname)) {
    const detail =
      'file is a zip archive; extract it and import one file at a time';
    throw new Problem('zip_file', detail);
  }
  if (signature === ZIP_SIGNATURE || signature === XLS_SIGNATURE) {
    const detail = 'file is a spreadsheet workbook; save it as CSV UTF-8';
    throw new Problem('spreadsheet_file', detail);
  }
}

function* splitBuffer(buffer) {
  for (let offset = 0; offset < buffer.length; offset += CHUNK_BYTES) {
    yield buffer.subarray(offset, offset + CHUNK_BYTES);
  }
}

async function decodeChunks(buffer) {
  const textChunks = [];
  try {
    for await (const text of decodeUtf8(splitBuffer(buffer))) {
      textChunks.push(text);
    }
  } catch (cause) {
    throw new Problem('not_utf8', cause.message, { cause });
  }
  return textChunks;
}

/**
 * Returns `{ description, history, notices }` without reading the database.
 * `description` has the fields of an ImportPreview that depend only on the file.
 * `history` is null while the file cannot be read without more `options`.
 */
export async function readImportFile(file, options) {
  assertNotArchive(file);
  const isJson = JSON_START.test(file.buffer.toString('utf8', 0, CHUNK_BYTES));
  if (!isJson && file.buffer.length > MAX_CSV_BYTES) {
    const detail = `a CSV file must be at most ${MAX_CSV_BYTES} bytes, received ${file.buffer.length}`;
    throw new Problem('payload_too_large', detail);
  }
  const textChunks = await decodeChunks(file.buffer);
  if (textChunks.every(text => text.trim() === '')) {
    throw new Problem('empty_file', 'file is empty');
  }
  return isJson
    ? readBackup(textChunks.join(''), options)
    : readCsvFile(textChunks, options);
}
