import { useSelector } from 'react-redux';
import { useGetItemQuery } from '../../api/catalog';
import { zCatalogItem } from '../../api/generated/schemas';
import { useResolvedId } from '../../hooks/useResolvedId';
import { selectLocalItem } from '../../store/items';
import { selectSyncState } from '../../sync/selectors';

/** Returns the newest known version of the item, and the query that loads its tracks and releases. */
export function useItemDetail(params) {
  const itemId = useResolvedId(params.itemId);
  const localItem = useSelector(state => selectLocalItem(state, itemId));
  const isOnServer = useSelector(
    state => selectSyncState(state, itemId) === 'synced',
  );
  const query = useGetItemQuery(itemId, { skip: !isOnServer });
  const detail = query.currentData;
  // Parsing removes the tracks and releases, which a log must not embed.
  const item = detail ? zCatalogItem.parse(detail) : (localItem ?? params.item);
  return { item, detail, query };
}
