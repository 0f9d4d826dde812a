import uniqBy from 'lodash/uniqBy';
import { useSelector } from 'react-redux';
import { useSearchCatalogQuery } from '../api/catalog';
import { filterItems } from '../lib/items';
import { selectIsOnline } from '../store/connectivitySlice';
import { selectLocalItems } from '../store/items';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 120;

/**
 * Searches the catalog while the user types. When the catalog cannot be reached,
 * `isLocal` is true and `items` are the matches among the items on the phone.
 */
export function useCatalogSearch({ query: typedQuery, kind }) {
  const query = typedQuery.trim();
  const sentQuery = useDebouncedValue(query, SEARCH_DEBOUNCE_MS);
  const search = useSearchCatalogQuery(
    { query: sentQuery, kind },
    { skip: sentQuery === '' },
  );
  const isOnline = useSelector(selectIsOnline);
  const localItems = useSelector(selectLocalItems);
  const isLocal = !isOnline || search.isError;

  if (query === '') {
    return { items: [], isLoading: false, isLocal };
  }
  if (isLocal) {
    const cachedItems = search.currentData?.items ?? [];
    const items = uniqBy(
      [...cachedItems, ...filterItems(localItems, { query, kind })],
      'id',
    );
    return { items, isLoading: false, isLocal };
  }
  // `data` keeps the previous results visible until the next ones arrive.
  const items = (search.data?.items ?? []).filter(item => item.kind === kind);
  const isPending = search.isFetching || query !== sentQuery;
  return { items, isLoading: isPending && items.length === 0, isLocal };
}
