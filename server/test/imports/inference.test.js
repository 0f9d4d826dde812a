import { map } from 'lodash-es';
import { expect, test } from 'vitest';
import { readCsvFile } from '../../src/imports/csv/readCsvFile.js';

function readColumn(columnName, cells, options = {}) {
  const lines = [`Album,${columnName}`, ...cells.map(cell => `Trust,${cell}`)];
  return readCsvFile([lines.join('\n')], options);
}

test.each([
  ['Score (0.5-10)', ['4', '8', '9'], {}, [4, 8, 9]],
  ['Rating', ['4 stars', '8 stars'], { ratingScale: 10 }, [4, 8]],
  ['Rating', ['4 stars', '8 stars'], {}, [4, 8]],
  ['Rating', ['★★★★☆☆☆☆☆☆'], {}, [4]],
  ['Rating', ['4 stars', '★★★½', '★★½☆☆'], {}, [8, 7, 5]],
])(
  'reads the column %s with the cells %j and the options %j as %j',
  async (columnName, cells, options, expectedRatings) => {
    const { history } = await readColumn(columnName, cells, options);

    expect(map(history.logs, 'rating')).toEqual(expectedRatings);
  },
);

test('asks for the scale when a rating exceeds that of the header', async () => {
  const { description } = await readColumn('Rating /5', ['4', '8']);

  expect(description.questions).toMatchObject([{ option: 'ratingScale' }]);
});

test.each([
  [
    ['3/4/2024', '5/6/2024', '33/4/2024'],
    ['day_first', 'month_first'],
  ],
  [
    ['24-05-06', '23-11-02'],
    ['day_first', 'year_first'],
  ],
])('asks whether the dates %j are %j', async (cells, choices) => {
  const { description } = await readColumn('Date', cells);

  expect(description.questions).toMatchObject([
    { option: 'dateOrder', choices },
  ]);
});

test.each([
  [['24-05-06'], { dateOrder: 'year_first' }, ['2024-05-06']],
  [['05/06/07', '05/13/24'], {}, ['2007-05-06', '2024-05-13']],
  [['5/5/2024'], {}, ['2024-05-05']],
])(
  'reads the dates %j with the options %j as %j',
  async (cells, options, expectedDates) => {
    const { history } = await readColumn('Date', cells, options);

    expect(map(history.logs, 'listenedOn')).toEqual(expectedDates);
  },
);
