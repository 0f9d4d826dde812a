/** Compares two ISO dates or timestamps for a descending sort in which null is last. */
export function compareDescending(first, second) {
  if (first === second) {
    return 0;
  }
  return (first ?? '') > (second ?? '') ? -1 : 1;
}

/** Orders rows from the newest to the oldest. The id makes the order the same on every device. */
export function compareByCreation(first, second) {
  return (
    compareDescending(first.createdAt, second.createdAt) ||
    compareDescending(first.id, second.id)
  );
}
