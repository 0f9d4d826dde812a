import { createSelector } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import { v4 as generateUuid } from 'uuid';
import { catalogApi } from '../api/catalog';
import { refetchActiveQueries } from '../api/refetchActiveQueries';
import { changesPulled } from '../sync/changesPulled';
import { selectSyncCursor } from '../sync/confirmedRows';
import { createTimestamp, enqueueMutation } from '../sync/enqueueMutation';
import { createRowsSelector } from '../sync/selectors';
import { selectBookmarks } from './bookmarks';
import { selectConcerts } from './concerts';
import { selectLists } from './lists';
import { selectItemSummaries } from './logs';

/** Manual items come first, because a queued row can embed one as it was before a correction. */
const selectItemsOutsideLogs = createSelector(
  [createRowsSelector('items'), selectConcerts, selectLists, selectBookmarks],
  (manualItems, concerts, lists, bookmarks) =>
    [
      ...manualItems,
      ...concerts.map(concert => concert.headliner),
      ...lists.flatMap(list => list.entries.map(entry => entry.item)),
      ...bookmarks.map(bookmark => bookmark.item),
    ].filter(Boolean),
);

/** Returns the catalog items that are available offline, most recently used first. */
export const selectLocalItems = createSelector(
  [selectItemSummaries, selectItemsOutsideLogs],
  (summaries, otherItems) =>
    uniqBy(
      [...summaries.values()].map(summary => summary.item).concat(otherItems),
      'id',
    ),
);

export const selectLocalItem = createSelector(
  [selectItemsOutsideLogs, selectItemSummaries, (state, itemId) => itemId],
  (items, summaries, itemId) =>
    items.find(item => item.id === itemId) ?? summaries.get(itemId)?.item,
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

/** It is not queued, because only the server knows whether another account uses the item. */
export function correctManualItem(itemId, values) {
  return async (dispatch, getState) => {
    const { endpoints, util } = catalogApi;
    const item = await dispatch(
      endpoints.correctItem.initiate({ itemId, values }, { track: false }),
    ).unwrap();
    dispatch(
      changesPulled({
        changes: [{ entity: 'items', id: itemId, row: item }],
        cursor: selectSyncCursor(getState()),
      }),
    );
    dispatch(
      util.updateQueryData('getItem', itemId, detail => ({
        ...detail,
        ...item,
      })),
    );
    dispatch(refetchActiveQueries());
  };
}
