import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.6;

/** When this is true, a layout gives its text more width or more lines. */
export function useIsTextLarge() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
