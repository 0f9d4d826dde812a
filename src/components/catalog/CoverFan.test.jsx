import { render, screen } from '@testing-library/react-native';
import sumBy from 'lodash/sumBy';
import { StyleSheet } from 'react-native';
import { CoverFan } from './CoverFan';
import { DECORATIVE_COVERS } from './decorativeCovers';

function getOffsetX(cover) {
  return sumBy(StyleSheet.flatten(cover.props.style).transform, 'translateX');
}

test.each([1, 2, 3])('centers a fan of %i', coverCount => {
  render(<CoverFan items={DECORATIVE_COVERS.slice(0, coverCount)} />);

  expect(sumBy(screen.root.children, getOffsetX)).toBe(0);
});
