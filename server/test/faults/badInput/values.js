import { CURSOR_SEPARATOR, MIN_ID } from '../../../src/http/pagination.js';

// Each list mixes values that a schema refuses with extremes that it may pass on to SQL.
const OTHER_TYPES = [
  ...[undefined, null, true, false, 0, '', [], [null], [[]], ['a', 'a'], {}],
  ...[{ length: 1e9 }, { toString: null }, JSON.parse('{"__proto__":{}}')],
];

const NUMBERS = [
  ...[-1, 0, 0.5, 1, 10, 11, 500, 501, -840, 840, 2100, 1e21, 1e308, 1e-308],
  ...[2 ** 15, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 2 ** 63],
];

const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\u0301', '\u200b', '¨'],
  ...['\u0085', '\ufeff', '\uffff', '\r\n', '\\', "'", '"', '%', '_', '{a,b}'],
  ...['a:* & !(', '\\u0000', '&#0;', '&#xD800;', 'NULL', 'NaN', 'Infinity'],
  ...['%00', '%ED%A0%80'],
  ...['__proto__', 'constructor', '1e999', '٣', '👩‍🎤', '宇多田ヒカル'],
];

/** Escaping, case folding, normalization or UTF-8 encoding lengthens most of these. */
const REPEATED_CHARACTERS = [
  'a',
  '9',
  "'",
  '\\',
  'İ',
  'ß',
  'ﷺ',
  '한',
  '𠮷',
  '🎸',
];
const TEXT_LENGTHS = [20, 50, 80, 200, 255, 280, 300, 500, 2000, 300_000];

const DATES = [
  ...['0000-01-01', '1899-12-31', '1900-01-01', '1900-02-29', '2024-02-29'],
  ...['2023-02-29', '2024-04-31', '2024-13-01', '9999-12-31', '10000-01-01'],
  ...['infinity', '-infinity'],
];
const TIMES = [
  ...['00:00', '00:00:00', '23:59:59.9999999', '23:59:60', '24:00:00'],
  `12:00:00.${'9'.repeat(200)}`,
];
const UTC_OFFSETS = ['Z', '+23:59', '-23:59', '+16:00', ''];

const SYNC_CURSOR = /^\d+\./;

const UNUSED_IDS = [
  MIN_ID,
  '-'.repeat(36),
  'f'.repeat(36),
  'ffffffff-ffff-ffff-ffff-ffffffffffff',
  '7E57AB1E-0000-4000-8000-000000000000',
];

function generateText({ pickElement, getInteger }, text = '') {
  const length = pickElement(TEXT_LENGTHS) + getInteger(-1, 1);
  return pickElement([
    pickElement(TEXTS),
    text + pickElement(TEXTS),
    pickElement(REPEATED_CHARACTERS).repeat(length),
  ]);
}

function generateTimestamp({ pickElement }) {
  const date = pickElement(['2024-06-14', pickElement(DATES)]);
  const offset = pickElement(['Z', pickElement(UTC_OFFSETS)]);
  return `${date}T${pickElement(TIMES)}${offset}`;
}

function generateSimilarString(random, text, ids) {
  const { pickElement, getInteger } = random;
  const separator = SYNC_CURSOR.test(text) ? '.' : CURSOR_SEPARATOR;
  if (text.includes(separator)) {
    const parts = text.split(separator);
    const index = getInteger(0, parts.length - 1);
    const part = generateSimilarString(random, parts[index], ids);
    return parts.with(index, part).join(separator);
  }
  if (/^[\da-f-]{36}$/.test(text)) {
    return pickElement([...UNUSED_IDS, ...ids, text.toUpperCase()]);
  }
  if (/^\d{4}-\d\d-\d\d/.test(text)) {
    return text.includes('T') ? generateTimestamp(random) : pickElement(DATES);
  }
  return /^\d+$/.test(text)
    ? String(pickElement(NUMBERS))
    : generateText(random, text);
}

function generateSimilarValue(random, value, ids) {
  if (typeof value === 'string') {
    return generateSimilarString(random, value, ids);
  }
  if (Array.isArray(value)) {
    const length = random.pickElement([0, 2, 21, 501]);
    return Array(length).fill(value[0]);
  }
  return random.pickElement(typeof value === 'number' ? NUMBERS : OTHER_TYPES);
}

/** Returns a replacement for `value`, usually in the same format. `ids` identify existing rows. */
export function generateValue(random, value, ids) {
  const { getFraction, pickElement } = random;
  if (getFraction() < 0.6) {
    return generateSimilarValue(random, value, ids);
  }
  return pickElement([
    pickElement([undefined, null]),
    pickElement(OTHER_TYPES),
    pickElement(NUMBERS),
    generateText(random),
  ]);
}
