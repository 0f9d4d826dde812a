import { describeAttendance, getConcertTitle } from './concerts';
import { describeLogging } from './logs';

/**
 * What differs between the post types. `describePost` continues the author's name in a byline,
 * `getItem` returns the catalog item to bookmark or null, and `getRoute` returns `[name, params]`.
 */
export const POST_TYPES = {
  log: {
    describePost: describeLogging,
    getTitle: log => log.item.title,
    getItem: log => log.item,
    getRoute: logId => ['LogDetail', { logId }],
  },
  concert: {
    describePost: describeAttendance,
    getTitle: getConcertTitle,
    getItem: concert => concert.headliner,
    getRoute: concertId => ['ConcertDetail', { concertId }],
  },
  list: {
    describePost: () => 'updated a list',
    getTitle: list => list.title,
    getItem: () => null,
    getRoute: listId => ['ListView', { listId }],
  },
};
