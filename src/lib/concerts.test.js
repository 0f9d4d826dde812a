import { buildArtist, buildConcert } from '../../tests/support/concertFixtures';
import {
  describeConcert,
  describeVisit,
  getConcertTitle,
  hasPerformer,
} from './concerts';

test.each([
  [{ type: 'concert', eventName: 'Winter Tour' }, 'Big Thief'],
  [{ type: 'festival', eventName: 'Primavera' }, 'Primavera'],
  [{ type: 'festival' }, 'Big Thief'],
])('getConcertTitle of %j is %s', (fields, expected) => {
  expect(getConcertTitle(buildConcert(fields))).toBe(expected);
});

test("describeConcert names a festival's headliner and venue", () => {
  const concert = buildConcert({ type: 'festival', eventName: 'Primavera' });

  expect(describeConcert(concert)).toBe('Big Thief\u00A0· Paradiso, Amsterdam');
});

test.each([
  [{ performers: ['A'] }, 'with A\u00A0· Venue\u00A06/10'],
  [{ performers: ['A', 'B', 'C'] }, 'with A\u00A0+2\u00A0· Venue\u00A06/10'],
  [{ venueRating: null }, ''],
])('describeVisit of %j is "%s"', (fields, expected) => {
  expect(describeVisit(buildConcert(fields))).toBe(expected);
});

describe('hasPerformer', () => {
  const artist = buildArtist('Björk');

  test.each([
    ['the catalog headliner', { headliner: artist }, true],
    ['a free-text headliner', { headlinerText: 'bjork' }, true],
    ['another performer', { performers: ['BJÖRK'] }, true],
    ['a part of a name', { performers: ['Björk Tribute'] }, false],
    ['another artist of that name', { headliner: buildArtist('Björk') }, false],
  ])('checks %s', (description, fields, expected) => {
    expect(hasPerformer(buildConcert(fields), artist)).toBe(expected);
  });
});
