import { map } from 'lodash-es';
import { expect, test } from 'vitest';
import { readCsvFile } from '../../src/imports/csv/readCsvFile.js';
import { readTable } from '../../src/imports/csv/readTable.js';

/** Returns the values that are read from `cells` in the last column of a tab-delimited file. */
async function readTabDelimitedCells(cells) {
  const lines = ['Album\tReview', ...cells.map(cell => `Trust\t${cell}`)];
  const { rows } = await readTable([lines.join('\n')]);
  return rows.map(row => row.cells[1]);
}

test.each([
  [['"Weird Al" Yankovic']],
  [['"Heroes"']],
  [['"so good', 'fine', 'bought the 12"']],
])('keeps the quotes of the tab-delimited cells %j', async cells => {
  expect(await readTabDelimitedCells(cells)).toEqual(cells);
});

test.each([
  ['"Earth, Wind & Fire"', 'Earth, Wind & Fire'],
  ['"""Weird Al"" Yankovic"', '"Weird Al" Yankovic'],
  ['"Two\nlines"', 'Two\nlines'],
])('unquotes the tab-delimited cell %j', async (cell, expectedValue) => {
  expect(await readTabDelimitedCells([cell])).toEqual([expectedValue]);
});

test.each([
  ['"so good\nCan,Tago Mago,bought the 12"', ['rows_in_cell']],
  ['"Slow\nQuiet, dark, long"', []],
])('gives the review %j the notices %j', async (cell, expectedReasons) => {
  const { notices } = await readCsvFile(
    [`Artist,Album,Review\nLow,Trust,${cell}\n`],
    {},
  );

  expect(map(notices, 'reason')).toEqual(expectedReasons);
});

test('reads a header cell with a line break', async () => {
  const table = await readTable([
    'Artist,Album,"Rating\n(1-10)",Date\nLow,Trust,8,2024-05-06\n',
  ]);

  expect(table).toMatchObject({
    columns: ['artist', 'album', 'rating_1_10', 'date'],
    rows: [{ rowNumber: 2 }],
  });
});
