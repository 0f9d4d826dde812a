import { expect, test } from 'vitest';
import {
  importIntoNewAccount,
  readFixture,
  summarizeLog,
  summarizeNotices,
} from './support.js';

test('imports the ratings of Rate Your Music', async () => {
  const { logs } = await importIntoNewAccount(
    readFixture('rate-your-music.txt'),
  );

  expect(logs.map(summarizeLog)).toEqual([
    ['Nick Drake', 'Pink Moon', 1972, 9, null, 'Short & quiet.'],
    ['Belle & Sebastian', "If You're Feeling Sinister", 1996, 7, null, null],
    ['細野晴臣', 'Hosono House', null, null, null, null],
  ]);
});

test('reads no review from the quotes that a spreadsheet leaves in a Rate Your Music export', async () => {
  const { logs } = await importIntoNewAccount([
    'RYM Album,Last Name,Title,Rating,Review',
    '11,Low,Trust,8,"  """""',
  ]);

  expect(logs[0].review).toBeNull();
});

test('imports the ratings of Album of the Year', async () => {
  const { logs } = await importIntoNewAccount(
    readFixture('album-of-the-year.csv'),
  );

  expect(logs.map(summarizeLog)).toEqual([
    ['Adele', '25', 2015, 7, '2024-02-03', null],
    [
      'Black Country, New Road',
      'Ants from Up There',
      2022,
      1,
      '2023-11-05',
      null,
    ],
  ]);
});

test('imports the past shows of Concert Archives', async () => {
  const { concerts } = await importIntoNewAccount(
    readFixture('concert-archives.csv'),
  );

  expect(concerts).toMatchObject([
    {
      type: 'festival',
      eventName: 'Outside Lands',
      attendedOn: '2023-08-11',
      headlinerText: 'Alvvays',
      performers: ['Soccer Mommy'],
      venue: { name: 'Golden Gate Park', city: 'San Francisco' },
    },
    {
      type: 'concert',
      attendedOn: '2022-06-07',
      headlinerText: 'Earth, Wind & Fire',
      performers: ['AC/DC'],
      experienceRating: null,
      venueRating: null,
    },
  ]);
});

test('lists the shows of Concert Archives that it skips', async () => {
  const { notices } = await importIntoNewAccount(
    readFixture('concert-archives.csv'),
  );

  expect(summarizeNotices(notices.filter(notice => notice.isSkipped))).toEqual([
    [2, 'upcoming_show'],
    [5, 'cancelled_show'],
    [6, 'rescheduled_show'],
    [7, 'missing_venue'],
  ]);
});

test.each([
  ['commas', 'Artist,Album,Stars,Date\nBjörk,Post,4.5,2024-02-23\n'],
  ['semicolons', 'Artist;Album;Stars;Date\nBjörk;Post;4,5;23.02.2024'],
  ['tabs', 'Artist\tAlbum\tStars\tDate\nBjörk \tPost\t4.5\t2/23/24\n'],
  [
    'a BOM and CRLF',
    '\ufeffARTIST,album,STARS,date\r\nBjörk,Post,4.5,2024-02-23\r\n',
  ],
  [
    'a title and blank rows',
    'Album\n,,,\nArtist,Album,Stars,Date\n\nBjörk,Post,4.5,2024-02-23\n,,,\n',
  ],
  [
    'a million blank rows at the end',
    `Artist,Album,Stars,Date\nBjörk,Post,4.5,2024-02-23\n${',,,\n'.repeat(1e6)}`,
  ],
])('imports a spreadsheet with %s', async (name, content) => {
  const { logs } = await importIntoNewAccount(content);

  expect(logs.map(summarizeLog)).toEqual([
    ['Björk', 'Post', null, 9, '2024-02-23', null],
  ]);
});

test('imports songs when the header has a song column', async () => {
  const { logs } = await importIntoNewAccount([
    'Song,Artist,Album',
    'Isobel,Björk,Post',
  ]);

  expect(logs[0].item).toMatchObject({ kind: 'song', title: 'Isobel' });
});

test('applies the mapping of the request to an unknown header', async () => {
  const { logs } = await importIntoNewAccount(
    ['Platte;Gruppe;Punkte', 'Ege Bamyasi;Can;18'],
    {
      kind: 'album',
      mapping: ['title', 'artist', 'rating'],
      ratingScale: 20,
    },
  );

  expect(logs.map(summarizeLog)).toEqual([
    ['Can', 'Ege Bamyasi', null, 9, null, null],
  ]);
});
