import maxBy from 'lodash/maxBy';
import { useSelector } from 'react-redux';
import { useGetItemQuery } from '../../api/catalog';
import { zCatalogItem } from '../../api/generated/schemas';
import { useResolvedId } from '../../hooks/useResolvedId';
import { selectLocalItem } from '../../store/items';
import { selectConfirmedRow } from '../../sync/confirmedRows';
import { selectSyncState } from '../../sync/selectors';

/** Returns the newest known version of the item, and the query that loads its tracks and releases. */
export function useItemDetail(params) {
  const itemId = useResolvedId(params.itemId);
  const localItem = useSelector(state => selectLocalItem(state, itemId));
  const pulledItem = useSelector(state =>
    selectConfirmedRow(state, 'items', itemId),
  );
  const isOnServer = useSelector(
    state => selectSyncState(state, itemId) === 'synced',
  );
  const query = useGetItemQuery(itemId, { skip: !isOnServer });
  const detail = query.currentData;
  // Parsing removes the tracks and releases, which a log must not embed.
  const fetchedItem = detail && zCatalogItem.parse(detail);
  // A cached response can be older than a correction that the phone has pulled.
  const item =
    maxBy([fetchedItem, pulledItem], 'cachedAt') ?? localItem ?? params.item;
  return { item, detail, query };
}
