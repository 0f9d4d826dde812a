import { beforeEach, expect, test } from 'vitest';
import { createUser } from '../support/api.js';
import { createList } from '../support/factories.js';
import { pullRows } from '../support/reads.js';
import { importFile, previewFile } from './support.js';

const LOG_HEADER = 'Artist,Album,Review';
const CONCERT_HEADER = 'Date,Venue,City,Artist,Rating,Notes';
const LIST_HEADER =
  'list_number,list_title,kind,visibility,rank,title,artist,note';
const CONCERT_CELLS = '2015-02-17,Metro,Chicago';
const ENTRY_CELLS = '1,Favorites,album,public,1,Trust,Low';

let user;
beforeEach(async () => {
  user = await createUser();
});

test('adds a list whose title and kind a list with other entries has', async () => {
  await createList(user, { title: 'Favorites', kind: 'album' });

  await importFile(user, [LIST_HEADER, ENTRY_CELLS]);

  const { lists } = await pullRows(user);
  expect(lists.map(list => list.entries.length)).toEqual([0, 1]);
});

test.each([
  ['log', LOG_HEADER, 'Low,Trust,', 'Low,Trust,Slow', 'Slow'],
  [
    'concert',
    CONCERT_HEADER,
    `${CONCERT_CELLS},Wilco`,
    `${CONCERT_CELLS},WILCO / Low,9,Loud`,
    'Low, rating 9, Loud',
  ],
  ['list', LIST_HEADER, ENTRY_CELLS, `${ENTRY_CELLS},Side two`, 'Side two'],
])(
  'lists the values that an existing %s lacks',
  async (name, header, storedLine, line, value) => {
    await importFile(user, [header, storedLine]);

    const { notices } = await previewFile(user, [header, line]);

    expect(notices).toMatchObject([
      { rowNumber: 2, reason: 'existing_row_differs', value },
    ]);
  },
);

test('has no notice for an existing row with more values than the file', async () => {
  await importFile(user, [
    CONCERT_HEADER,
    `${CONCERT_CELLS},Wilco / Low,9,Loud`,
  ]);

  const { notices } = await previewFile(user, [
    CONCERT_HEADER,
    `${CONCERT_CELLS},Low,9`,
  ]);

  expect(notices).toEqual([]);
});
