import { compact, sortBy } from 'lodash-es';
import { groupInBatches, mapInBatches } from '../../lib/batches.js';
import { MAX_NOTE_LENGTH } from '../../lists/entries/schemas.js';
import { listCreateSchema, MAX_TITLE_LENGTH } from '../../lists/schemas.js';

function readRef(row, kind) {
  if (kind !== 'venue' && kind !== 'concert') {
    const item = row.readItem(kind);
    return item && { item };
  }
  const venue = row.readVenue();
  if (kind === 'venue') {
    return venue && { venue };
  }
  return venue && { concert: { venue, attendedOn: row.readDate() } };
}

function readEntry(row, kind) {
  const ref = readRef(row, kind);
  const note = row.limitText(row.values.notes, MAX_NOTE_LENGTH);
  return ref && { rowNumber: row.rowNumber, note, ...ref };
}

async function readList(rows) {
  const [firstRow] = rows;
  const { listTitle, kind: kindText = '' } = firstRow.values;
  const kind = listCreateSchema.shape.kind.safeParse(
    kindText.toLowerCase(),
  ).data;
  if (!kind || !listTitle) {
    rows.forEach(row => row.skipRow(kind ? 'missing_title' : 'invalid_kind'));
    return null;
  }
  // The row of an empty list has no entry.
  const entryRows = sortBy(
    rows.filter(({ values }) => values.rank || values.title || values.venue),
    row => Number(row.values.rank),
  );
  return {
    rowNumber: firstRow.rowNumber,
    title: firstRow.limitText(listTitle, MAX_TITLE_LENGTH),
    kind,
    visibility: firstRow.readVisibility(),
    entries: compact(
      await mapInBatches(entryRows, row => readEntry(row, kind)),
    ),
  };
}

/** Reads the lists.csv of an export, which has one row for each entry. */
export async function readLists(rows) {
  const groups = await groupInBatches(rows, ({ values }) =>
    [values.listNumber, values.kind, values.listTitle].join(),
  );
  const lists = [];
  for (const listRows of groups.values()) {
    lists.push(await readList(listRows));
  }
  return { lists: compact(lists) };
}
