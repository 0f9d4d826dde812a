import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useGetFeedInfiniteQuery, useGetTrendingQuery } from '../../api/feed';
import { FIRST_PAGE_ONLY } from '../../api/pagination';

const STALE_AGE_MS = 60_000;
/** Beyond this offset, new cards would displace the card that the user is reading. */
const MAX_REFETCH_OFFSET = 100;

/** Returns Feed's queries and its list's `onScroll`. A return to the top of a stale feed refetches it. */
export function useFeed() {
  const navigation = useNavigation();
  const feedQuery = useGetFeedInfiniteQuery(undefined, FIRST_PAGE_ONLY);
  const trendingQuery = useGetTrendingQuery();
  const scrollOffsetRef = useRef(0);

  function refetchQueries() {
    return Promise.all([feedQuery.refetch(), trendingQuery.refetch()]);
  }

  useEffect(() =>
    navigation.addListener('focus', () => {
      const isStale = Date.now() - feedQuery.fulfilledTimeStamp > STALE_AGE_MS;
      if (isStale && scrollOffsetRef.current <= MAX_REFETCH_OFFSET) {
        refetchQueries();
      }
    }),
  );

  return {
    feedQuery: { ...feedQuery, refetch: refetchQueries },
    trendingQuery,
    onScroll({ nativeEvent }) {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
  };
}
