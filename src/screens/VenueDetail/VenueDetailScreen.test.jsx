import { screen } from '@testing-library/react-native';
import {
  buildConcert,
  buildVenue,
} from '../../../tests/support/concertFixtures';
import { buildResponse } from '../../../tests/support/createFakeApi';
import { pressButton, renderScreen } from '../../../tests/support/renderApp';

const venue = buildVenue();
const params = { venueId: venue.id };

test('averages only the rated visits to this venue', async () => {
  const visits = [9, 8, null].map(venueRating =>
    buildConcert({ venue, venueRating }),
  );

  await renderScreen('VenueDetail', {
    params,
    rows: { concerts: [...visits, buildConcert({ venueRating: 1 })] },
  });

  expect(await screen.findByLabelText('Your average 8.5')).toBeOnTheScreen();
});

test('presets a venue from the API in the Concert Editor', async () => {
  await renderScreen('VenueDetail', {
    params,
    handlers: { [`GET /venues/${venue.id}`]: () => buildResponse(venue) },
  });

  await pressButton('Log a show here');

  expect(screen.getByRole('button', { name: 'Paradiso' })).toBeOnTheScreen();
});

test("shows the friends' average of a venue that the user visited", async () => {
  const detail = { ...venue, friendsAverageRating: 7.5, friendsRatingCount: 4 };

  await renderScreen('VenueDetail', {
    params,
    rows: { concerts: [buildConcert({ venue })] },
    handlers: { [`GET /venues/${venue.id}`]: () => buildResponse(detail) },
  });

  expect(await screen.findByLabelText('4 friends 7.5')).toBeOnTheScreen();
});
