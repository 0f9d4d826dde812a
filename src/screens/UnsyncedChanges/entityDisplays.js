import Bookmark from 'lucide-react-native/icons/bookmark';
import Disc3 from 'lucide-react-native/icons/disc-3';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapPin from 'lucide-react-native/icons/map-pin';
import Music from 'lucide-react-native/icons/music';
import Ticket from 'lucide-react-native/icons/ticket';
import { getConcertTitle } from '../../lib/concerts';
import { formatVenue } from '../../lib/venues';

/** Has one entry for each key of the sync module's `entities`. */
export const ENTITY_DISPLAYS = {
  items: {
    noun: 'catalog item',
    icon: Music,
    getTitle: item => item.title,
    getRoute: item => ['ItemDetail', { itemId: item.id, item }],
  },
  logs: {
    noun: 'log',
    icon: Disc3,
    getTitle: log => log.item.title,
    getRoute: log => ['LogDetail', { logId: log.id }],
  },
  venues: {
    noun: 'venue',
    icon: MapPin,
    getTitle: formatVenue,
    getRoute: venue => ['VenueDetail', { venueId: venue.id, venue }],
  },
  concerts: {
    noun: 'show',
    icon: Ticket,
    getTitle: getConcertTitle,
    getRoute: concert => ['ConcertDetail', { concertId: concert.id }],
  },
  lists: {
    noun: 'list',
    icon: ListOrdered,
    getTitle: list => list.title,
    getRoute: list => ['ListEditor', { listId: list.id }],
  },
  bookmarks: {
    noun: 'Listen later bookmark',
    icon: Bookmark,
    getTitle: bookmark => bookmark.item.title,
    getRoute: () => ['ListenLater'],
  },
};
