import { screen } from '@testing-library/react-native';
import { buildConcert } from '../../../tests/support/concertFixtures';
import { pressButton, renderScreen } from '../../../tests/support/renderApp';

test('opens from Profile with the latest year first', async () => {
  const concerts = ['1995-06-24', '2024-06-01'].map(attendedOn =>
    buildConcert({ attendedOn }),
  );
  await renderScreen('Profile', { rows: { concerts } });

  await pressButton(/^Shows \d/);

  const [first, second] = await screen.findAllByRole('heading', {
    name: /^\d{4}$/,
  });
  expect(first).toHaveTextContent('2024');
  expect(second).toHaveTextContent('1995');
});
