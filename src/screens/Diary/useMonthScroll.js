import { useCallback, useEffect, useRef, useState } from 'react';
import { findMonthIndex } from '../../lib/diary';

const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 50,
  minimumViewTime: 50,
};

/** A null `month` is the top of the list. */
function scrollListToMonth(list, rows, month) {
  const index = month ? findMonthIndex(rows, month) : 0;
  if (index > 0) {
    list.scrollToIndex({ index, animated: false });
  } else {
    list.scrollToOffset({ offset: 0, animated: false });
  }
}

/**
 * Tracks and sets the month at the top of the diary. A new `kind` keeps that month, and a new
 * `query` returns to the top. `visibleMonth` is null until the first row has scrolled out of view.
 */
export function useMonthScroll({ rows, kind, query }) {
  const listRef = useRef(null);
  const [visibleMonth, setVisibleMonth] = useState(null);
  const previousKindRef = useRef(kind);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  useEffect(() => {
    if (kind !== previousKindRef.current) {
      previousKindRef.current = kind;
      scrollListToMonth(listRef.current, rows, visibleMonth);
    }
  }, [kind, rows, visibleMonth]);

  const updateVisibleMonth = useCallback(({ viewableItems: [topRow] }) => {
    setVisibleMonth(topRow?.index > 0 ? topRow.item?.month : null);
  }, []);

  return {
    visibleMonth,
    scrollToMonth: month => scrollListToMonth(listRef.current, rows, month),
    listProps: {
      ref: listRef,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: updateVisibleMonth,
    },
  };
}
