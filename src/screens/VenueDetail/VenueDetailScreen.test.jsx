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
