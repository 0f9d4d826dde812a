import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useGetListIdBySlugQuery } from '../../api/lists';
import { ListViewSkeleton } from '../../components/lists/ListViewSkeleton';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';

/** Params: `slug`. Replaces itself with List View, or explains why the list is unavailable. */
export function ListLinkScreen({ navigation, route }) {
  const isFocused = useIsFocused();
  const query = useGetListIdBySlugQuery(route.params.slug);
  const listId = query.currentData;

  useEffect(() => {
    if (listId && isFocused) {
      navigation.replace('ListView', { listId });
    }
  }, [listId, isFocused, navigation]);

  return (
    <QueryFallbackScreen
      query={query}
      subject="list"
      skeleton={<ListViewSkeleton />}
    />
  );
}
