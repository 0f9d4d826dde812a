import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { buildItem } from '../../../tests/support/fixtures';
import { setFontScale } from '../../../tests/support/setFontScale';
import { CoverTile } from './CoverRail';

function renderTile(fontScale) {
  setFontScale(fontScale);
  render(<CoverTile item={buildItem()} caption="7 logs" />, {
    wrapper: NavigationContainer,
  });
}

test.each([
  [0.85, 106],
  [1.5, 159],
  [2, 212],
  [3.1, 212],
])('at font scale %d a tile is %i points wide', (fontScale, width) => {
  renderTile(fontScale);

  expect(screen.getByRole('button')).toHaveStyle({ width });
});

test.each([
  [1, 1],
  [2, 2],
])(
  'at font scale %d a caption has a line limit of %i',
  (fontScale, lineCount) => {
    renderTile(fontScale);

    expect(screen.getByText('7 logs')).toHaveProp('numberOfLines', lineCount);
  },
);
