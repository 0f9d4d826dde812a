import cloneDeepWith from 'lodash/cloneDeepWith';
import { shallowEqual } from 'react-redux';

/** Returns `rows` itself when `mapRow` changes none of them, so that selectors keep their results. */
function mapChangedRows(rows, mapRow) {
  const mappedRows = rows.map(mapRow);
  return shallowEqual(rows, mappedRows) ? rows : mappedRows;
}

function indexChangedItems(changes) {
  return new Map(
    changes
      .filter(({ entity, row }) => entity === 'items' && row)
      .map(({ id, row }) => [id, row]),
  );
}

/** Returns `mutations` with the items of `changes` in the rows that they show. */
export function replaceQueuedItems(mutations, changes) {
  const itemsById = indexChangedItems(changes);
  if (itemsById.size === 0) {
    return mutations;
  }
  return mutations.map(mutation => ({
    ...mutation,
    row: cloneDeepWith(mutation.row, part => itemsById.get(part?.id)),
  }));
}

/** Returns `tables` with the items of `changes` in the rows that embed them, which the server does not send again. */
export function replaceEmbeddedItems(tables, changes) {
  const itemsById = indexChangedItems(changes);
  if (itemsById.size === 0) {
    return tables;
  }

  function replaceItems(rows, field) {
    return mapChangedRows(rows, row => {
      const item = itemsById.get(row[field]?.id);
      return item ? { ...row, [field]: item } : row;
    });
  }

  return {
    ...tables,
    logs: replaceItems(tables.logs, 'item'),
    concerts: replaceItems(tables.concerts, 'headliner'),
    bookmarks: replaceItems(tables.bookmarks, 'item'),
    lists: mapChangedRows(tables.lists, list => {
      const entries = replaceItems(list.entries, 'item');
      return entries === list.entries ? list : { ...list, entries };
    }),
  };
}
