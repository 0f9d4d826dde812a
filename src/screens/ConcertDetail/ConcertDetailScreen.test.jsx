import { screen } from '@testing-library/react-native';
import { buildConcert } from '../../../tests/support/concertFixtures';
import {
  buildProblemResponse,
  buildResponse,
} from '../../../tests/support/createFakeApi';
import { buildAccount } from '../../../tests/support/fixtures';
import { pressButton, renderScreen } from '../../../tests/support/renderApp';

const concert = buildConcert({ notes: 'The room stopped breathing.' });
const params = { concertId: concert.id };

function renderRemoteConcert(response) {
  return renderScreen('ConcertDetail', {
    params,
    handlers: { [`GET /concerts/${concert.id}`]: () => response },
  });
}

describe("another user's concert", () => {
  beforeEach(() =>
    renderRemoteConcert(buildResponse({ ...concert, user: buildAccount() })),
  );

  test('shows its notes', async () => {
    expect(await screen.findByText(concert.notes)).toBeOnTheScreen();
  });

  test('has no Edit action', async () => {
    await pressButton('More');

    expect(screen.queryByRole('button', { name: 'Edit show' })).toBeNull();
  });
});

test('says that a concert is private', async () => {
  await renderRemoteConcert(buildProblemResponse(403, 'private_content'));

  expect(await screen.findByText('This show is private')).toBeOnTheScreen();
});

test("offers to add the user's own concert to a list", async () => {
  await renderScreen('ConcertDetail', {
    params,
    rows: { concerts: [concert] },
  });

  await pressButton('More');
  await pressButton('Add to list');

  expect(screen.getByRole('button', { name: 'New list' })).toBeOnTheScreen();
});
