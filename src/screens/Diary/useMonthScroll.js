import { useCallback, useEffect, useRef, useState } from 'react';

const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 50,
  minimumViewTime: 50,
};

/**
 * Tracks and sets the month at the top of the diary, and returns to the top when a filter
 * changes. `visibleMonth` is null until the first row has scrolled out of view.
 */
export function useMonthScroll({ rows, kind, query }) {
  const listRef = useRef(null);
  const [visibleMonth, setVisibleMonth] = useState(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [kind, query]);

  const updateVisibleMonth = useCallback(({ viewableItems: [topRow] }) => {
    setVisibleMonth(topRow?.index > 0 ? topRow.item?.month : null);
  }, []);

  function scrollToMonth(month) {
    const index = rows.findIndex(row => row.month === month);
    listRef.current.scrollToIndex({ index, animated: false });
  }

  return {
    visibleMonth,
    scrollToMonth,
    listProps: {
      ref: listRef,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: updateVisibleMonth,
    },
  };
}
