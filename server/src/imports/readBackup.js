import {
  BACKUP_FORMAT,
  BACKUP_ROW_SCHEMAS,
  BACKUP_VERSION,
} from '../exports/backupSchemas.js';
import { Problem } from '../http/problems.js';
import { parseInput } from '../http/validation.js';
import { mapInBatches } from '../lib/batches.js';
import { createHistory } from './history.js';
import { MAX_BACKUP_OBJECT_COUNT } from './limits.js';

/** Bounds the memory of JSON.parse, which depends on the object count more than on the length. */
function assertObjectCount(text) {
  const openingBracket = /[{[]/g;
  for (let count = 1; openingBracket.test(text); count++) {
    if (count > MAX_BACKUP_OBJECT_COUNT) {
      const detail = `a JSON file must have at most ${MAX_BACKUP_OBJECT_COUNT} objects and arrays`;
      throw new Problem('too_many_rows', detail);
    }
  }
}

function parseDocument(text) {
  assertObjectCount(text);
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Problem(
      'invalid_backup',
      'file is not valid JSON; it may be truncated',
      { cause },
    );
  }
}

function assertSupportedFormat({ format, version }) {
  if (format !== BACKUP_FORMAT || !Number.isInteger(version)) {
    const detail = `a JSON file must have the format "${BACKUP_FORMAT}" and a version`;
    throw new Problem('unsupported_file', detail);
  }
  if (version > BACKUP_VERSION) {
    const detail = `version must be at most ${BACKUP_VERSION}, received ${version}`;
    throw new Problem('unsupported_version', detail);
  }
}

function parseRows(document, name) {
  if (!Array.isArray(document[name])) {
    const detail = `${name} must be an array, received type ${typeof document[name]}`;
    throw new Problem('invalid_backup', detail);
  }
  return mapInBatches(document[name], (row, index) => {
    try {
      return {
        ...parseInput(BACKUP_ROW_SCHEMAS[name], row, 'row'),
        rowNumber: null,
      };
    } catch (cause) {
      throw new Problem(
        'invalid_backup',
        `${name}[${index}]: ${cause.message}`,
        { cause },
      );
    }
  });
}

/** Returns the result of `readImportFile` for the JSON file of an export. */
export async function readBackup(text, options) {
  const document = parseDocument(text);
  assertSupportedFormat(document);
  const history = createHistory();
  for (const name of Object.keys(BACKUP_ROW_SCHEMAS)) {
    history[name] = await parseRows(document, name);
  }
  const description = {
    format: 'earmark_json',
    hasVisibility: true,
    headerRowNumber: null,
    columns: [],
    fields: [],
    missingFields: [],
    options,
    questions: [],
  };
  return { description, history, notices: [] };
}
