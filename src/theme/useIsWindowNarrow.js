import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** When this is true, a layout omits decoration to give its text more width. */
export function useIsWindowNarrow() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
