import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { CompareListButton } from '../../components/lists/CompareListButton';
import { LIST_KIND_ICONS } from '../../components/lists/listKindIcons';
import { ListViewSkeleton } from '../../components/lists/ListViewSkeleton';
import { ReportMenuButton } from '../../components/reports/ReportMenuButton';
import { ShareButton } from '../../components/sharing/ShareButton';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { QueryFallbackScreen } from '../../components/states/QueryFallback';
import { getItemPalette } from '../../lib/coverDesign';
import { getEntryCovers } from '../../lib/entryDisplay';
import { summarizeList } from '../../lib/lists';
import { selectList } from '../../store/lists';
import { PostEngagement } from '../Post/PostEngagement';
import { usePostDetail } from '../Post/usePostDetail';
import { EditListButton } from './EditListButton';
import { ListHero } from './ListHero';
import { OwnerRatingsCaption } from './OwnerRatingsCaption';
import { ViewedEntryRow } from './ViewedEntryRow';

/** Params: `listId`. */
export function ListViewScreen({ navigation, route }) {
  const postKey = { type: 'list', id: route.params.listId };
  const detail = usePostDetail(postKey, selectList);
  const { post: list, author, isOwn, query } = detail;

  if (!list) {
    return (
      <QueryFallbackScreen
        query={query}
        subject="list"
        skeleton={<ListViewSkeleton />}
      />
    );
  }

  const covers = getEntryCovers(summarizeList(list).coverEntries);
  const header = (
    <View style={styles.header}>
      <ListHero list={list} author={author} covers={covers} />
      {!isOwn && <CompareListButton list={list} />}
      <OfflineNotice message="You're offline. This is the copy on your phone." />
      <PostEngagement
        detail={detail}
        onOpenComments={() =>
          navigation.push('Comments', { postKey, title: list.title })
        }
      />
      {!isOwn && <OwnerRatingsCaption list={list} owner={author} />}
    </View>
  );

  return (
    <Screen
      tintColor={covers[0] && getItemPalette(covers[0]).background}
      actions={
        <>
          <ShareButton subjectType="list" subject={list} />
          {isOwn ? (
            <EditListButton listId={list.id} />
          ) : (
            <ReportMenuButton
              subjectType="list"
              subjectId={list.id}
              title={list.title}
            />
          )}
        </>
      }
    >
      <ScreenList
        data={list.entries}
        header={header}
        renderItem={({ item: entry }) => (
          <ViewedEntryRow
            entry={entry}
            ownerRatings={list.ownerRatings}
            fromUser={isOwn ? null : author}
          />
        )}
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

const styles = StyleSheet.create({
  header: { gap: 16, paddingBottom: 2 },
});
