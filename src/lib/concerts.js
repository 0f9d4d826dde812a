import groupBy from 'lodash/groupBy';
import { getItemPalette } from './coverDesign';
import { getDateYear } from './dates';
import { joinDetails } from './format';
import { compareByCreation, compareDescending } from './ordering';
import { buildSearchText, createTextMatcher, normalizeText } from './text';
import { formatVenue } from './venues';

export const CONCERT_TYPE_OPTIONS = [
  { value: 'concert', label: 'Concert' },
  { value: 'festival', label: 'Festival' },
  { value: 'other', label: 'Other' },
];

export const CONCERT_TYPE_LABELS = {
  concert: 'Concert',
  festival: 'Festival',
  other: 'Live',
};

/** Orders concerts from the most recent to the oldest. */
export function compareConcerts(first, second) {
  return (
    compareDescending(first.attendedOn, second.attendedOn) ||
    compareByCreation(first, second)
  );
}

/** Returns null for a festival that has only an event name. */
export function getHeadlinerName({ headliner, headlinerText }) {
  return headliner?.title ?? headlinerText;
}

export function hasHeadlinerOrFestivalName(concert) {
  const hasFestivalName = concert.type === 'festival' && !!concert.eventName;
  return hasFestivalName || !!getHeadlinerName(concert);
}

/** Returns the event name of a festival that has one, and otherwise the headliner. */
export function getConcertTitle(concert) {
  return (
    (concert.type === 'festival' && concert.eventName) ||
    getHeadlinerName(concert)
  );
}

/** Returns the headliner or the event name, whichever is not the title, or undefined. */
function getConcertSubtitle(concert) {
  const title = getConcertTitle(concert);
  return [getHeadlinerName(concert), concert.eventName].find(
    name => name && name !== title,
  );
}

/** Returns the line that is shown beneath the title of `concert`. */
export function describeConcert(concert) {
  return joinDetails(getConcertSubtitle(concert), formatVenue(concert.venue));
}

function describePerformers([firstName, ...otherNames]) {
  return otherNames.length > 0
    ? `with ${firstName}\u00A0+${otherNames.length}`
    : `with ${firstName}`;
}

/** Returns the line beneath the title of `concert` on the screen of its venue. */
export function describeVisit(concert) {
  const { performers, venueRating } = concert;
  return joinDetails(
    getConcertSubtitle(concert),
    performers.length > 0 && describePerformers(performers),
    venueRating && `Venue\u00A0${venueRating}/10`,
  );
}

/** Returns "went to a show". */
export function describeAttendance({ type }) {
  return `went to a ${type === 'festival' ? 'festival' : 'show'}`;
}

/** Returns the `item` with which CoverArt draws `concert`. */
export function getConcertCover(concert) {
  return { kind: 'concert', title: getConcertTitle(concert) };
}

/** Returns the `item` with which CoverArt draws `venue`. */
export function getVenueCover(venue) {
  return { kind: 'venue', title: venue.name, artistName: venue.city };
}

/** Returns the palette of the headliner's generated cover. */
export function getConcertPalette(concert) {
  return getItemPalette({
    kind: 'artist',
    title: getHeadlinerName(concert) ?? concert.eventName,
  });
}

/** A catalog headliner matches by id, because two artists can have one name. Free text matches by name. */
export function hasPerformer(concert, artist) {
  const artistName = normalizeText(artist.title);
  return (
    concert.headlinerItemId === artist.id ||
    [concert.headlinerText, ...concert.performers].some(
      name => name !== null && normalizeText(name) === artistName,
    )
  );
}

/** Returns the `concerts` whose names, venue and date contain every word of `query`. */
export function filterConcerts(concerts, query) {
  const matchesQuery = createTextMatcher(query);
  return concerts.filter(concert =>
    matchesQuery(
      buildSearchText([
        getConcertTitle(concert),
        describeConcert(concert),
        concert.attendedOn,
      ]),
    ),
  );
}

/** Returns `{ year, concerts }` for each year of `concerts`, latest year first. */
export function groupConcertsByYear(concerts) {
  const groups = groupBy(concerts, concert => getDateYear(concert.attendedOn));
  return Object.keys(groups)
    .sort(compareDescending)
    .map(year => ({ year, concerts: groups[year] }));
}
