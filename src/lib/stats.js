import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import mean from 'lodash/mean';
import orderBy from 'lodash/orderBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { rankLoggedArtists, rankSeenArtists } from './artistRanking';
import { getMonthDigits, getYear, MONTHS } from './calendar';
import { formatCount } from './format';
import { findTopItems, TOP_COUNT } from './itemRanking';
import { summarizeLogsByItem } from './logs';
import { compareDescending } from './ordering';
import { MAX_RATING, MIN_RATING } from './ratings';
import { calculateVenueAverage } from './venues';

/** @typedef {{ name: string, label: string, count: number }} Bar `label` is the short form of `name`. */

function getListenDates(logs) {
  return logs.map(log => log.listenedOn).filter(Boolean);
}

/** Returns the years that have a log or a concert, latest first. */
export function listYears(logs, concerts) {
  const dates = getListenDates(logs).concat(
    concerts.map(concert => concert.attendedOn),
  );
  return [...new Set(dates.map(getYear))].sort(compareDescending);
}

function buildMonthBars(listenDates) {
  const counts = countBy(listenDates, getMonthDigits);
  return MONTHS.map(({ digits, name }) => ({
    name,
    label: name[0],
    count: counts[digits] ?? 0,
  }));
}

function buildRatingBars(ratings) {
  const counts = countBy(ratings);
  return range(MIN_RATING, MAX_RATING + 1).map(rating => ({
    name: `Rated ${rating}`,
    label: String(rating),
    count: counts[rating] ?? 0,
  }));
}

/** Integer keys are enumerated in ascending order, so the earliest decade is first. */
function buildDecadeBars(summaries) {
  const groups = groupBy(
    summaries.filter(({ item }) => item.year && item.kind !== 'artist'),
    ({ item }) => item.year - (item.year % 10),
  );
  return Object.entries(groups).map(([decade, group]) => ({
    name: `${decade}s`,
    label: `${decade}s`,
    count: sumBy(group, summary => summary.playCount),
  }));
}

/** Returns `{ venue, averageRating, visitCount }`, or undefined when no venue is rated. */
function findBestVenue(concerts) {
  const ratedVenues = Object.values(groupBy(concerts, 'venueId'))
    .map(visits => ({
      venue: visits[0].venue,
      averageRating: calculateVenueAverage(visits),
      visitCount: visits.length,
    }))
    .filter(({ averageRating }) => averageRating !== null);
  const [bestVenue] = orderBy(
    ratedVenues,
    ['averageRating', 'visitCount'],
    ['desc', 'desc'],
  );
  return bestVenue;
}

/** An item counts once in the ratings, with its most recent rating among `logs`. */
function calculateLogStats(logs) {
  const summaries = [...summarizeLogsByItem(logs).values()];
  const ratings = summaries.map(summary => summary.rating).filter(Boolean);
  const artists = rankLoggedArtists(summaries);
  const listenDates = getListenDates(logs);
  const findTopItemsOfKind = kind =>
    findTopItems(summaries.filter(({ item }) => item.kind === kind));
  return {
    logCount: logs.length,
    undatedLogCount: logs.length - listenDates.length,
    artistCount: artists.length,
    averageRating: ratings.length > 0 ? mean(ratings) : null,
    monthBars: buildMonthBars(listenDates),
    ratingBars: buildRatingBars(ratings),
    decadeBars: buildDecadeBars(summaries),
    topArtists: artists.slice(0, TOP_COUNT),
    topAlbums: findTopItemsOfKind('album'),
    topSongs: findTopItemsOfKind('song'),
  };
}

function calculateConcertStats(concerts) {
  return {
    concertCount: concerts.length,
    mostSeenArtists: rankSeenArtists(concerts).slice(0, TOP_COUNT),
    bestConcert: maxBy(concerts, 'experienceRating'),
    bestVenue: findBestVenue(concerts),
  };
}

/** `year` is YYYY, or null for all time, which alone includes undated logs. */
export function calculateStats(logs, concerts, year) {
  const isInPeriod = date => year === null || date?.startsWith(year);
  return {
    ...calculateLogStats(logs.filter(log => isInPeriod(log.listenedOn))),
    ...calculateConcertStats(
      concerts.filter(concert => isInPeriod(concert.attendedOn)),
    ),
  };
}

/** Returns the text equivalent of a chart, such as "January: 3 logs. March: 1 log". */
export function describeBars(bars, unit) {
  return bars
    .filter(bar => bar.count > 0)
    .map(bar => `${bar.name}: ${formatCount(bar.count, unit)}`)
    .join('. ');
}
