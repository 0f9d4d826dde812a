import { screen } from '@testing-library/react-native';
import { subYears } from 'date-fns/subYears';
import { buildConcert } from '../../../tests/support/concertFixtures';
import { buildLog } from '../../../tests/support/fixtures';
import { pressButton, renderScreen } from '../../../tests/support/renderApp';
import { formatIsoDate, getToday } from '../../lib/dates';

/** Four years keep the month and day on 29 February too. */
function getAnniversaryDate() {
  return formatIsoDate(subYears(Date.now(), 4));
}

test('is absent without an entry from an earlier year', async () => {
  await renderScreen('Profile', {
    rows: { logs: [buildLog({ listenedOn: getToday() })] },
  });

  await screen.findByText('Recent logs');

  expect(screen.queryByText(/ago today/)).toBeNull();
});

test('opens a single entry directly', async () => {
  const log = buildLog({
    listenedOn: getAnniversaryDate(),
    review: 'A grower',
  });
  await renderScreen('Profile', { rows: { logs: [log] } });

  await pressButton(/4 years ago today/);

  expect(await screen.findByText(/logged an album/)).toBeOnTheScreen();
});

test('opens a list of several entries', async () => {
  const date = getAnniversaryDate();
  await renderScreen('Profile', {
    rows: {
      logs: [buildLog({ listenedOn: date })],
      concerts: [buildConcert({ attendedOn: date })],
    },
  });

  await pressButton(/Big Thief at Paradiso/);

  expect(
    await screen.findByRole('heading', { name: 'On this day' }),
  ).toBeOnTheScreen();
});
