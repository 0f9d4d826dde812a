import { useSelector } from 'react-redux';
import { useGetListQuery } from '../../api/lists';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { LIST_KIND_ICONS } from '../../components/lists/listKindIcons';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { Text } from '../../components/ui/Text';
import { getItemPalette } from '../../lib/coverDesign';
import { getEntryCovers } from '../../lib/entryDisplay';
import { summarizeList } from '../../lib/lists';
import { selectList } from '../../store/lists';
import { usePostDetail } from '../Post/usePostDetail';
import { EditListButton } from './EditListButton';
import { ListHero } from './ListHero';
import { selectViewerRating, ViewedEntryRow } from './ViewedEntryRow';

/** Says whose ratings the rings show. Renders nothing when the viewer rated no entry. */
function RatingColumnLabel({ entries }) {
  const hasRating = useSelector(state =>
    entries.some(entry => selectViewerRating(state, entry)),
  );
  return (
    hasRating && (
      <Text variant="label" color="textSecondary" align="right">
        Your rating
      </Text>
    )
  );
}

/** Params: `listId`. */
export function ListViewScreen({ route }) {
  const {
    post: list,
    author,
    isOwn,
    query,
  } = usePostDetail(route.params.listId, selectList, useGetListQuery);

  if (!list) {
    return <QueryFallbackScreen query={query} subject="list" />;
  }

  const covers = getEntryCovers(summarizeList(list).coverEntries);
  return (
    <Screen
      tintColor={covers[0] && getItemPalette(covers[0]).background}
      actions={isOwn && <EditListButton listId={list.id} />}
    >
      <ScreenList
        data={list.entries}
        header={
          <>
            <ListHero list={list} author={author} covers={covers} />
            <OfflineNotice message="You're offline. This is the copy on your phone." />
            {!isOwn && <RatingColumnLabel entries={list.entries} />}
          </>
        }
        renderItem={({ item: entry }) => <ViewedEntryRow entry={entry} />}
        empty={
          <EmptyState
            icon={LIST_KIND_ICONS[list.kind]}
            title="Nothing ranked yet"
          />
        }
      />
    </Screen>
  );
}
