import { screen, userEvent } from '@testing-library/react-native';
import times from 'lodash/times';
import {
  buildConcert,
  buildVenue,
} from '../../../tests/support/concertFixtures';
import {
  buildProblemResponse,
  buildResponse,
} from '../../../tests/support/createFakeApi';
import { buildItem } from '../../../tests/support/fixtures';
import {
  fillField,
  pressButton,
  pressControl,
  renderScreen,
  setConnected,
} from '../../../tests/support/renderApp';

function renderEditor(options) {
  return renderScreen('ConcertEditor', options);
}

function renderExistingConcert(fields) {
  return renderEditor({ params: { concert: buildConcert(fields) } });
}

async function pasteLineup(nameCount) {
  await pressButton('Paste a lineup');
  await fillField(
    'Lineup',
    times(nameCount, index => `Band ${index + 1}`).join('\n'),
  );
  await pressButton(`Add ${nameCount} names`);
}

async function fillNewVenue(services, name, city) {
  await setConnected(services, false);
  await pressButton('Where was it?');
  await fillField('Search venues', name);
  await pressButton('Add it yourself');
  await fillField('City', city);
}

test('names every missing field beside the Save button', async () => {
  await renderEditor();

  await pressButton('Save show');

  expect(
    await screen.findByText(
      'Check the headliner, venue, show rating and venue rating',
    ),
  ).toBeOnTheScreen();
});

test('asks for a headliner or an event name for a festival', async () => {
  await renderEditor();
  await pressControl('radio', 'Festival');

  await pressButton('Save show');

  expect(
    await screen.findByText('Add a headliner or name the festival'),
  ).toBeOnTheScreen();
});

test('refuses a future date', async () => {
  await renderExistingConcert({ attendedOn: '2999-01-01' });

  await pressButton('Save show');

  expect(
    await screen.findByText("Date can't be in the future"),
  ).toBeOnTheScreen();
});

test('replaces "Show saved" when the server refuses the concert', async () => {
  const concert = buildConcert();
  await renderEditor({
    params: { concert },
    rows: { concerts: [concert] },
    handlers: {
      [`PUT /concerts/${concert.id}`]: () =>
        buildProblemResponse(422, 'future_date'),
    },
  });
  await fillField('Notes', 'Front row');

  await pressButton('Save show');

  expect(await screen.findByText('Saved only on this phone')).toBeOnTheScreen();
});

test('reaches a date in 1995 in four taps of the calendar', async () => {
  await renderEditor();
  await pressButton(/^Date/);

  for (const name of [/^Year/, '1995', 'June 1995', 'Saturday 24 June 1995']) {
    await pressButton(name);
  }

  expect(screen.getByText('Sat 24 June 1995')).toBeOnTheScreen();
});

test('keeps a lineup of 21 names and blocks the save', async () => {
  await renderExistingConcert();
  await pasteLineup(21);

  await pressButton('Save show');

  expect(await screen.findByText('Check the lineup')).toBeOnTheScreen();
  expect(screen.getByText('Band 21')).toBeOnTheScreen();
});

test('moves the names past the limit to the notes', async () => {
  await renderExistingConcert({ notes: 'Mud.' });
  await pasteLineup(22);

  await pressButton('Move 2 names to notes');

  expect(screen.getByText('20 / 20')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue(
    'Mud.\n\nAlso played: Band 21, Band 22',
  );
});

test('adds several performers in one search', async () => {
  await renderEditor();
  await pressButton('Add performers');

  for (const name of ['Low', 'OTG']) {
    await fillField('Search artists', name);
    await pressButton(`Use “${name}” as typed`);
  }
  await pressButton('Done');

  expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(2);
});

test('lists matching artists before the free-text option', async () => {
  const items = [buildItem({ kind: 'artist', title: 'Mitski' })];
  await renderEditor({
    handlers: { 'GET /catalog/search': () => buildResponse({ items }) },
  });
  await pressButton('Who did you see?');

  await fillField('Search artists', 'mitski');
  await screen.findByText('Mitski');

  expect(screen.getAllByText(/mitski/i).at(-1)).toHaveTextContent(
    'Use “mitski” as typed',
  );
});

test('Done adds the typed performer', async () => {
  await renderEditor();
  await pressButton('Add performers');
  await fillField('Search artists', 'Laraaji');

  await pressButton('Done');

  expect(
    screen.getByRole('button', { name: 'Remove Laraaji' }),
  ).toBeOnTheScreen();
});

test('the return key picks the typed headliner', async () => {
  await renderEditor();
  await pressButton('Who did you see?');

  await userEvent.type(screen.getByLabelText('Search artists'), 'Low', {
    submitEditing: true,
    skipBlur: true,
  });

  expect(screen.getByRole('button', { name: 'Low' })).toBeOnTheScreen();
});

test('a pasted lineup that was not added blocks the save', async () => {
  await renderExistingConcert();
  await pressButton('Paste a lineup');
  await fillField('Lineup', 'Low');

  await pressButton('Save show');

  expect(await screen.findByText('Check the pasted lineup')).toBeOnTheScreen();
});

test('saves an imported concert without ratings', async () => {
  await renderExistingConcert({
    isImported: true,
    experienceRating: null,
    venueRating: null,
  });

  await pressButton('Save show');

  expect(await screen.findByText('Show saved')).toBeOnTheScreen();
});

test("picks one of the user's own venues offline", async () => {
  const services = await renderEditor({ rows: { concerts: [buildConcert()] } });
  await setConnected(services, false);
  await pressButton('Where was it?');
  await fillField('Search venues', 'amsterdam para');

  await pressButton('Paradiso');

  expect(screen.getByText('Amsterdam')).toBeOnTheScreen();
});

test('offers an existing venue in the form for a new one', async () => {
  const searchVenues = ({ params }) =>
    buildResponse({ items: params.q === 'paradiso' ? [buildVenue()] : [] });
  await renderEditor({ handlers: { 'GET /venues': searchVenues } });
  await pressButton('Where was it?');
  await fillField('Search venues', 'the old church');
  await screen.findByText('No venues called “the old church”');
  await pressButton('Add it yourself');

  await fillField('Venue name', 'paradiso');

  expect(
    await screen.findByRole('button', { name: 'Paradiso' }),
  ).toBeOnTheScreen();
});

test('offers to remove the city from the name of a new venue', async () => {
  await fillNewVenue(await renderEditor(), 'Paradiso amsterdam', 'Amsterdam');

  await pressButton('Shorten to “Paradiso”');

  expect(screen.getByLabelText('Venue name')).toHaveDisplayValue('Paradiso');
});

test('does not create a new venue before the show is saved', async () => {
  await fillNewVenue(await renderEditor(), 'Pardiso', 'Amsterdam');
  await pressButton('Add venue');

  await pressButton('Pardiso');

  expect(await screen.findByText('Find a venue')).toBeOnTheScreen();
});
