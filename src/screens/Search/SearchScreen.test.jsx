import { screen } from '@testing-library/react-native';
import { buildConcert } from '../../../tests/support/concertFixtures';
import {
  buildProblemResponse,
  buildResponse,
} from '../../../tests/support/createFakeApi';
import { buildItem, buildLog } from '../../../tests/support/fixtures';
import {
  fillField,
  navigateTo,
  pressButton,
  pressControl,
  renderScreen,
  restartApp,
  setConnected,
} from '../../../tests/support/renderApp';

function renderSearch(response) {
  return renderScreen('Search', {
    handlers: { 'GET /catalog/search': () => response },
  });
}

test('shows a skeleton until the first results arrive', async () => {
  await renderScreen('Search');

  await fillField('Search albums', 'blue');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('prefills a manual item with a query that has no results', async () => {
  await renderSearch(buildResponse({ items: [] }));
  await fillField('Search albums', 'Demo Tape');
  await screen.findByText('No albums called “Demo Tape”');

  await pressButton('Add it yourself');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Demo Tape');
});

test("searches the user's own items offline", async () => {
  const services = await renderScreen('Search', {
    rows: { logs: [buildLog()] },
  });
  await setConnected(services, false);

  await fillField('Search albums', 'joni');

  expect(
    await screen.findByText("You're offline. Searching music on this phone."),
  ).toBeOnTheScreen();
  expect(screen.getByText('Blue')).toBeOnTheScreen();
});

test('says when the catalog fails', async () => {
  await renderSearch(buildProblemResponse(500, 'internal_error'));

  await fillField('Search albums', 'blue');

  expect(
    await screen.findByText(/^The catalog didn't answer/),
  ).toBeOnTheScreen();
});

test('repeats a recent search after a restart', async () => {
  const services = await renderSearch(buildResponse({ items: [buildItem()] }));
  await fillField('Search albums', 'joni');
  await pressButton('Blue');
  await restartApp(services);
  await pressControl('tab', 'Search');

  await pressButton('joni');

  expect(screen.getByLabelText('Search albums')).toHaveDisplayValue('joni');
});

test('a focus request leaves the Venue tab for a music search', async () => {
  await renderScreen('Search');
  await pressControl('tab', 'Venue');
  await fillField('Search venues', 'paradiso');

  await navigateTo('Search', { focusRequestedAt: 1 });

  expect(screen.getByLabelText('Search albums')).toHaveDisplayValue('');
});

test('offers to search songs for a query that matches no album', async () => {
  const song = buildItem({ kind: 'song', title: 'Karma Police' });
  const searchCatalog = ({ params }) =>
    buildResponse({ items: params.kind === 'song' ? [song] : [] });
  await renderScreen('Search', {
    handlers: { 'GET /catalog/search': searchCatalog },
  });
  await fillField('Search albums', 'karma');

  await pressButton('Search songs');

  expect(await screen.findByText('Karma Police')).toBeOnTheScreen();
});

test('opens the log editor from the row of a rated item', async () => {
  const item = buildItem();
  await renderScreen('Search', {
    rows: { logs: [buildLog({ item, rating: 9 })] },
    handlers: { 'GET /catalog/search': () => buildResponse({ items: [item] }) },
  });
  await fillField('Search albums', 'blue');

  await pressButton('Log Blue');

  expect(await screen.findByText('Log a listen')).toBeOnTheScreen();
});

describe('the Venue tab with a blank query', () => {
  beforeEach(async () => {
    await renderScreen('Search', { rows: { concerts: [buildConcert()] } });
    await pressControl('tab', 'Venue');
  });

  test('lists the visited venues under a heading', () => {
    expect(screen.getByText('Your venues')).toBeOnTheScreen();
  });

  test('omits the prompt to add a missing venue', () => {
    expect(screen.queryByText('Not the one you mean?')).toBeNull();
  });
});
