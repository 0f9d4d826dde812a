import { compact, difference } from 'lodash-es';
import { createFieldProblem } from '../../http/problems.js';
import { createNotice } from '../notices.js';
import {
  listFields,
  listRequiredFields,
  REPEATABLE_FIELDS,
  suggestKind,
  suggestMapping,
} from './fields.js';

function assertValidMapping(mapping, kind) {
  const fields = compact(mapping);
  const invalidField = fields.find(
    (field, index) =>
      !listFields(kind).includes(field) ||
      (fields.indexOf(field) !== index && !REPEATABLE_FIELDS.includes(field)),
  );
  if (invalidField) {
    const message = `mapping must have only fields of kind ${kind} and repeat only ${REPEATABLE_FIELDS.join(', ')}, received ${invalidField}`;
    throw createFieldProblem('validation_failed', 'mapping', message);
  }
}

/** Returns the kind of the rows and the field of each column, with the fields that the user can and must assign. */
export function resolveMapping(columns, format, options) {
  if (format.fieldByColumn) {
    const fieldByColumn = new Map(Object.entries(format.fieldByColumn));
    const mapping = columns.map((column, index) =>
      columns.indexOf(column) === index ? fieldByColumn.get(column) : null,
    );
    return { kind: format.kind, mapping, fields: [], missingFields: [] };
  }
  const kind = options.kind ?? suggestKind(columns);
  const requestedMapping = options.mapping ?? suggestMapping(columns, kind);
  const mapping = columns.map(
    (column, index) => requestedMapping[index] ?? null,
  );
  assertValidMapping(mapping, kind);
  return {
    kind,
    mapping,
    fields: listFields(kind),
    missingFields: difference(listRequiredFields(kind), mapping),
  };
}

/**
 * Returns `{ rowNumber, values }`, where `values` has the text of each field that is
 * not blank. Returns null for a row that is longer than the header: an unquoted
 * delimiter has moved its cells to other columns.
 */
export function applyMapping(
  { rowNumber, cells, isIncomplete, cellWithRows },
  { table, mapping, format, notices },
) {
  const hasExtraCell = cells.some(
    (cell, index) => cell && index >= table.headerCellCount && !mapping[index],
  );
  if (hasExtraCell) {
    notices.push(createNotice(rowNumber, 'extra_cells', cells.join(', ')));
    return null;
  }
  if (isIncomplete) {
    notices.push(createNotice(rowNumber, 'incomplete_row', cells.join(', ')));
  }
  if (cellWithRows) {
    notices.push(createNotice(rowNumber, 'rows_in_cell', cellWithRows));
  }
  const values = {};
  mapping.forEach((field, index) => {
    const text =
      field &&
      format
        .decodeCell(cells[index] ?? '', field)
        .replaceAll(/\r\n?/g, '\n')
        .trim();
    if (text) {
      values[field] = field in values ? `${values[field]}\n${text}` : text;
    }
  });
  return { rowNumber, values };
}
