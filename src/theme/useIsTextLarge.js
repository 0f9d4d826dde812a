import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.6;

/** When this is true, a row omits its cover so that its text does not break within words. */
export function useIsTextLarge() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
