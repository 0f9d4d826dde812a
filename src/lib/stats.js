import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import {
  rankArtists,
  rankLoggedArtists,
  rankSeenArtists,
} from './artistRanking';
import { MONTHS } from './calendar';
import { getDateYear, getMonthDigits, isInYear } from './dates';
import { formatCount } from './format';
import { findTopItems, TOP_COUNT } from './itemRanking';
import { summarizeLogsByItem } from './logs';
import { compareDescending } from './ordering';
import { calculateAverageRating, MAX_RATING, MIN_RATING } from './ratings';
import { calculateVenueAverage } from './venues';

/** @typedef {{ name: string, label: string, count: number }} Bar `label` is the short form of `name`. */

const MIN_DEFAULT_YEAR_POST_COUNT = 20;

function getConcertDates(concerts) {
  return concerts.map(concert => concert.attendedOn);
}

function getListenDates(logs) {
  return logs.map(log => log.listenedOn).filter(Boolean);
}

function countPostsByYear(logs, concerts) {
  return countBy(
    [...getListenDates(logs), ...getConcertDates(concerts)],
    getDateYear,
  );
}

/** Returns the years that have a log or a concert, latest first. */
export function listYears(logs, concerts) {
  return Object.keys(countPostsByYear(logs, concerts)).sort(compareDescending);
}

/** Returns the latest year with MIN_DEFAULT_YEAR_POST_COUNT posts, else the latest year, else null. */
export function findDefaultYear(logs, concerts) {
  const postCounts = countPostsByYear(logs, concerts);
  const years = listYears(logs, concerts);
  return (
    years.find(year => postCounts[year] >= MIN_DEFAULT_YEAR_POST_COUNT) ??
    years[0] ??
    null
  );
}

function buildMonthBars(dates) {
  const counts = countBy(dates, getMonthDigits);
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
    .map(venueConcerts => ({
      venue: venueConcerts[0].venue,
      averageRating: calculateVenueAverage(venueConcerts),
      visitCount: venueConcerts.length,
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
  const listenDates = getListenDates(logs);
  const findTopItemsOfKind = kind =>
    findTopItems(summaries.filter(({ item }) => item.kind === kind));
  return {
    logCount: logs.length,
    undatedLogCount: logs.length - listenDates.length,
    loggedArtists: rankLoggedArtists(summaries),
    averageRating: calculateAverageRating(ratings),
    monthBars: buildMonthBars(listenDates),
    ratingBars: buildRatingBars(ratings),
    decadeBars: buildDecadeBars(summaries),
    topAlbums: findTopItemsOfKind('album'),
    topSongs: findTopItemsOfKind('song'),
  };
}

function calculateConcertStats(concerts) {
  return {
    concertCount: concerts.length,
    concertMonthBars: buildMonthBars(getConcertDates(concerts)),
    seenArtists: rankSeenArtists(concerts),
    bestConcert: maxBy(concerts, 'experienceRating'),
    bestVenue: findBestVenue(concerts),
  };
}

/** `year` is YYYY, or null for all time, which alone includes undated logs. */
export function calculateStats(logs, concerts, year) {
  const { loggedArtists, ...logStats } = calculateLogStats(
    logs.filter(log => isInYear(log.listenedOn, year)),
  );
  const { seenArtists, ...concertStats } = calculateConcertStats(
    concerts.filter(concert => isInYear(concert.attendedOn, year)),
  );
  return {
    ...logStats,
    ...concertStats,
    artistCount: rankArtists([...loggedArtists, ...seenArtists]).length,
    topArtists: loggedArtists.slice(0, TOP_COUNT),
    mostSeenArtists: seenArtists.slice(0, TOP_COUNT),
  };
}

/** Returns the text equivalent of a chart, such as "January: 3 logs. March: 1 log". */
export function describeBars(bars, unit) {
  return bars
    .filter(bar => bar.count > 0)
    .map(bar => `${bar.name}: ${formatCount(bar.count, unit)}`)
    .join('. ');
}
