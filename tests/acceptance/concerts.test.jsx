import { screen, waitFor } from '@testing-library/react-native';
import { createVenue } from '../../src/store/venues';
import { saveConcert } from '../support/concertFixtures';
import { createDevice } from '../support/createDevice';
import {
  fillField,
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
  setConnected,
} from '../support/renderApp';
import { createUser } from '../support/testApi';

async function getConcerts(user) {
  return (await user.get('/concerts')).body.items;
}

function waitForServerConcerts(user, expectedConcerts) {
  return waitFor(async () =>
    expect(await getConcerts(user)).toMatchObject(expectedConcerts),
  );
}

/** Returns a new user whose device has queued a venue and a concert there. */
async function queueConcertAtNewVenue(name, city) {
  const user = await createUser();
  const device = await createDevice(user.session);
  const venue = await device.dispatch(createVenue({ name, city }));
  return { user, device, concert: await saveConcert(device, { venue }) };
}

async function openConcertMenu() {
  const { user, device, concert } = await queueConcertAtNewVenue(
    'Vera',
    'Groningen',
  );
  await device.syncOnce();
  await launchApp({ session: user.session });
  await navigateTo('ConcertDetail', { concertId: concert.id });
  await pressButton('More');
  return user;
}

async function addVenue(name, city) {
  await fillField('Search venues', name);
  await screen.findByText(`No venues called “${name}”`);
  await pressButton('Add it yourself');
  await fillField('City', city);
  await pressButton('Add venue');
}

async function saveFestival() {
  await pressControl('radio', 'Festival');
  await fillField('Event name', 'Best Kept Secret');
  await pressControl('radio', 'The show 9 of 10');
  await pressControl('radio', 'The venue 6 of 10');
  await pressButton('Save show');
}

test('acceptance 7: logging a festival at a new venue shows its rating as the venue average', async () => {
  const user = await createUser();
  await launchApp({ session: user.session });
  await navigateTo('ConcertEditor');
  await pressButton('Where was it?');
  await addVenue('Beekse Bergen', 'Hilvarenbeek');

  await saveFestival();
  await pressButton('Beekse Bergen, Hilvarenbeek');

  expect(await screen.findByLabelText('Your average 6')).toBeOnTheScreen();
  await waitForServerConcerts(user, [
    {
      type: 'festival',
      experienceRating: 9,
      venueRating: 6,
      venue: { name: 'Beekse Bergen' },
    },
  ]);
});

test('two users who create the same venue offline share it', async () => {
  const first = await queueConcertAtNewVenue('Élysée Montmartre', 'Paris');
  const second = await queueConcertAtNewVenue(' élysée montmartre', 'PARIS');

  await Promise.all([first.device.syncOnce(), second.device.syncOnce()]);

  const venues = (await first.user.get('/venues?q=elysee')).body.items;
  const expectedConcerts = [{ venueId: venues[0].id }];
  expect(venues).toHaveLength(1);
  expect(await getConcerts(first.user)).toMatchObject(expectedConcerts);
  expect(await getConcerts(second.user)).toMatchObject(expectedConcerts);
});

test('an open Venue Detail keeps its show when the venue already existed', async () => {
  const user = await createUser();
  const services = await launchApp({ session: user.session });
  await setConnected(services, false);
  await pressControl('tab', 'Search');
  await pressControl('tab', 'Venue');
  await addVenue('melkweg', 'amsterdam');
  await pressButton('Log a show here');
  await saveFestival();

  await setConnected(services, true);

  await waitForServerConcerts(user, [{ venue: { name: 'Melkweg' } }]);
  expect(screen.getByRole('heading', { name: 'Melkweg' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Visits 1')).toBeOnTheScreen();
});

test('a catalog artist replaces a free-text headliner', async () => {
  const user = await openConcertMenu();
  await pressButton('Edit show');
  await pressButton('Headliner');
  await fillField('Search artists', 'bjork');
  await pressButton('Björk');

  await pressButton('Save show');

  await waitForServerConcerts(user, [
    { headliner: { title: 'Björk' }, headlinerText: null },
  ]);
});

test('deleting a concert removes it from the server', async () => {
  const user = await openConcertMenu();

  await pressButton('Delete show');
  await pressButton('Delete');

  await waitForServerConcerts(user, []);
});
