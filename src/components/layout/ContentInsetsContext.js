import { createContext, useContext } from 'react';
import { PAGE_GUTTER } from '../../theme/metrics';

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
