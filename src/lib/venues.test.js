import { buildVenue } from '../../tests/support/concertFixtures';
import { filterVenues, suggestVenueName } from './venues';

test('finds a venue without its punctuation', () => {
  const venues = [buildVenue({ name: 'Ronnie Scott’s', city: 'London' })];

  expect(filterVenues(venues, 'ronnie scotts')).toEqual(venues);
});

test.each([
  ['Paradiso amsterdam', 'Amsterdam', 'Paradiso'],
  ['Blue Note, New York ', 'new york', 'Blue Note'],
  ['Velodrome', 'Rome', null],
  ['Amsterdam', 'Amsterdam', null],
  ['The Old Church', '', null],
])('for the name %j in %j suggests %j', (name, city, expectedName) => {
  expect(suggestVenueName({ name, city })).toBe(expectedName);
});
