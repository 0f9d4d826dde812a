import { uniq } from 'lodash-es';
import { mapInBatches } from '../../lib/batches.js';
import { createExcerpt } from '../notices.js';
import { DATE_ORDERS, listPossibleOrders } from './dates.js';
import { SPREADSHEET_FORMAT } from './formats.js';
import { inferRatingScale, parseRating, RATING_SCALES } from './ratings.js';

/** Returns `{ rowNumber, text }` for each filled cell of `fields`. */
function listCells(rows, fields) {
  return fields.flatMap(field =>
    rows
      .filter(row => row.values[field])
      .map(({ rowNumber, values }) => ({ rowNumber, text: values[field] })),
  );
}

// Each `inspect` function returns the `value` of an option if the file establishes
// it, and an `example` cell if the file cannot be read without that option. It can
// also return fewer `choices` than the option has.

async function inspectRatings(rows, { table, mapping, format }) {
  if (format.ratingScale) {
    return { value: format.ratingScale };
  }
  const cells = await mapInBatches(
    listCells(rows, ['rating', 'venueRating']),
    cell => ({ ...cell, ...parseRating(cell.text) }),
  );
  const unscaledCells = cells.filter(cell => cell.value > 0 && !cell.scale);
  if (unscaledCells.length === 0) {
    return {};
  }
  const column = table.columns[mapping.indexOf('rating')] ?? '';
  return {
    value: inferRatingScale(column, unscaledCells),
    example: unscaledCells[0],
  };
}

async function inspectDates(rows, { format }) {
  const cells = await mapInBatches(listCells(rows, ['date']), cell => ({
    ...cell,
    orders: listPossibleOrders(cell.text),
  }));
  const dependentCells = cells.filter(cell => cell.orders.length > 0);
  const commonOrders = DATE_ORDERS.filter(order =>
    dependentCells.every(cell => cell.orders.includes(order)),
  );
  if (commonOrders.length === 1) {
    return { value: commonOrders[0] };
  }
  if (commonOrders.includes(format.dateOrder)) {
    return { value: format.dateOrder };
  }
  return {
    example: cells.find(cell => cell.orders.length > 1) ?? dependentCells[0],
    // No order is common to cells that contradict each other.
    choices:
      commonOrders.length > 0
        ? commonOrders
        : uniq(dependentCells.flatMap(cell => cell.orders)),
  };
}

function inspectPerformers(rows, { format }) {
  if (format !== SPREADSHEET_FORMAT) {
    return {};
  }
  const example = listCells(rows, ['headliner', 'performers']).find(
    ({ text }) => text.includes(',') && !format.performerSeparator.test(text),
  );
  return { example };
}

function inspectCities(rows, { kind }) {
  // A concert without a date is skipped, so it needs no city.
  const rowsWithoutCity = rows.filter(
    ({ values }) => !values.city && (values.date || kind === 'list'),
  );
  return { example: listCells(rowsWithoutCity, ['venue'])[0] };
}

const INSPECTIONS = [
  {
    option: 'ratingScale',
    choices: RATING_SCALES,
    inspectRows: inspectRatings,
  },
  { option: 'dateOrder', choices: DATE_ORDERS, inspectRows: inspectDates },
  {
    option: 'splitsAtCommas',
    choices: [true, false],
    inspectRows: inspectPerformers,
  },
  { option: 'defaultCity', choices: [], inspectRows: inspectCities },
];

/** Adds to `requestOptions` what the rows establish, and returns a question for each option that is still needed. */
export async function resolveOptions(rows, context, requestOptions) {
  const options = { ...requestOptions };
  const questions = [];
  const pendingInspections = INSPECTIONS.filter(
    ({ option }) => !(option in options),
  );
  for (const {
    option,
    choices: allChoices,
    inspectRows,
  } of pendingInspections) {
    const {
      value,
      example,
      choices = allChoices,
    } = await inspectRows(rows, context);
    if (value) {
      options[option] = value;
    } else if (example) {
      const { rowNumber, text } = example;
      questions.push({
        option,
        choices,
        rowNumber,
        example: createExcerpt(text),
      });
    }
  }
  return { options, questions };
}
