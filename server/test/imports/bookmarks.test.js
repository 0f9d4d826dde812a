import { expect, test } from 'vitest';
import { createLog } from '../support/factories.js';
import { pullRows } from '../support/reads.js';
import { importFile, importIntoNewAccount, readFixture } from './support.js';

const HEADER = 'RYM Album,Last Name,Title,Rating,Ownership';
const content = readFixture('rate-your-music.txt');

test('imports a Rate Your Music wishlist into Listen later', async () => {
  const { bookmarks, counts } = await importIntoNewAccount(content);

  expect(bookmarks).toMatchObject([
    { item: { title: 'Blind', artistName: 'The Sundays' } },
  ]);
  expect(counts.bookmarks).toBe(1);
});

test('keeps the rating of a wishlist row as a log', async () => {
  const { counts } = await importIntoNewAccount([HEADER, '1,Low,Trust,8,w']);

  expect(counts).toMatchObject({ logs: 1, bookmarks: 1 });
});

test('makes one bookmark of two editions of an album', async () => {
  const { counts } = await importIntoNewAccount([
    HEADER,
    '1,Low,Trust,0,w',
    '2,Low,Trust,0,w',
  ]);

  expect(counts).toMatchObject({ bookmarks: 1, existing: 1 });
});

test('does not restore a bookmark that a log has cleared', async () => {
  const { user, bookmarks } = await importIntoNewAccount(content);
  await createLog(user, { itemId: bookmarks[0].itemId });

  await importFile(user, content);

  expect((await pullRows(user)).bookmarks).toEqual([]);
});
