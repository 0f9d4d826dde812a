import { joinDetails } from './format';
import { buildSearchText, createTextMatcher } from './text';

export const ITEM_KIND_LABELS = {
  album: 'Album',
  song: 'Song',
  artist: 'Artist',
};

export const ITEM_KIND_OPTIONS = Object.entries(ITEM_KIND_LABELS).map(
  ([value, label]) => ({ value, label }),
);

/** Returns the line that is shown beneath the title of `item`. */
export function describeItem(item) {
  return (
    joinDetails(item.artistName, item.year, item.disambiguation) ||
    ITEM_KIND_LABELS[item.kind]
  );
}

/** Returns the `items` of `kind` whose title and artist contain every word of `query`. */
export function filterItems(items, { query, kind }) {
  const matchesQuery = createTextMatcher(query);
  return items.filter(
    item =>
      item.kind === kind &&
      matchesQuery(buildSearchText([item.title, item.artistName])),
  );
}
