import { fireEvent, render, screen } from '@testing-library/react-native';
import { buildItem } from '../../../tests/support/fixtures';
import { CoverArt } from './CoverArt';

// A cover is decorative, so it is hidden from assistive technology.
const QUERY_OPTIONS = { includeHiddenElements: true };

test.each([
  [95, 0],
  [96, 1],
  [140, 2],
])('at size %i shows %i caption lines', (size, expectedCount) => {
  render(<CoverArt item={buildItem()} size={size} />);

  expect(screen.queryAllByText(/Blue|Joni/, QUERY_OPTIONS)).toHaveLength(
    expectedCount,
  );
});

test('removes an image that fails to load', () => {
  render(
    <CoverArt
      item={buildItem({ artUrl: 'https://art.example/blue.jpg' })}
      size={96}
    />,
  );

  fireEvent(screen.getByTestId('cover-image', QUERY_OPTIONS), 'error');

  expect(screen.queryByTestId('cover-image', QUERY_OPTIONS)).toBeNull();
});
