import { describe, expect, test } from 'vitest';
import { createUser } from '../support/api.js';
import { createItem, createLog, createVenue } from '../support/factories.js';
import { pullRows } from '../support/reads.js';
import {
  importFile,
  previewFile,
  summarizeNotices,
  uploadFile,
} from './support.js';

const user = await createUser();

const AMBIGUOUS_FILES = [
  ['ratingScale', '2.5', ['Artist,Album,Rating', 'Low,Trust,2.5']],
  ['dateOrder', '01/02/2024', ['Artist,Album,Date', 'Low,Trust,01/02/2024']],
  [
    'dateOrder',
    '13/02/2024',
    ['Album,Date', 'Trust,13/02/2024', 'Post,02/13/2024'],
  ],
  ['defaultCity', 'Metro', ['Artist,Date,Venue', 'Low,2024-02-01,Metro']],
  [
    'splitsAtCommas',
    'Low, Wilco',
    ['Bands;Date;Venue;City', 'Low, Wilco;2024-02-01;Metro;Chicago'],
  ],
];

test.each(AMBIGUOUS_FILES)(
  'asks for %s because of %s',
  async (option, example, content) => {
    const preview = await previewFile(user, content);

    expect(preview).toMatchObject({
      questions: [{ option, example, rowNumber: 2 }],
      counts: null,
    });
  },
);

test.each(AMBIGUOUS_FILES)(
  'refuses to import without the %s for %s',
  async (option, example, content) => {
    const response = await uploadFile(user, '/imports', content);

    expect(response.body).toMatchObject({
      code: 'options_required',
      errors: [{ field: option }],
    });
  },
);

describe('a spreadsheet with a title row', () => {
  const content = [
    'My albums',
    'Band,Record,Label,Score',
    'Low,Trust,Kranky,8',
  ];

  test('has the columns of its header row', async () => {
    expect(await previewFile(user, content)).toMatchObject({
      format: 'spreadsheet',
      headerRowNumber: 2,
      columns: [{ name: 'Band', sampleValues: ['Low'] }, {}, {}, {}],
    });
  });

  test('has inferred options', async () => {
    const { options } = await previewFile(user, content);

    expect(options).toMatchObject({
      kind: 'album',
      mapping: ['artist', 'title', null, 'rating'],
      ratingScale: 10,
    });
  });

  test('has sample rows', async () => {
    const { sampleRows } = await previewFile(user, content);

    expect(sampleRows).toMatchObject([
      { rowNumber: 3, title: 'Trust', subtitle: 'Low', rating: 8 },
    ]);
  });
});

test('names the required field that an unknown header lacks', async () => {
  const preview = await previewFile(user, ['Platte;Gruppe', 'Trust;Low']);

  expect(preview.missingFields).toEqual(['title']);
});

test('reports the counts that the import then has', async () => {
  const owner = await createUser();
  const item = await createItem(owner, { title: 'Hejira' });
  await createLog(owner, {
    itemId: item.id,
    listenedOn: '2024-06-14',
    rating: 8,
  });
  const content = [
    'Artist,Album,Rating,Date',
    'Joni Mitchell,Hejira,8,2024-06-14',
    'JONI MITCHELL,héjira,9,2024-06-14',
    'Joni Mitchell,Clouds,7,',
    'Joni Mitchell,Clouds,8,',
    'Joni Mitchell,,7,',
  ];

  const preview = await previewFile(owner, content);
  const result = await importFile(owner, content);

  expect(preview.counts).toMatchObject({
    logs: 3,
    matched: 1,
    newItems: 1,
    existing: 1,
    skipped: 1,
  });
  expect(result.counts).toEqual(preview.counts);
});

test('writes no log and no item', async () => {
  const content = ['Artist,Album', 'Low,Drums and Guns'];

  await previewFile(user, content);

  expect((await pullRows(user)).logs).toEqual([]);
  expect((await previewFile(user, content)).counts.newItems).toBe(1);
});

test.each([
  ['invalid_rating', 'TBD', 'Low,Trust,TBD,,,'],
  ['ratings_rounded', '8.5', 'Low,Trust,8.5,,,'],
  ['invalid_date', 'last May', 'Low,Trust,,last May,,'],
  ['future_date', '2098-01-01', 'Low,Trust,,2098-01-01,,'],
  ['invalid_year', '90s', 'Low,Trust,,,90s,'],
  ['text_shortened', 'a'.repeat(100), `Low,Trust,,,,${'a'.repeat(2001)}`],
])('keeps a row with the notice %s', async (reason, value, line) => {
  const preview = await previewFile(user, [
    'Artist,Album,Rating,Date,Year,Review',
    line,
  ]);

  expect(preview.notices).toEqual([
    { rowNumber: 2, reason, value, isSkipped: false },
  ]);
  expect(preview.counts.logs).toBe(1);
});

test('lists a column that it does not import', async () => {
  const { notices } = await previewFile(user, [
    'Album,Label,Unused',
    'Trust,Kranky,',
  ]);

  expect(notices).toMatchObject([{ reason: 'column_ignored', value: 'Label' }]);
});

test('skips a row whose cells an unquoted comma has moved', async () => {
  const { notices } = await previewFile(user, [
    'Artist,Album',
    'Tyler, The Creator,IGOR',
  ]);

  expect(notices.at(-1)).toMatchObject({
    reason: 'extra_cells',
    isSkipped: true,
  });
});

test('numbers rows as a spreadsheet does', async () => {
  const { notices } = await previewFile(user, [
    'Albums',
    'Album,Review',
    'Trust,"Two',
    'lines"',
    '',
    ',No title',
  ]);

  expect(summarizeNotices(notices)).toEqual([[5, 'missing_title']]);
});

describe('catalogAdditions', () => {
  test('names each new item once and no stored item', async () => {
    const { title, artistName } = await createItem(user);

    const preview = await previewFile(user, [
      'Artist,Album',
      `${artistName},${title}`,
      'Duster,Stratosphere',
      'Duster,Stratosphere',
    ]);

    expect(preview.catalogAdditions).toEqual([
      { kind: 'album', title: 'Stratosphere', subtitle: 'Duster' },
    ]);
  });

  test('names each new venue once and no stored venue', async () => {
    const { name, city } = await createVenue(user);

    const preview = await previewFile(user, [
      'Artist,Date,Venue,City',
      `Low,2024-02-01,${name},${city}`,
      'Low,2024-02-02,Salt Cellar,Duluth',
      'Low,2024-02-03,salt cellar,Duluth',
    ]);

    expect(preview.catalogAdditions).toEqual([
      { kind: 'venue', title: 'Salt Cellar', subtitle: 'Duluth' },
    ]);
  });
});
