import { buildItem, buildLog } from '../../tests/support/fixtures';
import { summarizeLogsByItem } from './logs';
import {
  DEFAULT_VIEW,
  getListSizes,
  listRatedItems,
  suggestListTitle,
} from './ratedItems';

const blue = buildItem({ title: 'Blue', year: 1971 });
const summaries = summarizeLogsByItem([
  buildLog({ item: buildItem({ title: 'Demo', year: null }), rating: 7 }),
  buildLog({
    item: buildItem({ title: 'Jóga', kind: 'song', year: 1997 }),
    rating: 3,
  }),
  buildLog({ item: buildItem({ title: 'Unrated' }) }),
  buildLog({ item: blue, rating: 10 }),
  buildLog({ item: blue, rating: 3 }),
]);

test.each([
  [{ sortOrder: 'highestRated' }, ['Blue', 'Demo', 'Jóga']],
  [{ sortOrder: 'lowestRated' }, ['Jóga', 'Demo', 'Blue']],
  [{ sortOrder: 'mostPlayed' }, ['Blue', 'Demo', 'Jóga']],
  [{ sortOrder: 'newestRelease' }, ['Jóga', 'Blue', 'Demo']],
  [{ sortOrder: 'oldestRelease' }, ['Blue', 'Jóga', 'Demo']],
  [{ sortOrder: 'recentlyLogged' }, ['Demo', 'Jóga', 'Blue']],
  [{ kind: 'album' }, ['Blue', 'Demo']],
  [{ ratings: [3, 7] }, ['Demo', 'Jóga']],
])('lists each rated item once in the view %j', (view, expectedTitles) => {
  const ratedItems = listRatedItems(summaries, { ...DEFAULT_VIEW, ...view });

  expect(ratedItems.map(({ item }) => item.title)).toEqual(expectedTitles);
});

test.each([
  [[], 'My albums: highest rated'],
  [[10], 'Albums I rated 10'],
  [[10, 8, 9], 'Albums I rated 8+'],
  [[10, 2], 'Albums I rated 2, 10'],
])('suggests a list title for the ratings %j', (ratings, expected) => {
  expect(suggestListTitle({ ...DEFAULT_VIEW, kind: 'album', ratings })).toBe(
    expected,
  );
});

test.each([
  [3, [3]],
  [25, [10, 25]],
  [500, [10, 25, 50, 100, 500]],
])('offers list sizes up to %i', (maxEntryCount, expected) => {
  expect(getListSizes(maxEntryCount)).toEqual(expected);
});
