import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { buildAlbumList } from '../../../tests/support/listFixtures';
import { setFontScale } from '../../../tests/support/setFontScale';
import { EntryRail } from './EntryRail';

describe('at 200% text', () => {
  beforeEach(() => {
    setFontScale(2);
    const comparison = {
      viewerOnly: buildAlbumList(['Vespertine']).entries,
      pairs: [],
      otherList: { kind: 'album', user: { displayName: 'Maya' } },
    };
    render(<EntryRail comparison={comparison} group="viewerOnly" />, {
      wrapper: NavigationContainer,
    });
  });

  test('doubles the width of a tile', () => {
    expect(screen.getByRole('button', { name: /Vespertine/ })).toHaveStyle({
      width: 212,
    });
  });

  test('gives a title two lines', () => {
    expect(screen.getByText('1 Vespertine')).toHaveProp('numberOfLines', 2);
  });
});
