import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildItem, buildLog } from '../../../tests/support/fixtures';
import {
  pressButton,
  pressControl,
  renderScreen,
} from '../../../tests/support/renderApp';

function renderRatings() {
  const logs = [
    buildLog({ item: buildItem({ title: 'Blue' }), rating: 10 }),
    buildLog({ item: buildItem({ title: 'Hejira' }), rating: 7 }),
    buildLog({ item: buildItem({ title: 'River', kind: 'song' }), rating: 9 }),
  ];
  return renderScreen('Ratings', { rows: { logs } });
}

function getVisibleTitles() {
  return screen
    .getAllByText(/^(Blue|Hejira|River)$/)
    .map(title => title.props.children);
}

test('filters by rating', async () => {
  await renderRatings();
  await pressButton(/^Filter/);

  await pressButton('Rated 7');
  await pressButton('Done');

  expect(getVisibleTitles()).toEqual(['Hejira']);
});

test('makes a list of one kind in the order of the view', async () => {
  await renderRatings();
  await pressButton(/^Sort/);
  await pressControl('radio', 'Lowest rated');
  await pressButton('Make a list');

  await pressButton('Create list of 2 albums');

  await screen.findByText('My albums: lowest rated');
  expect(getVisibleTitles()).toEqual(['Hejira', 'Blue']);
});

describe('a list from 503 rated albums', () => {
  beforeEach(async () => {
    const logs = times(503, () => buildLog({ rating: 8 }));
    await renderScreen('Ratings', { rows: { logs } });
    await pressButton('Make a list');
  });

  test('has 25 entries by default', async () => {
    expect(
      await screen.findByText('Create list of 25 albums'),
    ).toBeOnTheScreen();
  });

  test('says how many do not fit', async () => {
    await pressControl('radio', '500');

    expect(
      await screen.findByText(/first 500 of your 503 albums and leaves out 3/),
    ).toBeOnTheScreen();
  });
});
