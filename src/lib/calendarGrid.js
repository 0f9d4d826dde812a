import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import times from 'lodash/times';
import { formatIsoDate } from './dates';

// A month is a YYYY-MM string.

const MONTHS_PER_YEAR = 12;

/** Returns `prefix`-01, `prefix`-02 and so on, `count` in all. */
function listNumbered(prefix, count) {
  return times(
    count,
    index => `${prefix}-${String(index + 1).padStart(2, '0')}`,
  );
}

export function getDateMonth(isoDate) {
  return isoDate.slice(0, 'YYYY-MM'.length);
}

export function shiftMonth(month, monthCount) {
  return getDateMonth(formatIsoDate(addMonths(parseISO(month), monthCount)));
}

export function listMonths(year) {
  return listNumbered(year, MONTHS_PER_YEAR);
}

export function listDates(month) {
  return listNumbered(month, getDaysInMonth(parseISO(month)));
}

/** Returns the column of the first day of `month` in a week that starts on Monday. */
export function getFirstColumnIndex(month) {
  return getISODay(parseISO(month)) - 1;
}
