import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import maxBy from 'lodash/maxBy';
import omit from 'lodash/omit';
import { zVisibility } from '../api/generated/schemas';
import { getUtcOffsetMinutes } from '../lib/dates';
import { buildMutation } from './enqueueMutation';
import { entities } from './entities';
import { getOrderSubjectId } from './mutations/listMutations';

const EMBEDDED_FIELDS = ['item', 'headliner', 'venue', 'fromUser', 'entries'];

function isNewer(row, serverRow) {
  return Date.parse(row.updatedAt) > Date.parse(serverRow.updatedAt);
}

/** The server ignores the fields of `row` that a request does not have. */
function buildRowWrite(type, row) {
  const { itemId, headlinerItemId, venueId } = row;
  return buildMutation({
    type,
    rowId: row.id,
    dependencyIds: [itemId, headlinerItemId, venueId].filter(Boolean),
    row,
    values: {
      ...omit(row, EMBEDDED_FIELDS),
      utcOffsetMinutes: getUtcOffsetMinutes(),
    },
    updatedAt: row.updatedAt ?? row.createdAt ?? row.cachedAt,
  });
}

/** Only rows with a visibility can be updated. Another phone may have restricted one since the restore. */
function buildRowWrites(entity, row, serverRow) {
  if (!serverRow) {
    // A request cannot create an imported row.
    return row.isImported ? [] : [buildRowWrite(`${entity}/create`, row)];
  }
  if (!row.visibility || !isNewer(row, serverRow)) {
    return [];
  }
  const visibility = maxBy([row.visibility, serverRow.visibility], value =>
    zVisibility.options.indexOf(value),
  );
  return [buildRowWrite(`${entity}/update`, { ...row, visibility })];
}

function buildEntryWrites(entry, serverEntry) {
  const { id, listId, refId, note, updatedAt } = entry;
  const buildWrite = fields =>
    buildMutation({
      ...fields,
      rowId: listId,
      subjectId: id,
      dependencyIds: [listId, refId],
      updatedAt,
    });
  const isNoteLost = serverEntry ? isNewer(entry, serverEntry) : note !== null;
  return [
    !serverEntry &&
      buildWrite({ type: 'listEntries/create', row: entry, values: { refId } }),
    isNoteLost && buildWrite({ type: 'listEntries/update', values: { note } }),
  ].filter(Boolean);
}

function buildOrderWrites(list, serverList) {
  const getEntryIds = ({ entries }) => entries.map(entry => entry.id);
  const entryIds = getEntryIds(list);
  const isOrderLost =
    serverList &&
    isNewer(list, serverList) &&
    !isEqual(entryIds, getEntryIds(serverList));
  if (!isOrderLost) {
    return [];
  }
  return [
    buildMutation({
      type: 'lists/reorder',
      rowId: list.id,
      subjectId: getOrderSubjectId(list.id),
      values: { entryIds },
      updatedAt: list.updatedAt,
    }),
  ];
}

function buildListWrites(list, serverList) {
  const serverEntries = keyBy(serverList?.entries, 'id');
  return [
    ...buildRowWrites('lists', { ...list, entries: [] }, serverList),
    ...list.entries.flatMap(entry =>
      buildEntryWrites(entry, serverEntries[entry.id]),
    ),
    ...buildOrderWrites(list, serverList),
  ];
}

/**
 * Returns the mutations that repeat the writes which the confirmed `tables` have and a
 * restored database lacks. `serverChanges` are all the changes in that database.
 */
export function buildRecoveryMutations(tables, serverChanges) {
  const serverRows = new Map(serverChanges.map(({ id, row }) => [id, row]));
  return Object.keys(entities).flatMap(entity =>
    tables[entity]
      .filter(row => serverRows.get(row.id) !== null)
      .flatMap(row =>
        entity === 'lists'
          ? buildListWrites(row, serverRows.get(row.id))
          : buildRowWrites(entity, row, serverRows.get(row.id)),
      ),
  );
}
