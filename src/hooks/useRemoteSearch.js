import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/connectivitySlice';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 120;

/**
 * Runs the RTK Query hook `useSearchQuery` while the user types. When the API cannot
 * be reached, `isLocal` is true and `items` are the cached results of this query.
 */
export function useRemoteSearch(
  useSearchQuery,
  { query: typedQuery, ...filters },
) {
  const query = typedQuery.trim();
  const sentQuery = useDebouncedValue(query, SEARCH_DEBOUNCE_MS);
  const search = useSearchQuery(
    { query: sentQuery, ...filters },
    { skip: sentQuery === '' },
  );
  const isLocal = !useSelector(selectIsOnline) || search.isError;

  if (query === '') {
    return { items: [], isPending: false, isLocal };
  }
  if (isLocal) {
    return {
      items: search.currentData?.items ?? [],
      isPending: false,
      isLocal,
    };
  }
  return {
    // `data` keeps the previous results visible until the next ones arrive.
    items: search.data?.items ?? [],
    isPending: search.isFetching || query !== sentQuery,
    isLocal,
  };
}
