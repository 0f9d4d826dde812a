import { buildItem, buildLog } from '../../tests/support/fixtures';
import { omitLoggedBookmarks } from './bookmarks';

const EARLIER = '2026-06-13T12:00:00.000Z';
const LATER = '2026-06-15T12:00:00.000Z';

const item = buildItem();
const bookmark = { itemId: item.id, updatedAt: '2026-06-14T12:00:00.000Z' };

test('omits a bookmark whose item was logged later', () => {
  const log = buildLog({ item, createdAt: LATER });

  expect(omitLoggedBookmarks([bookmark], [log])).toEqual([]);
});

test.each([
  ['an earlier log', { item, createdAt: EARLIER }],
  ['an imported log', { item, createdAt: LATER, isImported: true }],
  ['a log of another item', { createdAt: LATER }],
])('keeps a bookmark after %s', (description, fields) => {
  expect(omitLoggedBookmarks([bookmark], [buildLog(fields)])).toEqual([
    bookmark,
  ]);
});
