import { parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { noop, snakeCase, zipObject } from 'lodash-es';
import { decodeUtf8 } from './decodeUtf8.js';

const DELIMITERS = [',', ';', '\t', '|'];
export const LINE_BREAK = /\r\n|\n|\r/;
const LINE_END = /(?<=\n|\r(?!\n))/;
const MAX_HEADER_LINE_NUMBER = 20;
const MAX_RECORD_LENGTH = 100_000;
const PARSER_OPTIONS = {
  max_record_size: MAX_RECORD_LENGTH,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

export class CsvSyntaxError extends Error {}

/** Reads enough text to contain the header and leaves the rest in `textChunks`. */
async function readLeadingText(textChunks) {
  let text = '';
  while (text.length < MAX_RECORD_LENGTH) {
    const { done, value } = await textChunks.next();
    if (done) {
      break;
    }
    text += value;
  }
  return text;
}

/** Returns no cells when the first record of `text` is malformed. */
function parseFirstRecord(text, delimiter) {
  try {
    return parseSync(text, { ...PARSER_OPTIONS, delimiter, to: 1 })[0] ?? [];
  } catch {
    return [];
  }
}

/** Yields, for each of the delimiters, the record that starts on each line that can be the header. */
export function* listHeaderCandidates(text) {
  const leadingText = text.slice(0, MAX_RECORD_LENGTH);
  const lines = leadingText.split(LINE_END, MAX_HEADER_LINE_NUMBER);
  let offset = 0;
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = parseFirstRecord(leadingText.slice(offset), delimiter);
      const columns = cells.map(snakeCase);
      yield { cells, columns, delimiter, lineIndex, offset };
    }
    offset += line.length;
  }
}

/** Finds the first line that has every required column. */
function findHeader(text, requiredColumns) {
  if (text.trim() === '') {
    throw new Error('the file is empty');
  }
  for (const header of listHeaderCandidates(text)) {
    if (requiredColumns.every(column => header.columns.includes(column))) {
      return header;
    }
  }
  throw new Error(
    `the first ${MAX_HEADER_LINE_NUMBER} lines have no header with the columns ${requiredColumns.join(', ')}`,
  );
}

/**
 * Yields `{ cells, lineNumber, isUnterminated }` from the header on. The records are
 * collected by `on_record` because a stream discards its buffer after an error.
 */
export async function* parseRecords(leadingText, textChunks, header) {
  const records = [];
  let lineNumber = header.lineIndex + 1;
  const parser = parse({
    ...PARSER_OPTIONS,
    delimiter: header.delimiter,
    quote: header.hasLiteralQuotes ? false : '"',
    on_record: cells => {
      records.push({ cells: cells.map(cell => cell.trim()), lineNumber });
      lineNumber += cells.join().split(LINE_BREAK).length;
    },
  }).on('error', noop);

  function* drainRecords() {
    yield* records.splice(0);
    if (parser.errored) {
      throw new CsvSyntaxError(
        `line ${lineNumber} has an unclosed or misplaced quote, or more than ${MAX_RECORD_LENGTH} characters`,
        { cause: parser.errored },
      );
    }
  }

  let text = leadingText.slice(header.offset);
  for await (const nextText of textChunks) {
    await new Promise(resolve => parser.write(text, resolve));
    yield* drainRecords();
    text = nextText;
  }
  await new Promise(resolve => parser.end(text, resolve));
  if (!parser.errored && records.length > 0) {
    records.at(-1).isUnterminated = !LINE_BREAK.test(text.at(-1));
  }
  yield* drainRecords();
}

/** Returns false for a blank row and for a repetition of the header. */
export function isDataRow(cells, { columns }) {
  const isHeader = columns.every(
    (column, index) => snakeCase(cells[index]) === column,
  );
  return !isHeader && cells.some(Boolean);
}

function assertCellCount({ cells, lineNumber, isUnterminated }, columns) {
  const countMessage = `line ${lineNumber} has ${cells.length} values for ${columns.length} columns`;
  if (cells.slice(columns.length).some(Boolean)) {
    throw new Error(`${countMessage}; quote values that contain the delimiter`);
  }
  if (isUnterminated && cells.length < columns.length) {
    throw new Error(
      `${countMessage} and no line break; the file may be truncated`,
    );
  }
}

/**
 * Yields `{ lineNumber, values }` for each data row of a UTF-8 CSV file. `values`
 * maps snake_case column names to trimmed strings. Lines above the header, blank
 * rows and repeated headers are skipped.
 *
 * @param {AsyncIterable<Buffer> | Buffer[]} byteChunks
 * @param {string[]} requiredColumns The snake_case names that identify the header.
 */
export async function* readCsvRows(byteChunks, requiredColumns) {
  const textChunks = decodeUtf8(byteChunks);
  try {
    const leadingText = await readLeadingText(textChunks);
    const header = findHeader(leadingText, requiredColumns);
    const { columns } = header;
    for await (const record of parseRecords(leadingText, textChunks, header)) {
      const { cells, lineNumber } = record;
      if (isDataRow(cells, header)) {
        assertCellCount(record, columns);
        const paddedCells = columns.map((column, index) => cells[index] ?? '');
        yield { lineNumber, values: zipObject(columns, paddedCells) };
      }
    }
  } finally {
    await textChunks.return();
  }
}
