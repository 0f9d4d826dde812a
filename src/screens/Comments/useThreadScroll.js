import { useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useKeyboardHeight } from '../../components/layout/useKeyboardHeight';

/** With the route param `showsLatestComment`, fetches every page of `query`. Returns true from then on. */
function useIsLatestCommentLoaded(query) {
  const { hasNextPage, isSuccess, isFetching, fetchNextPage } = query;
  const isRequested = useRoute().params.showsLatestComment;
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    if (!isRequested || isLoaded || !isSuccess || isFetching) {
      return;
    }
    if (hasNextPage) {
      fetchNextPage();
    } else {
      setIsLoaded(true);
    }
  }, [
    isRequested,
    isLoaded,
    isSuccess,
    isFetching,
    hasNextPage,
    fetchNextPage,
  ]);
  return isLoaded;
}

/** Scrolls whenever `trigger` changes to a truthy value. */
function useScrollToEnd(listRef, trigger) {
  useEffect(() => {
    if (trigger) {
      listRef.current.scrollToEnd();
    }
  }, [listRef, trigger]);
}

/** Scrolls a thread to its end for a notification, for the composer's keyboard and for a sent comment. */
export function useThreadScroll(query) {
  const listRef = useRef(null);
  const [sentCommentId, setSentCommentId] = useState(null);
  const [isComposing, setIsComposing] = useState(false);
  const isKeyboardVisible = useKeyboardHeight() > 0;
  useScrollToEnd(listRef, useIsLatestCommentLoaded(query));
  useScrollToEnd(listRef, isComposing && isKeyboardVisible);
  useScrollToEnd(listRef, sentCommentId);
  return { listRef, setIsComposing, setSentCommentId };
}
