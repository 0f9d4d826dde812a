import uniqueId from 'lodash/uniqueId';
import { createManualItem, selectLocalItems } from '../../../src/store/items';
import { createVenue } from '../../../src/store/venues';
import { selectMutations } from '../../../src/sync/queueSlice';
import { ABSENT } from './createOracle';
import { getContentKey, getFieldKey, VISIBILITIES } from './modelKeys';

/** With few names, both phones often add the same item or venue. */
const NAME_COUNT = 3;

/** A conflict may make a row more private than the user's latest choice, but never less. */
function isAtLeastAsStrict(actual, visibility) {
  return (
    actual === ABSENT ||
    VISIBILITIES.indexOf(actual) >= VISIBILITIES.indexOf(visibility)
  );
}

/** Returns what a save command needs. `rowIndex` and `valueIndex` are its random choices. */
export function createSaveContext({ phones, oracle, userId }, step) {
  const { phoneIndex, rowIndex, valueIndex } = step;
  const phone = phones[phoneIndex];
  const getName = kind => `${kind} ${valueIndex % NAME_COUNT} ${userId}`;
  const pickValue = values => values[valueIndex % values.length];

  function recordWrite(key, value, options) {
    const isClockMeasured = phone.isClockMeasured();
    oracle.recordWrite({ key, value, phoneIndex, isClockMeasured, ...options });
  }

  return {
    valueIndex,
    pickValue,
    recordWrite,
    dispatch: phone.dispatchSave,
    select: phone.select,
    wasDeleted: oracle.wasDeleted,
    isOtherPhoneSynced:
      phones[1 - phoneIndex].select(selectMutations).length === 0,
    text: uniqueId('text '),
    visibility: pickValue(VISIBILITIES),
    pickRow: rows => rows[rowIndex % rows.length],
    recordVisibility({ id, visibility }, editedRow) {
      if (visibility !== editedRow?.visibility) {
        recordWrite(getFieldKey(id, 'visibility'), visibility, {
          isMatch: isAtLeastAsStrict,
        });
      }
    },
    async findOrCreateItem(kind) {
      const title = getName(kind);
      const artistName = kind === 'artist' ? null : 'The Fixtures';
      const item =
        phone.select(selectLocalItems).find(local => local.title === title) ??
        (await phone.dispatchSave(
          createManualItem({ kind, title, artistName, year: null }),
        ));
      recordWrite(getContentKey({ item }), true);
      return item;
    },
    async findOrCreateVenue() {
      const venue = await phone.dispatchSave(
        createVenue({ name: getName('venue'), city: 'Leeds' }),
      );
      recordWrite(getContentKey({ venue }), true);
      return venue;
    },
  };
}
