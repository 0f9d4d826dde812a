import { monthsInYear } from 'date-fns/constants';
import times from 'lodash/times';
import { formatDate } from './dates';

/** `{ digits: '01', name: 'January', shortName: 'Jan' }` for each month. */
export const MONTHS = times(monthsInYear, index => {
  const digits = String(index + 1).padStart(2, '0');
  const isoDate = `2000-${digits}-01`;
  return {
    digits,
    name: formatDate(isoDate, 'MMMM'),
    shortName: formatDate(isoDate, 'MMM'),
  };
});

// These slice a YYYY-MM-DD string, because parsing every date of a history is slow.

export function getYear(isoDate) {
  return isoDate.slice(0, 'YYYY'.length);
}

export function getMonthDigits(isoDate) {
  return isoDate.slice('YYYY-'.length, 'YYYY-MM'.length);
}

export function getMonthAndDay(isoDate) {
  return isoDate.slice('YYYY-'.length);
}
