/** Compares two ISO dates or timestamps for a descending sort in which null is last. */
export function compareDescending(first, second) {
  if (first === second) {
    return 0;
  }
  return (first ?? '') > (second ?? '') ? -1 : 1;
}
