import {
  zImportField,
  zImportNotice,
  zImportOptions,
  zImportQuestion,
} from '../api/generated/schemas';
import { QUESTION_TEXTS } from '../screens/Import/questionTexts';
import { DATE_ORDER_LABELS, NOTICE_MESSAGES } from './importMessages';
import {
  assignField,
  describeAdditions,
  FIELD_LABELS,
  isFileTooLarge,
} from './imports';

const BYTES_PER_MEGABYTE = 1024 * 1024;

test.each([
  ['notice reason', zImportNotice.shape.reason, NOTICE_MESSAGES],
  ['question', zImportQuestion.shape.option, QUESTION_TEXTS],
  ['date order', zImportOptions.shape.dateOrder.unwrap(), DATE_ORDER_LABELS],
  ['column field', zImportField, FIELD_LABELS],
])('has a text for every %s of the API', (description, schema, texts) => {
  expect(Object.keys(texts).sort()).toEqual([...schema.options].sort());
});

test.each([
  ['ratings.csv', 20 * BYTES_PER_MEGABYTE, false],
  ['ratings.csv', 20 * BYTES_PER_MEGABYTE + 1, true],
  ['earmark.JSON', 100 * BYTES_PER_MEGABYTE, false],
  ['earmark.json', 100 * BYTES_PER_MEGABYTE + 1, true],
  ['ratings.csv', null, false],
])('isFileTooLarge for %s of %s bytes is %s', (name, size, expected) => {
  expect(isFileTooLarge({ name, size })).toBe(expected);
});

test.each([
  ['title', [null, 'review', 'title']],
  ['review', ['title', 'review', 'review']],
  [null, ['title', 'review', null]],
])('assigning %s to the last column gives %j', (field, expected) => {
  expect(assignField(['title', 'review', 'year'], 2, field)).toEqual(expected);
});

test('describes only the kinds of rows that an import adds', () => {
  expect(
    describeAdditions({ logs: 1200, concerts: 1, lists: 0, skipped: 4 }),
  ).toBe('1,200 logs and 1 show');
});
