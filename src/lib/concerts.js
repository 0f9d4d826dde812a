import { compareByCreation, compareDescending } from './ordering';

/** Orders concerts from the most recent to the oldest. */
export function compareConcerts(first, second) {
  return (
    compareDescending(first.attendedOn, second.attendedOn) ||
    compareByCreation(first, second)
  );
}
