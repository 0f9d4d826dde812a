import { createContext, useContext } from 'react';

export const ScrollPropsContext = createContext(null);

/** Returns the props through which a Screen or TabScreen observes or controls its scroll view or list. */
export function useScrollProps() {
  return useContext(ScrollPropsContext);
}
