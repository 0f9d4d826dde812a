import { setImmediate } from 'node:timers/promises';
import { compact, maxBy, snakeCase, times } from 'lodash-es';
import { Problem } from '../../http/problems.js';
import {
  CsvSyntaxError,
  isDataRow,
  listHeaderCandidates,
  parseRecords,
} from '../../lib/csv.js';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT, MAX_ROW_NUMBER } from '../limits.js';
import { isKnownColumn } from './fields.js';
import { containsRows, hasLiteralQuotes } from './quotes.js';

const NUMBER_OR_DATE = /^\d[\d\s.,/:-]*$/;
const CELL_CONTENT = /[^\s,;|]/;

function hasNumberOrDate({ cells }) {
  return cells.some(cell => NUMBER_OR_DATE.test(cell));
}

function countKnownColumns({ columns }) {
  return columns.filter(isKnownColumn).length;
}

/** One known name can also be a value, such as Album in a column of types. */
function isKnownHeader(candidate) {
  const isLikelyHeader =
    candidate.lineIndex === 0 && !hasNumberOrDate(candidate);
  return countKnownColumns(candidate) >= (isLikelyHeader ? 1 : 2);
}

function countFilledCells({ cells }) {
  return compact(cells).length;
}

/** Returns the first line with several cells, unless it holds data. */
function findUnknownHeader(candidates) {
  const firstCandidate = candidates.find(
    candidate => countFilledCells(candidate) > 1,
  );
  const header = maxBy(
    candidates.filter(
      candidate => candidate.lineIndex === firstCandidate?.lineIndex,
    ),
    countFilledCells,
  );
  return header && !hasNumberOrDate(header) ? header : undefined;
}

function findHeader(text) {
  const candidates = [...listHeaderCandidates(text)];
  const bestCandidate = maxBy(candidates, countKnownColumns);
  const header = isKnownHeader(bestCandidate)
    ? bestCandidate
    : findUnknownHeader(candidates);
  if (!header) {
    const detail =
      'file must have a header row that names its columns, such as Artist, Album, Rating';
    throw new Problem('missing_header', detail);
  }
  return header;
}

/** A spreadsheet can save a million blank rows after the data. The first blank chunk stays because it ends the last row. */
function dropTrailingBlankRows(textChunks) {
  const firstBlankIndex =
    textChunks.findLastIndex(text => CELL_CONTENT.test(text)) + 1;
  return textChunks.slice(0, firstBlankIndex + 1);
}

async function* yieldBetweenChunks(textChunks) {
  for (const text of textChunks) {
    await setImmediate();
    yield text;
  }
}

async function readRows([leadingText, ...otherChunks], header) {
  const records = parseRecords(
    leadingText,
    yieldBetweenChunks(otherChunks),
    header,
  );
  const rows = [];
  // A cell with line breaks spans several lines but one row of a spreadsheet.
  let rowNumber = header.lineIndex + 1;
  try {
    for await (const { cells, isUnterminated } of records) {
      if (isDataRow(cells, header)) {
        const isIncomplete =
          isUnterminated && cells.length < header.cells.length;
        const cellWithRows = cells.find(cell => containsRows(cell, header));
        rows.push({ rowNumber, cells, isIncomplete, cellWithRows });
      }
      if (rows.length > MAX_ROW_COUNT || rowNumber > MAX_ROW_NUMBER) {
        throw new Problem(
          'too_many_rows',
          `file must have at most ${MAX_ROW_COUNT} rows, or ${MAX_ROW_NUMBER} with blank rows`,
        );
      }
      rowNumber++;
    }
  } catch (error) {
    throw error instanceof CsvSyntaxError
      ? new Problem('malformed_csv', error.message, {
          extensions: { rowNumber },
        })
      : error;
  }
  return rows;
}

function countColumns(rows) {
  const columnCount = rows.reduce(
    (count, { cells }) => Math.max(count, cells.findLastIndex(Boolean) + 1),
    0,
  );
  if (columnCount > MAX_COLUMN_COUNT) {
    const detail = `file must have at most ${MAX_COLUMN_COUNT} columns, received ${columnCount}`;
    throw new Problem('too_many_columns', detail);
  }
  return columnCount;
}

/**
 * Returns the data rows of a CSV file, with the name of each column as written
 * (`columnNames`) and in snake_case (`columns`). An unnamed column has an empty name.
 */
export async function readTable(textChunks) {
  const header = findHeader(textChunks[0]);
  const rows = await readRows(dropTrailingBlankRows(textChunks), {
    ...header,
    hasLiteralQuotes: hasLiteralQuotes(textChunks, header),
  });
  if (rows.length === 0) {
    throw new Problem('empty_file', 'file has no rows below its header');
  }
  const columnNames = times(
    countColumns([header, ...rows]),
    index => header.cells[index]?.trim() ?? '',
  );
  return {
    headerRowNumber: header.lineIndex + 1,
    headerCellCount: header.cells.length,
    columnNames,
    columns: columnNames.map(snakeCase),
    rows,
  };
}
