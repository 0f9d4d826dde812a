import { shallowEqual } from 'react-redux';

/** Returns `rows` itself when `mapRow` changes none of them, so that selectors keep their results. */
function mapChangedRows(rows, mapRow) {
  const mappedRows = rows.map(mapRow);
  return shallowEqual(rows, mappedRows) ? rows : mappedRows;
}

/** Returns `tables` with the items of `changes` in the rows that embed them, which the server does not send again. */
export function replaceEmbeddedItems(tables, changes) {
  const itemsById = new Map(
    changes
      .filter(({ entity, row }) => entity === 'items' && row)
      .map(({ id, row }) => [id, row]),
  );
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
