import { uniq } from 'lodash-es';
import { dateSchema } from '../../http/schemas.js';

export const DATE_ORDERS = ['day_first', 'month_first', 'year_first'];

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
/** A two-digit year up to this far ahead is an upcoming show, not a year of the last century. */
const MAX_YEARS_AHEAD = 5;
const MAX_DATE_LENGTH = 60;

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/;
const TIME_SUFFIX = /(t|,?\s+(at\s)?)\d{1,2}:\d{2}.*$/;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b/;
const SEPARATORS = /[\s.,/-]+/g;

const AMBIGUOUS_DATE = /^(\d{1,2}) (\d{1,2}) (\d{4}|\d{2})$/;
const TWO_DIGIT_PARTS = /^\d{2} \d{2} \d{2}$/;
const UNAMBIGUOUS_DATES = [
  /^(?<year>\d{4}) (?<month>\d{1,2}|[a-z]{3,}) (?<day>\d{1,2})$/,
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/,
  /^(?<day>\d{1,2}) (?<month>[a-z]{3,}) (?<year>\d{4}|\d{2})$/,
  /^(?<month>[a-z]{3,}) (?<day>\d{1,2}) (?<year>\d{4}|\d{2})$/,
];

/** Returns the parts of the date in `text`, separated by single spaces. */
function normalizeDateText(text) {
  return text
    .slice(0, MAX_DATE_LENGTH)
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '')
    .replaceAll(SEPARATORS, ' ')
    .trim();
}

function splitDate(text, dateOrder) {
  const dateText = normalizeDateText(text);
  const [, first, second, third] = dateText.match(AMBIGUOUS_DATE) ?? [];
  if (!third) {
    const pattern = UNAMBIGUOUS_DATES.find(candidate =>
      candidate.test(dateText),
    );
    return pattern?.exec(dateText).groups;
  }
  if (dateOrder === 'year_first') {
    return { year: first, month: second, day: third };
  }
  return dateOrder === 'day_first'
    ? { year: third, month: second, day: first }
    : { year: third, month: first, day: second };
}

function expandYear(text) {
  if (text.length > 2) {
    return text;
  }
  const year = 2000 + Number(text);
  return year <= new Date().getUTCFullYear() + MAX_YEARS_AHEAD
    ? year
    : year - 100;
}

function parseMonth(text) {
  return (
    Number(text) || MONTH_NAMES.findIndex(name => name.startsWith(text)) + 1
  );
}

/** Returns `text` as YYYY-MM-DD, or null when it is not a full date. A time of day is ignored. */
export function parseDate(text, dateOrder) {
  const parts = splitDate(text, dateOrder);
  if (!parts) {
    return null;
  }
  const date = [expandYear(parts.year), parseMonth(parts.month), parts.day]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  return dateSchema.safeParse(date).data ?? null;
}

/** Returns the orders in which `text` can be read, or none when the order makes no difference. */
export function listPossibleOrders(text) {
  const dateText = normalizeDateText(text);
  if (!AMBIGUOUS_DATE.test(dateText)) {
    return [];
  }
  const orders = DATE_ORDERS.filter(
    order => order !== 'year_first' || TWO_DIGIT_PARTS.test(dateText),
  );
  const dates = orders.map(order => parseDate(text, order));
  return uniq(dates).length === 1
    ? []
    : orders.filter((order, index) => dates[index] !== null);
}
