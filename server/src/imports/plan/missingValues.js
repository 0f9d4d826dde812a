import { compact, map } from 'lodash-es';
import { forEachInBatches, mapInBatches } from '../../lib/batches.js';
import { normalizeText } from '../../lib/text.js';
import { createNotice } from '../notices.js';

/** The values of a row that are not part of its key, as text for a notice. */
const VALUE_GETTER_BY_ENTITY = {
  logs: log => [log.review],
  concerts: concert => [
    concert.headliner?.title ?? concert.headlinerText,
    ...concert.performers,
    concert.eventName,
    concert.experienceRating && `rating ${concert.experienceRating}`,
    concert.venueRating && `venue rating ${concert.venueRating}`,
    concert.notes,
  ],
  lists: list => map(list.entries, 'note'),
};

/** Returns a notice for each of the identified `rows` that is stored but has values that no stored row with its key has. */
export async function listMissingValueNotices(
  entity,
  { rows, storedRows, getKey },
) {
  const getValues = row => compact(VALUE_GETTER_BY_ENTITY[entity](row));
  const getValueKey = (row, value) => `${getKey(row)} ${normalizeText(value)}`;
  const storedValueKeys = new Set();
  await forEachInBatches(storedRows, row =>
    getValues(row).forEach(value =>
      storedValueKeys.add(getValueKey(row, value)),
    ),
  );
  const notices = await mapInBatches(
    rows.filter(row => row.isStored),
    row => {
      const missingValues = getValues(row).filter(
        value => !storedValueKeys.has(getValueKey(row, value)),
      );
      return (
        missingValues.length > 0 &&
        createNotice(
          row.rowNumber,
          'existing_row_differs',
          missingValues.join(', '),
        )
      );
    },
  );
  return compact(notices);
}
