import { getConcertCover, getConcertTitle, getVenueCover } from './concerts';
import { formatDate } from './dates';
import { joinDetails } from './format';
import { describeItem } from './items';
import { formatVenue } from './venues';

const PRIVATE_CONCERT_DISPLAY = {
  cover: null,
  title: 'Private show',
  subtitle: null,
};

/** Returns the `title`, the `subtitle` and the CoverArt item `cover` of an EntryContent. */
export function getEntryDisplay({ item, venue, concert }) {
  if (item) {
    return { cover: item, title: item.title, subtitle: describeItem(item) };
  }
  if (venue) {
    return {
      cover: getVenueCover(venue),
      title: venue.name,
      subtitle: venue.city,
    };
  }
  if (concert) {
    return {
      cover: getConcertCover(concert),
      title: getConcertTitle(concert),
      subtitle: joinDetails(
        formatDate(concert.attendedOn),
        formatVenue(concert.venue),
      ),
    };
  }
  return PRIVATE_CONCERT_DISPLAY;
}

export function getEntryCovers(entries) {
  return entries.map(entry => getEntryDisplay(entry).cover).filter(Boolean);
}
