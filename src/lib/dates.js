import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

// A calendar date is a YYYY-MM-DD string. parseISO reads it as local midnight,
// whereas `new Date` reads it as UTC and can shift the day.

export const FUTURE_DATE_MESSAGE = "Date can't be in the future";

const NO_DATE_LABEL = 'No date';
const MAX_ELAPSED_DAYS = 7;

export function formatIsoDate(date) {
  return format(date, 'yyyy-MM-dd');
}

export function getToday() {
  return formatIsoDate(Date.now());
}

export function getYesterday() {
  return formatIsoDate(subDays(Date.now(), 1));
}

// These slice the string, because parsing every date of a history is slow.

export function getDateYear(isoDate) {
  return isoDate.slice(0, 'YYYY'.length);
}

export function getDateMonth(isoDate) {
  return isoDate.slice(0, 'YYYY-MM'.length);
}

export function getMonthDigits(isoDate) {
  return isoDate.slice('YYYY-'.length, 'YYYY-MM'.length);
}

export function getMonthAndDay(isoDate) {
  return isoDate.slice('YYYY-'.length);
}

/** A null `year` means all time, which alone includes a null `isoDate`. */
export function isInYear(isoDate, year) {
  return year === null || (isoDate !== null && getDateYear(isoDate) === year);
}

export function isFutureDate(isoDate) {
  return isoDate !== null && isoDate > getToday();
}

/** Formats `isoDate`, which may be null, with a date-fns `pattern`. */
export function formatDate(isoDate, pattern = 'd MMM yyyy') {
  return isoDate ? format(parseISO(isoDate), pattern) : NO_DATE_LABEL;
}

/** Returns "Sat 1 June 2024". */
export function formatLongDate(isoDate) {
  return formatDate(isoDate, 'EEE d MMMM yyyy');
}

/** Returns "Today", "Yesterday", "3 Jan" in the current year, or "3 Jan 2024". */
export function formatRelativeDate(isoDate) {
  const today = getToday();
  if (isoDate === today) {
    return 'Today';
  }
  if (isoDate === getYesterday()) {
    return 'Yesterday';
  }
  return isoDate?.startsWith(getDateYear(today))
    ? formatDate(isoDate, 'd MMM')
    : formatDate(isoDate);
}

/** Returns the phone's current offset in minutes east of UTC. */
export function getUtcOffsetMinutes() {
  // A negation would return -0 in UTC.
  return 0 - new Date().getTimezoneOffset();
}

/** Returns "now", "12m", "2h", "3d", or the date of `timestamp` after a week. */
export function formatElapsedTime(timestamp) {
  const minuteCount = differenceInMinutes(Date.now(), timestamp);
  if (minuteCount < 1) {
    return 'now';
  }
  if (minuteCount < minutesInHour) {
    return `${minuteCount}m`;
  }
  if (minuteCount < minutesInDay) {
    return `${Math.floor(minuteCount / minutesInHour)}h`;
  }
  const dayCount = Math.floor(minuteCount / minutesInDay);
  return dayCount < MAX_ELAPSED_DAYS
    ? `${dayCount}d`
    : formatRelativeDate(formatIsoDate(timestamp));
}
