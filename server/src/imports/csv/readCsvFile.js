import { compact, uniqBy } from 'lodash-es';
import { mapInBatches } from '../../lib/batches.js';
import { getLocalDate } from '../../lib/dates.js';
import { createHistory } from '../history.js';
import { createExcerpt, createNotice } from '../notices.js';
import { findFormat, SPREADSHEET_FORMAT } from './formats.js';
import { applyMapping, resolveMapping } from './mapping.js';
import { resolveOptions } from './questions.js';
import { readConcerts } from './readConcerts.js';
import { readLists } from './readLists.js';
import { readBookmarks, readLogs } from './readLogs.js';
import { readTable } from './readTable.js';
import { RowReader } from './RowReader.js';

const SAMPLE_VALUE_COUNT = 3;
/** These apply to most rows of a file, so only their first row is listed. */
const FILE_WIDE_REASONS = ['cities_shortened', 'ratings_rounded'];

const READER_BY_KIND = {
  album: readLogs,
  song: readLogs,
  artist: readLogs,
  concert: readConcerts,
  list: readLists,
  bookmark: readBookmarks,
};

function describeColumns({ columnNames, rows }) {
  return columnNames.map((name, index) => ({
    name: createExcerpt(name),
    sampleValues: rows
      .filter(row => row.cells[index])
      .slice(0, SAMPLE_VALUE_COUNT)
      .map(row => createExcerpt(row.cells[index])),
  }));
}

function listIgnoredColumns(columns, mapping, headerRowNumber) {
  return columns
    .filter(
      (column, index) => !mapping[index] && column.sampleValues.length > 0,
    )
    .map(({ name, sampleValues }) =>
      createNotice(headerRowNumber, 'column_ignored', name || sampleValues[0]),
    );
}

async function readHistory(rows, { kind, format, notices }, options) {
  const today = getLocalDate(options.utcOffsetMinutes ?? 0);
  const readers = rows.map(
    row => new RowReader(row, { format, options, today, notices }),
  );
  return createHistory(await READER_BY_KIND[kind](readers, kind));
}

/** Returns the result of `readImportFile` for CSV text. */
export async function readCsvFile(textChunks, requestOptions) {
  const table = await readTable(textChunks);
  const format = findFormat(table.columns);
  const { kind, mapping, fields, missingFields } = resolveMapping(
    table.columns,
    format,
    requestOptions,
  );
  const columns = describeColumns(table);
  const notices = listIgnoredColumns(columns, mapping, table.headerRowNumber);
  const context = { table, format, kind, mapping, notices };

  const rows = compact(
    await mapInBatches(table.rows, row => applyMapping(row, context)),
  );
  const { options, questions } = await resolveOptions(
    rows,
    context,
    requestOptions,
  );
  const isComplete = missingFields.length === 0 && questions.length === 0;
  const history = isComplete ? await readHistory(rows, context, options) : null;

  return {
    description: {
      format: format.name,
      hasVisibility: mapping.includes('visibility'),
      headerRowNumber: table.headerRowNumber,
      columns,
      fields,
      missingFields,
      options:
        format === SPREADSHEET_FORMAT ? { ...options, kind, mapping } : options,
      questions,
    },
    history,
    notices: uniqBy(notices, notice =>
      FILE_WIDE_REASONS.includes(notice.reason) ? notice.reason : notice,
    ),
  };
}
