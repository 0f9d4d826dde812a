// Decides which final states are correct. It uses no code of the app and no timestamps,
// only the order in which the user saved.
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';

/** The value of a key that was deleted or never written. */
export const ABSENT = undefined;

/**
 * @typedef {object} Write
 * @property {string} key
 * @property {unknown} value
 * @property {number} phoneIndex
 * @property {boolean} isClockMeasured False when the phone's clock changed after its last sync.
 * @property {(actual: unknown, value: unknown) => boolean} [isMatch] Defaults to equality.
 * @property {boolean} [isOptional] The value may be the final one, but it supersedes no write.
 * @property {boolean} [keepsOtherPhoneWrites] It supersedes only the writes of its own phone.
 * @property {string[]} [requiredKeys] The write guarantees nothing once one of these was deleted.
 * @property {string} [copyId] The id of an entry or bookmark, which each phone can add
 *   separately. A write to one copy leaves that of another phone.
 */

function isSupersededBy(write, laterWrite) {
  if (laterWrite.isOptional) {
    return false;
  }
  if (write.phoneIndex === laterWrite.phoneIndex) {
    return true;
  }
  if (laterWrite.keepsOtherPhoneWrites) {
    return false;
  }
  const isOtherCopy =
    write.value !== ABSENT &&
    laterWrite.copyId !== undefined &&
    laterWrite.copyId !== write.copyId;
  return write.isClockMeasured && laterWrite.isClockMeasured && !isOtherCopy;
}

export function createOracle() {
  /** @type {Write[]} */
  const writes = [];

  function wasDeleted(key) {
    return writes.some(write => write.key === key && write.value === ABSENT);
  }

  function isVoid({ requiredKeys = [] }) {
    return requiredKeys.some(wasDeleted);
  }

  function findLatestWrites(key) {
    return writes
      .filter(write => write.key === key)
      .filter(
        (write, index, keyWrites) =>
          !keyWrites
            .slice(index + 1)
            .filter(laterWrite => !isVoid(laterWrite))
            .some(laterWrite => isSupersededBy(write, laterWrite)),
      );
  }

  function isSatisfied(write, actual) {
    const { value, isMatch = isEqual } = write;
    return isVoid(write) || isMatch(actual, value);
  }

  /** Returns the keys whose value in the Map `actualValues` is that of no latest write. */
  function findViolations(actualValues) {
    const writtenKeys = writes.map(write => write.key);
    return union(writtenKeys, [...actualValues.keys()])
      .map(key => ({
        key,
        actual: actualValues.get(key),
        latestWrites: findLatestWrites(key),
      }))
      .filter(
        ({ actual, latestWrites }) =>
          !latestWrites.some(write => isSatisfied(write, actual)),
      );
  }

  return {
    recordWrite: write => writes.push(write),
    wasDeleted,
    findViolations,
  };
}
