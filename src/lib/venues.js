import mean from 'lodash/mean';
import { createTextMatcher, normalizeText } from './text';

/** Returns "Paradiso, Amsterdam". */
export function formatVenue({ name, city }) {
  return `${name}, ${city}`;
}

/** Returns the `venues` whose name and city contain every word of `query`. */
export function filterVenues(venues, query) {
  const matchesQuery = createTextMatcher(query);
  return venues.filter(venue =>
    matchesQuery(normalizeText(formatVenue(venue))),
  );
}

/** Returns the mean `venueRating` of `concerts`, or null when none has one. */
export function calculateVenueAverage(concerts) {
  const ratings = concerts.map(concert => concert.venueRating).filter(Boolean);
  return ratings.length > 0 ? mean(ratings) : null;
}
