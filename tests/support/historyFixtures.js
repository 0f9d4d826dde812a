import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import times from 'lodash/times';
import { formatIsoDate } from '../../src/lib/dates';
import { buildConcert, buildVenue } from './concertFixtures';
import { buildItem, buildLog } from './fixtures';

const ARTISTS = [
  'Björk',
  'Radiohead',
  'Big Thief',
  'SZA',
  '宇多田ヒカル',
  'Mitski',
  'Godspeed You! Black Emperor',
];
const ADJECTIVES = [
  'Blue',
  'Hollow',
  'Golden',
  'Quiet',
  'Électrique',
  'Last',
  'Paper',
  'Northern',
  'Slow',
  'Velvet',
  'Wild',
];
const NOUNS = [
  'Hours',
  'Rivers',
  'Machines',
  '初恋',
  'Gardens',
  'Weather',
  'Signals',
  'Rooms',
  'Fires',
  'Mornings',
  'Letters',
  'Tides',
  'Antennas Lifted to Heaven Like Skinny Fists in the Rain',
];
const KINDS = ['album', 'album', 'song'];
const RATINGS = [8, 7, 10, 8, 6, 9, 8, 3, 7, 9, null, 8, 5, 7, 6, 4, 8];
const REVIEWS = [
  null,
  'Put it on for the train home and missed my stop. The last three songs feel like one long exhale.',
  null,
  null,
  null,
];
const LOGS_PER_CONCERT = 50;
const DATED_RATIO = 0.9;
const FAVORITE_ITEM_COUNT = 7;
const FAVORITE_INTERVAL = 4;

function getCyclicValue(values, index) {
  return values[index % values.length];
}

function buildItems(itemCount) {
  return times(itemCount, index =>
    buildItem({
      kind: getCyclicValue(KINDS, index),
      title: `${getCyclicValue(ADJECTIVES, index)} ${getCyclicValue(NOUNS, index)}`,
      artistName: getCyclicValue(ARTISTS, index % 10),
      year: 2026 - (index % 9) * (index % 8),
    }),
  );
}

/** Returns deterministic `{ logs, concerts }` that end on `today`, with repeated items and undated logs. */
export function buildHistory(logCount, today) {
  const getPastDate = dayCount =>
    formatIsoDate(subDays(parseISO(today), dayCount));
  const items = buildItems(logCount);
  const venues = [
    buildVenue(),
    buildVenue({ name: 'Roundhouse', city: 'London' }),
  ];
  const logs = times(logCount, index => {
    const isFavorite = index % FAVORITE_INTERVAL === 0;
    // The sine makes some months busier than others.
    const dayCount = Math.floor(index * 0.8 + 12 * Math.sin(index / 25));
    return buildLog({
      item: items[isFavorite ? index % FAVORITE_ITEM_COUNT : index],
      listenedOn: index < logCount * DATED_RATIO ? getPastDate(dayCount) : null,
      rating: getCyclicValue(RATINGS, index),
      review: getCyclicValue(REVIEWS, index),
      onRepeat: isFavorite,
    });
  });
  const concerts = times(Math.floor(logCount / LOGS_PER_CONCERT), index =>
    buildConcert({
      headlinerText: getCyclicValue(ARTISTS, (index + 2) % 10),
      attendedOn: getPastDate(2 + index * 33),
      venue: getCyclicValue(venues, index),
      experienceRating: getCyclicValue(RATINGS, index + 2),
      venueRating: getCyclicValue(RATINGS, index),
    }),
  );
  return { logs, concerts };
}
