import times from 'lodash/times';
import { buildConcert, buildVenue } from '../../tests/support/concertFixtures';
import { buildItem, buildLog } from '../../tests/support/fixtures';
import {
  calculateStats,
  describeBars,
  findDefaultYear,
  listYears,
} from './stats';

const album = buildItem({ year: 1971 });
const song = buildItem({ kind: 'song', artistName: 'SZA', year: 2020 });
const logs = [
  buildLog({ item: album, listenedOn: '2026-12-31', rating: null }),
  buildLog({ item: album, listenedOn: '2026-12-01', rating: 9 }),
  buildLog({ item: song, listenedOn: '2026-01-01', rating: 6 }),
  buildLog({ item: album, listenedOn: '2025-12-31', rating: 2 }),
  buildLog({ item: buildItem({ year: null }), listenedOn: null, rating: 3 }),
];
const concerts = [buildConcert({ attendedOn: '2019-02-09' })];

test('lists the years of dated logs and concerts, latest first', () => {
  expect(listYears(logs, concerts)).toEqual(['2026', '2025', '2019']);
});

test.each([
  [
    '2026',
    { logCount: 3, artistCount: 2, concertCount: 0, averageRating: 7.5 },
  ],
  ['2025', { logCount: 1, artistCount: 1, concertCount: 0, averageRating: 2 }],
  [
    '2019',
    { logCount: 0, artistCount: 1, concertCount: 1, averageRating: null },
  ],
  [
    null,
    { logCount: 5, undatedLogCount: 1, concertCount: 1, averageRating: 6 },
  ],
])('calculates the totals of year %s', (year, expected) => {
  expect(calculateStats(logs, concerts, year)).toMatchObject(expected);
});

test.each([
  ['monthBars', 'log', 'January: 1 log. December: 3 logs'],
  ['ratingBars', 'item', 'Rated 3: 1 item. Rated 6: 1 item. Rated 9: 1 item'],
  ['decadeBars', 'log', '1970s: 3 logs. 2020s: 1 log'],
])('describes the all-time %s as text', (chart, unit, expected) => {
  expect(describeBars(calculateStats(logs, [], null)[chart], unit)).toBe(
    expected,
  );
});

test('counts concerts by month', () => {
  const { concertMonthBars } = calculateStats([], concerts, '2019');

  expect(describeBars(concertMonthBars, 'show')).toBe('February: 1 show');
});

test.each([
  [19, '2027'],
  [20, '2026'],
])(
  'with 1 log in 2027 and %i in 2026 the default year is %s',
  (logCount, expectedYear) => {
    const dates = ['2027-01-02', ...times(logCount, () => '2026-05-01')];
    const datedLogs = dates.map(listenedOn => buildLog({ listenedOn }));

    expect(findDefaultYear(datedLogs, [])).toBe(expectedYear);
  },
);

test('ranks albums and songs separately', () => {
  expect(calculateStats(logs, [], '2026')).toMatchObject({
    topAlbums: [{ item: album, playCount: 2 }],
    topSongs: [{ item: song, playCount: 1 }],
  });
});

test('picks the most recent of the best rated concerts', () => {
  const ratedConcerts = [null, 7, 10, 10].map(experienceRating =>
    buildConcert({ experienceRating }),
  );

  expect(calculateStats([], ratedConcerts, null).bestConcert).toBe(
    ratedConcerts[2],
  );
});

test('picks the venue with the best average, then the most visits', () => {
  const venue = buildVenue({ name: 'Roundhouse' });
  const venueConcerts = [
    buildConcert({ venueRating: 8 }),
    ...[7, 9, null].map(venueRating => buildConcert({ venue, venueRating })),
  ];

  expect(calculateStats([], venueConcerts, null).bestVenue).toEqual({
    venue,
    averageRating: 8,
    visitCount: 3,
  });
});

test('has no best concert or venue when no concert is rated', () => {
  const concert = buildConcert({ experienceRating: null, venueRating: null });

  expect(calculateStats([], [concert], null)).toMatchObject({
    bestConcert: undefined,
    bestVenue: undefined,
  });
});
