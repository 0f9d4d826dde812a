import uniqBy from 'lodash/uniqBy';
import { useSelector } from 'react-redux';
import { useSearchCatalogQuery } from '../api/catalog';
import { filterItems } from '../lib/items';
import { selectLocalItems } from '../store/items';
import { useRemoteSearch } from './useRemoteSearch';

/**
 * Searches the catalog while the user types. When the catalog cannot be reached,
 * `isLocal` is true and `items` are the matches among the items on the phone.
 */
export function useCatalogSearch({ query, kind }) {
  const {
    items: remoteItems,
    isPending,
    isLocal,
  } = useRemoteSearch(useSearchCatalogQuery, { query, kind });
  const localItems = useSelector(selectLocalItems);
  const localMatches =
    isLocal && query.trim() !== ''
      ? filterItems(localItems, { query, kind })
      : [];
  const items = uniqBy(
    [...remoteItems.filter(item => item.kind === kind), ...localMatches],
    'id',
  );
  return { items, isLoading: isPending && items.length === 0, isLocal };
}
