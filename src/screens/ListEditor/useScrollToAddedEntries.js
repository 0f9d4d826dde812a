import { useNavigation } from '@react-navigation/native';
import differenceBy from 'lodash/differenceBy';
import { useEffect, useRef } from 'react';

/**
 * Returns the props that scroll a FlatList to its end when the user returns from adding `entries`.
 * Its content ends at the last measured row, so the scroll repeats each time the
 * content grows, until the user touches the list or the entry count changes.
 */
export function useScrollToAddedEntries(entries) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const previousEntriesRef = useRef(entries);
  const targetCountRef = useRef(null);

  function continueScroll() {
    if (targetCountRef.current === entries.length) {
      // FlatList's own scrollToEnd estimates the offset and ignores the bottom padding.
      listRef.current.getNativeScrollRef().scrollToEnd({ animated: false });
    }
  }

  function stopScroll() {
    targetCountRef.current = null;
  }

  function handleBlur() {
    previousEntriesRef.current = entries;
    stopScroll();
  }

  function handleFocus() {
    if (differenceBy(entries, previousEntriesRef.current, 'id').length > 0) {
      targetCountRef.current = entries.length;
      continueScroll();
    }
  }

  useEffect(() => navigation.addListener('blur', handleBlur));
  useEffect(() => navigation.addListener('focus', handleFocus));

  return {
    ref: listRef,
    onContentSizeChange: continueScroll,
    onTouchStart: stopScroll,
  };
}
