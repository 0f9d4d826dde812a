import { calculateAverageRating } from './ratings';
import { buildSearchText, createTextMatcher, isSameText } from './text';

/** Returns "Paradiso, Amsterdam". */
export function formatVenue({ name, city }) {
  return `${name}, ${city}`;
}

/** Returns the `venues` whose name and city contain every word of `query`. */
export function filterVenues(venues, query) {
  const matchesQuery = createTextMatcher(query);
  return venues.filter(venue =>
    matchesQuery(buildSearchText([formatVenue(venue)])),
  );
}

function splitWords(text) {
  return text.trim().split(/\s+/);
}

/**
 * Returns `name` without a trailing `city`, or null when it has none. It is only a
 * suggestion, because a name such as "Philharmonie de Paris" needs its city.
 */
export function suggestVenueName({ name, city }) {
  const words = splitWords(name);
  const trailingWords = words.splice(-splitWords(city).length);
  if (words.length === 0 || !isSameText(trailingWords.join(' '), city)) {
    return null;
  }
  return words.join(' ').replace(/,$/, '');
}

/** Returns the mean `venueRating` of `concerts`, or null when none has one. */
export function calculateVenueAverage(concerts) {
  return calculateAverageRating(concerts.map(concert => concert.venueRating));
}
