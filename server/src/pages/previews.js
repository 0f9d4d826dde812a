import { compact } from 'lodash-es';
import { getConcertTitle } from '../concerts/getConcertTitle.js';

/**
 * What the landing page shows of public content.
 *
 * @typedef {object} Preview
 * @property {object} user The UserSummary of the owner.
 * @property {string} action Follows the name of the owner.
 * @property {string} label
 * @property {string} title
 * @property {string | null} [subtitle]
 * @property {number | null} [rating]
 * @property {string | null} [quote]
 * @property {{ title: string, subtitle?: string | null }[]} [entries]
 * @property {number} [omittedEntryCount]
 * @property {{ label: string, value: number }[]} [counts]
 */

const PREVIEW_ENTRY_COUNT = 5;
const ITEM_NOUNS = { album: 'an album', song: 'a song', artist: 'an artist' };
const CONCERT_LABELS = {
  concert: 'Concert',
  festival: 'Festival',
  other: 'Live show',
};

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeZone: 'UTC',
});

function joinLabelParts(...parts) {
  return compact(parts).join(' · ');
}

function describeItem(item) {
  return { title: item.title, subtitle: item.artistName };
}

function describeConcert(concert) {
  return {
    title: getConcertTitle(concert),
    subtitle: `${concert.venue.name}, ${concert.venue.city}`,
  };
}

function describeEntry({ item, venue, concert }) {
  if (item) {
    return describeItem(item);
  }
  if (venue) {
    return { title: venue.name, subtitle: venue.city };
  }
  return concert ? describeConcert(concert) : { title: 'Private show' };
}

export function buildLogPreview({ user, item, rating, review }) {
  return {
    ...describeItem(item),
    user,
    action: `logged ${ITEM_NOUNS[item.kind]}`,
    label: joinLabelParts(item.kind, item.year),
    rating,
    quote: review,
  };
}

export function buildConcertPreview(concert) {
  const date = dateFormat.format(new Date(concert.attendedOn));
  return {
    ...describeConcert(concert),
    user: concert.user,
    action: 'went to a show',
    label: joinLabelParts(CONCERT_LABELS[concert.type], date),
    rating: concert.experienceRating,
    quote: concert.notes,
  };
}

export function buildListPreview({ user, kind, title, entries }) {
  const shownEntries = entries.slice(0, PREVIEW_ENTRY_COUNT);
  return {
    user,
    action: 'made a list',
    label: joinLabelParts(
      kind === 'concert' ? 'shows' : `${kind}s`,
      entries.length,
    ),
    title,
    entries: shownEntries.map(describeEntry),
    omittedEntryCount: entries.length - shownEntries.length,
  };
}

export function buildProfilePreview(profile) {
  return {
    user: profile,
    action: 'is on Earmark',
    label: 'Profile',
    title: profile.displayName,
    subtitle: `@${profile.handle}`,
    counts: [
      { label: 'Logs', value: profile.logCount },
      { label: 'Shows', value: profile.concertCount },
      { label: 'Followers', value: profile.followerCount },
    ],
  };
}
