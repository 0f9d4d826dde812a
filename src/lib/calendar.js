import { addMonths } from 'date-fns/addMonths';
import { monthsInYear } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import rangeRight from 'lodash/rangeRight';
import times from 'lodash/times';
import { formatDate, formatIsoDate, getDateMonth } from './dates';

// A month is a YYYY-MM string.

const MIN_YEAR = 1930;

function formatTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** `{ digits: '01', name: 'January', shortName: 'Jan' }` for each month. */
export const MONTHS = times(monthsInYear, index => {
  const digits = formatTwoDigits(index + 1);
  const isoDate = `2000-${digits}-01`;
  return {
    digits,
    name: formatDate(isoDate, 'MMMM'),
    shortName: formatDate(isoDate, 'MMM'),
  };
});

/** Returns `prefix`-01, `prefix`-02 and so on, `count` in all. */
function buildNumberedStrings(prefix, count) {
  return times(count, index => `${prefix}-${formatTwoDigits(index + 1)}`);
}

export function shiftMonth(month, monthCount) {
  return getDateMonth(formatIsoDate(addMonths(parseISO(month), monthCount)));
}

/** Returns the years from MIN_YEAR to `maxYear`, latest first. */
export function listYearsUntil(maxYear) {
  return rangeRight(MIN_YEAR, Number(maxYear) + 1).map(String);
}

export function listMonths(year) {
  return buildNumberedStrings(year, monthsInYear);
}

export function listDates(month) {
  return buildNumberedStrings(month, getDaysInMonth(parseISO(month)));
}

/** Returns the column of the first day of `month` in a week that starts on Monday. */
export function getFirstColumnIndex(month) {
  return getISODay(parseISO(month)) - 1;
}
