import { times } from 'lodash-es';
import { expect, test } from 'vitest';
import { createUser } from '../support/api.js';
import { createItem, createVenue } from '../support/factories.js';
import {
  importFile,
  importIntoNewAccount,
  summarizeNotices,
} from './support.js';

const HEADER = 'Artist,Date,Venue,City,Rating,Notes';

function importConcerts(lines, options) {
  return importIntoNewAccount([HEADER, ...lines], options);
}

test('makes one concert of the rows of one date and venue', async () => {
  const { concerts, notices } = await importConcerts([
    'Wilco,2015-02-17,Metro,Chicago,9,Front row',
    'Low,2015-02-17,METRO,chicago,7,Too short',
  ]);

  expect(concerts).toMatchObject([
    {
      headlinerText: 'Wilco',
      performers: ['Low'],
      experienceRating: 9,
      notes: 'Front row\n\nToo short',
    },
  ]);
  expect(summarizeNotices(notices)).toEqual([
    [3, 'merged_row'],
    [3, 'conflicting_value'],
  ]);
});

test('moves the performers past 20 to the notes', async () => {
  const lineup = times(23, index => `Band ${index}`).join(' / ');

  const { concerts, notices } = await importConcerts([
    `${lineup},2015-02-17,Metro,Chicago`,
  ]);

  expect(concerts[0].performers).toHaveLength(20);
  expect(concerts[0].notes).toBe('Also saw: Band 21, Band 22');
  expect(summarizeNotices(notices)).toEqual([[2, 'performers_in_notes']]);
});

test.each([
  ['Wilco --- Low', {}, ['Wilco', 'Low']],
  ['Wilco,Low,Tortoise', {}, ['Wilco', 'Low', 'Tortoise']],
  ['"Earth, Wind & Fire / AC/DC"', {}, ['Earth, Wind & Fire', 'AC/DC']],
  ['"Wilco, Low"', { splitsAtCommas: true }, ['Wilco', 'Low']],
  ['"Tyler, The Creator"', { splitsAtCommas: false }, ['Tyler, The Creator']],
])('splits the lineup %s', async (cells, options, expectedNames) => {
  const content = [
    'Date,Venue,City,Bands',
    `2015-02-17,Metro,Chicago,${cells}`,
  ];

  const { concerts } = await importIntoNewAccount(content, options);

  expect([concerts[0].headlinerText, ...concerts[0].performers]).toEqual(
    expectedNames,
  );
});

test('uses the default city only for rows without one', async () => {
  const { concerts } = await importConcerts(
    ['Low,2015-02-17,Metro,', 'Low,2015-02-18,Pabst,Milwaukee'],
    {
      defaultCity: 'Chicago',
    },
  );

  expect(concerts.map(concert => concert.venue.city)).toEqual([
    'Chicago',
    'Milwaukee',
  ]);
});

test('links to the existing artist and venue', async () => {
  const creator = await createUser();
  const artist = await createItem(creator, {
    kind: 'artist',
    title: 'Sigur Rós',
  });
  const venue = await createVenue(creator, {
    name: 'Élysée Montmartre',
    city: 'Paris',
  });

  const { concerts } = await importConcerts([
    'sigur ros,2015-02-17,elysee montmartre,PARIS',
  ]);

  expect(concerts).toMatchObject([
    { headlinerItemId: artist.id, venueId: venue.id },
  ]);
});

test.each([
  ['missing_date', 'Low,,Metro,Chicago'],
  ['invalid_show_date', 'Low,Summer 2015,Metro,Chicago'],
  ['upcoming_show', 'Low,2098-02-17,Metro,Chicago'],
  ['missing_venue', 'Low,2015-02-17,,Chicago'],
  ['missing_performer', ',2015-02-17,Metro,Chicago'],
])('skips a row with the reason %s', async (reason, line) => {
  const { concerts, notices } = await importConcerts([line]);

  expect(concerts).toEqual([]);
  expect(notices).toMatchObject([{ rowNumber: 2, reason, isSkipped: true }]);
});

test('removes the region after a city', async () => {
  const { concerts, notices } = await importConcerts([
    'Low,2015-02-17,Metro,"Chicago, IL"',
  ]);

  expect(concerts[0].venue.city).toBe('Chicago');
  expect(summarizeNotices(notices)).toEqual([[2, 'cities_shortened']]);
});

test.each([
  ['Show cancelled', [{ reason: 'cancelled_show', isSkipped: true }]],
  ['Missed', [{ reason: 'missed_show', isSkipped: true }]],
  ['Maybe', [{ reason: 'unknown_status', isSkipped: false }]],
  ['Attended', []],
])('gives the status %s the notices %j', async (status, expectedNotices) => {
  const { notices } = await importIntoNewAccount([
    'Artist,Date,Venue,City,Status',
    `Low,2015-02-17,Metro,Chicago,${status}`,
  ]);

  expect(notices).toMatchObject(expectedNotices);
});

test.each([
  ['Manifest Tour', 'concert', []],
  ['Hellfest', 'festival', [[2, 'festival_inferred']]],
])('imports the event %s as a %s', async (eventName, type, expectedNotices) => {
  const { concerts, notices } = await importIntoNewAccount([
    'Artist,Date,Venue,City,Event',
    `Low,2015-02-17,Metro,Chicago,${eventName}`,
  ]);

  expect(concerts).toMatchObject([{ type }]);
  expect(summarizeNotices(notices)).toEqual(expectedNotices);
});

test('adds no concert when the file is repeated', async () => {
  const line = 'Low,2015-02-17,Metro,Chicago';
  const { user } = await importConcerts([line]);

  const { counts } = await importFile(user, [HEADER, line]);

  expect(counts).toMatchObject({ concerts: 0, existing: 1 });
});
