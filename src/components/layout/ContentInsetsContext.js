import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { PAGE_GUTTER } from '../../theme/metrics';

const SHORT_CONTENT_HEIGHT = 480;

/** The space that a screen's scrolling content leaves for bars and safe areas. */
export const ContentInsetsContext = createContext({ top: 0, bottom: 0 });

/** Returns the `contentContainerStyle` padding for a screen's scroll view or list. */
export function useContentPadding() {
  const { top, bottom } = useContext(ContentInsetsContext);
  return {
    paddingTop: top,
    paddingBottom: bottom,
    paddingHorizontal: PAGE_GUTTER,
  };
}

/** Returns true when the bars leave little height for content, as on a tab of a small phone. */
export function useIsContentAreaShort() {
  const { top, bottom } = useContext(ContentInsetsContext);
  return useWindowDimensions().height - top - bottom < SHORT_CONTENT_HEIGHT;
}
