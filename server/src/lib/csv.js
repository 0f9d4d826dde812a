import { parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { noop, snakeCase, zipObject } from 'lodash-es';
import { decodeUtf8 } from './text.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LINE_BREAK = /\r\n|\n|\r/;
const MAX_HEADER_LINE_NUMBER = 20;
const MAX_RECORD_LENGTH = 100_000;
const PARSER_OPTIONS = {
  max_record_size: MAX_RECORD_LENGTH,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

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

/** Finds the first line that has every required column, with any of the delimiters. */
function findHeader(text, requiredColumns) {
  if (text.trim() === '') {
    throw new Error('the file is empty');
  }
  const lines = text.split(LINE_BREAK, MAX_HEADER_LINE_NUMBER);
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = parseSync(line, {
        ...PARSER_OPTIONS,
        delimiter,
        skip_records_with_error: true,
      });
      const columns = cells.map(snakeCase);
      if (requiredColumns.every(column => columns.includes(column))) {
        return { columns, delimiter, lineIndex, offset: text.indexOf(line) };
      }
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
async function* parseRecords(leadingText, textChunks, header) {
  const records = [];
  let lineNumber = header.lineIndex + 1;
  const parser = parse({
    ...PARSER_OPTIONS,
    delimiter: header.delimiter,
    on_record: cells => {
      records.push({ cells: cells.map(cell => cell.trim()), lineNumber });
      lineNumber += cells.join().split(LINE_BREAK).length;
    },
  }).on('error', noop);

  function* drainRecords() {
    yield* records.splice(0);
    if (parser.errored) {
      throw new Error(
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

function assertCellCount({ cells, lineNumber, isUnterminated }, columns) {
  const counts = `line ${lineNumber} has ${cells.length} values for ${columns.length} columns`;
  if (cells.slice(columns.length).some(Boolean)) {
    throw new Error(`${counts}; quote values that contain the delimiter`);
  }
  if (isUnterminated && cells.length < columns.length) {
    throw new Error(`${counts} and no line break; the file may be truncated`);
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
      const isHeader = columns.every(
        (column, index) => snakeCase(cells[index]) === column,
      );
      if (!isHeader && cells.some(Boolean)) {
        assertCellCount(record, columns);
        const paddedCells = columns.map((column, index) => cells[index] ?? '');
        yield { lineNumber, values: zipObject(columns, paddedCells) };
      }
    }
  } finally {
    await textChunks.return();
  }
}
