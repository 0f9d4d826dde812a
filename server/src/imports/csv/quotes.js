import { LINE_BREAK } from '../../lib/csv.js';
import { MAX_ROW_NUMBER } from '../limits.js';

/** As in `"Weird Al" Yankovic`, which is not valid quoting. */
const TEXT_AFTER_QUOTES = /(^|\t)"[^"\t\r\n]+" *[^"\s]/m;
/** A spreadsheet doubles the quotes within a cell, and quotes a cell that has a comma. */
const SPREADSHEET_QUOTING = /""|(^|\t)"[^",\t\r\n]*,[^"\t\r\n]*"(\t|$)/m;

function hasHeaderCellCount(line, { cells, delimiter }) {
  return line.split(delimiter, cells.length + 1).length === cells.length;
}

/** Returns whether the quotes of the file are text. Many programs write tab-delimited files without quoting. */
export function hasLiteralQuotes(textChunks, header) {
  if (header.delimiter !== '\t') {
    return false;
  }
  const text = textChunks.join('').slice(header.offset);
  const lines = text.split(LINE_BREAK, MAX_ROW_NUMBER).filter(Boolean);
  if (lines[0].includes('"')) {
    return false;
  }
  const hasOneRowPerLine = lines.every(line =>
    hasHeaderCellCount(line, header),
  );
  return (
    TEXT_AFTER_QUOTES.test(text) ||
    (hasOneRowPerLine && !SPREADSHEET_QUOTING.test(text))
  );
}

/** Returns whether a later line of `cell` looks like a row that a stray quote joined to it. */
export function containsRows(cell, header) {
  const [, ...laterLines] = cell.split(LINE_BREAK);
  // In prose, a space follows a comma or semicolon.
  const isRow = line =>
    hasHeaderCellCount(line, header) && !line.includes(`${header.delimiter} `);
  return laterLines.some(isRow);
}
