import { createSelector } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import { v4 as generateUuid } from 'uuid';
import { createTimestamp, enqueueMutation } from '../sync/enqueueMutation';
import { createRowsSelector } from '../sync/selectors';
import { selectBookmarks } from './bookmarks';
import { selectConcerts } from './concerts';
import { selectLists } from './lists';
import { selectItemSummaries } from './logs';

const selectManualItems = createRowsSelector('items');

/** Returns the catalog items that are available offline, most recently used first. */
export const selectLocalItems = createSelector(
  [
    selectItemSummaries,
    selectManualItems,
    selectConcerts,
    selectLists,
    selectBookmarks,
  ],
  (summaries, manualItems, concerts, lists, bookmarks) => {
    const items = [
      ...[...summaries.values()].map(summary => summary.item),
      ...manualItems,
      ...concerts.map(concert => concert.headliner),
      ...lists.flatMap(list => list.entries.map(entry => entry.item)),
      ...bookmarks.map(bookmark => bookmark.item),
    ];
    return uniqBy(items.filter(Boolean), 'id');
  },
);

export const selectLocalItem = createSelector(
  [selectLocalItems, (state, itemId) => itemId],
  (items, itemId) => items.find(item => item.id === itemId),
);

/** Resolves with the new item. `values` are `kind`, `title`, `artistName` and `year`. */
export function createManualItem(values) {
  return async dispatch => {
    const id = generateUuid();
    const updatedAt = dispatch(createTimestamp());
    const row = {
      ...values,
      id,
      source: 'manual',
      sourceId: id,
      disambiguation: null,
      artUrl: null,
      artistId: null,
      albumId: null,
      cachedAt: updatedAt,
    };
    await dispatch(
      enqueueMutation({
        type: 'items/create',
        rowId: id,
        row,
        values,
        updatedAt,
      }),
    );
    return row;
  };
}
