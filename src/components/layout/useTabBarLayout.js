import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_MARGIN, TAB_BAR_HEIGHT } from '../../theme/metrics';

/** Returns the distances from the bottom of the screen to the bottom and top edges of the tab bar. */
export function useTabBarLayout() {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, BAR_MARGIN);
  return { bottomOffset, topOffset: bottomOffset + TAB_BAR_HEIGHT };
}
