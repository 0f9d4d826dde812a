import { screen } from '@testing-library/react-native';
import {
  buildArtist,
  buildConcert,
} from '../../../tests/support/concertFixtures';
import { renderScreen } from '../../../tests/support/renderApp';

test('counts the shows of an artist as headliner and as support', async () => {
  const artist = buildArtist('Mitski');
  const concerts = [
    buildConcert({ headliner: artist }),
    buildConcert({ performers: ['Mitski'] }),
    buildConcert(),
  ];

  await renderScreen('ItemDetail', {
    params: { itemId: artist.id, item: artist },
    rows: { concerts },
  });

  expect(await screen.findByLabelText('Times seen 2')).toBeOnTheScreen();
});
