import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { CatalogResults } from '../../components/catalog/CatalogResults';
import { ScreenList } from '../../components/layout/ScreenList';
import { LIST_KIND_ICONS } from '../../components/lists/listKindIcons';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/ui/Text';
import { selectItemSummaries } from '../../store/logs';
import { EntryOption } from './EntryOption';

/** The items of `kind` that the user logged, highest rating first. */
function LoggedItems({ kind, renderItem }) {
  const summaries = useSelector(selectItemSummaries);
  const items = useMemo(
    () =>
      orderBy([...summaries.values()], summary => summary.rating ?? 0, 'desc')
        .map(summary => summary.item)
        .filter(item => item.kind === kind),
    [summaries, kind],
  );
  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      header={
        items.length > 0 && (
          <Text variant="label" color="textSecondary">
            From your logs, best first
          </Text>
        )
      }
      empty={
        <EmptyState
          icon={LIST_KIND_ICONS[kind]}
          title={`Search for ${kind}s`}
          message="Add as many as you like. You can put them in order afterwards."
        />
      }
    />
  );
}

export function ItemOptions({ list, query, onRemove }) {
  const navigation = useNavigation();
  const { id: listId, kind } = list;
  const renderItem = ({ item }) => (
    <EntryOption list={list} content={{ item }} onRemove={onRemove} />
  );

  if (query.trim() === '') {
    return <LoggedItems kind={kind} renderItem={renderItem} />;
  }
  return (
    <CatalogResults
      query={query}
      kind={kind}
      renderItem={renderItem}
      onAddItem={() =>
        navigation.push('NewItem', { kind, title: query.trim(), listId })
      }
    />
  );
}
