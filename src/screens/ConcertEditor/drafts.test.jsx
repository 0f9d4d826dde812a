import { screen } from '@testing-library/react-native';
import { buildVenue } from '../../../tests/support/concertFixtures';
import { buildItem } from '../../../tests/support/fixtures';
import {
  fillField,
  navigateTo,
  renderScreen,
  restartApp,
} from '../../../tests/support/renderApp';

beforeEach(async () => {
  const services = await renderScreen('ConcertEditor');
  await fillField('Notes', 'Half a thought');
  await restartApp(services);
});

test('restores the draft of a concert after a restart', async () => {
  await navigateTo('ConcertEditor');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half a thought');
});

test.each([
  ['venue', buildVenue(), 'Paradiso'],
  ['headliner', buildItem({ kind: 'artist', title: 'Mitski' }), 'Mitski'],
])(
  'the draft of another concert does not replace a preset %s',
  async (field, value, name) => {
    await navigateTo('ConcertEditor', { [field]: value });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  },
);
