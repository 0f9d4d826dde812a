import { union } from 'lodash-es';

const RATING_COLUMN =
  /^(my_|your_|show_|experience_)?(rating|score|stars?|grade)(_|$)(?!date)/;
const DATE_COLUMN =
  /^(when|day|(date|listened|attended|played|heard)(_(?!releas).*)?|(listen|listening|show|concert|event|start|rating)_date|(first|last)_(listened|played|heard)|(seen|rated|logged)_(on|at))$/;
const TEXT_COLUMN = /^(my_)?(reviews?|notes?|thoughts|comments?|opinion)$/;
const ARTIST_COLUMN = /^(album_)?(artist|band|performer|act)s?(_names?)?(_s)?$/;
const ALBUM_COLUMN = /^(album|record|release)(_title|_name)?$/;
const SONG_COLUMN = /^(song|track)(_title|_name)?$/;
const TITLE_COLUMN = /^(title|name)$/;
const VENUE_COLUMN = /^venue(_name)?$/;
const LOCATION_COLUMN = /^(location|place|where)$/;
const YEAR_COLUMN =
  /^(year|released|(album_)?release_(year|date)|(year|date)_released)$/;

const LOG_PATTERNS = {
  date: [DATE_COLUMN],
  rating: [RATING_COLUMN],
  review: [TEXT_COLUMN],
};

/** For each kind, its fields with the snake_case column names that suggest them, best first. */
const PATTERNS_BY_KIND = {
  album: {
    title: [ALBUM_COLUMN, TITLE_COLUMN],
    artist: [ARTIST_COLUMN],
    year: [YEAR_COLUMN],
    ...LOG_PATTERNS,
  },
  song: {
    // Beside a title, a column named Track holds the track number.
    title: [/^title$/, SONG_COLUMN, TITLE_COLUMN],
    artist: [ARTIST_COLUMN],
    album: [ALBUM_COLUMN],
    year: [YEAR_COLUMN],
    ...LOG_PATTERNS,
  },
  artist: { title: [ARTIST_COLUMN, TITLE_COLUMN], ...LOG_PATTERNS },
  concert: {
    headliner: [
      /^headliners?$/,
      ARTIST_COLUMN,
      /^(who|line_?up|(artists|bands)_seen)$/,
    ],
    performers: [
      /^(support|open(er|ing)|with$|(other_)?(artist|band|performer|act)s?(_\d+)?$)/,
    ],
    eventName: [/^(event|festival|tour|concert|show)(_name)?$/],
    date: [DATE_COLUMN],
    venue: [VENUE_COLUMN, LOCATION_COLUMN],
    city: [/^(city|town)(_|$)/, LOCATION_COLUMN],
    rating: [RATING_COLUMN],
    venueRating: [/^venue_(rating|score|stars)/],
    notes: [TEXT_COLUMN],
    status: [/^status$/],
  },
};

const ALL_PATTERNS = Object.values(PATTERNS_BY_KIND)
  .flatMap(Object.values)
  .flat();

export const MAPPABLE_FIELDS = union(
  ...Object.values(PATTERNS_BY_KIND).map(Object.keys),
);

/** The fields that several columns can supply. */
export const REPEATABLE_FIELDS = ['performers', 'review', 'notes'];

export function listFields(kind) {
  return Object.keys(PATTERNS_BY_KIND[kind]);
}

export function listRequiredFields(kind) {
  return kind === 'concert' ? ['date', 'venue'] : ['title'];
}

export function isKnownColumn(column) {
  return ALL_PATTERNS.some(pattern => pattern.test(column));
}

export function suggestKind(columns) {
  const hasColumn = pattern => columns.some(column => pattern.test(column));
  if (hasColumn(VENUE_COLUMN)) {
    return 'concert';
  }
  if (
    hasColumn(SONG_COLUMN) ||
    (hasColumn(ALBUM_COLUMN) && hasColumn(TITLE_COLUMN))
  ) {
    return 'song';
  }
  return hasColumn(LOCATION_COLUMN) && !hasColumn(ALBUM_COLUMN)
    ? 'concert'
    : 'album';
}

/** Returns the field, or null, that each of the snake_case `columns` suggests. */
export function suggestMapping(columns, kind) {
  const mapping = columns.map(() => null);
  for (const [field, patterns] of Object.entries(PATTERNS_BY_KIND[kind])) {
    for (const pattern of patterns) {
      columns.forEach((column, index) => {
        const isAvailable =
          REPEATABLE_FIELDS.includes(field) || !mapping.includes(field);
        if (isAvailable && pattern.test(column)) {
          mapping[index] ??= field;
        }
      });
    }
  }
  // A lineup can continue in the unnamed columns after it.
  columns.forEach((column, index) => {
    if (
      column === '' &&
      ['headliner', 'performers'].includes(mapping[index - 1])
    ) {
      mapping[index] = 'performers';
    }
  });
  return mapping;
}
