import orderBy from 'lodash/orderBy';
import { getDateYear, getMonthAndDay } from './dates';
import {
  compareDiaryEntries,
  createConcertEntry,
  createLogEntry,
} from './diary';

/** Returns the diary entries that have the month and day of `today` in an earlier year. */
export function findAnniversaryEntries(logs, concerts, today) {
  const monthAndDay = getMonthAndDay(today);
  const isAnniversary = date => date?.endsWith(monthAndDay) && date < today;
  return [
    ...logs
      .filter(log => isAnniversary(log.listenedOn))
      .map(log => createLogEntry(log)),
    ...concerts
      .filter(concert => isAnniversary(concert.attendedOn))
      .map(createConcertEntry),
  ].sort(compareDiaryEntries);
}

/** Prefers a concert, then the highest rating, then the earliest year. */
export function pickFeaturedEntry(entries) {
  const [featuredEntry] = orderBy(
    entries,
    [
      ({ kind }) => kind === 'concert',
      ({ post }) => post.experienceRating ?? post.rating ?? 0,
      'date',
    ],
    ['desc', 'desc', 'asc'],
  );
  return featuredEntry;
}

/** Returns "A year ago today" or "3 years ago today". */
export function formatAnniversary(isoDate, today) {
  const yearCount = Number(getDateYear(today)) - Number(getDateYear(isoDate));
  return yearCount === 1 ? 'A year ago today' : `${yearCount} years ago today`;
}
