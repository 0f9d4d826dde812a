import Pencil from 'lucide-react-native/icons/pencil';
import { BookmarkButton } from '../../components/bookmarks/BookmarkButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ReportMenuButton } from '../../components/reports/ReportMenuButton';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import {
  QueryFallbackScreen,
  SectionFallback,
} from '../../components/states/QueryFallback';
import { getItemPalette } from '../../lib/coverDesign';
import { ArtistShows } from './ArtistShows';
import { DetailLoadError } from './DetailLoadError';
import { FriendReviews } from './FriendReviews';
import { ItemActions } from './ItemActions';
import { ItemHero, ItemHeroSkeleton } from './ItemHero';
import { ItemStats } from './ItemStats';
import { ItemSyncFailure } from './ItemSyncFailure';
import { OnRepeatStatus } from './OnRepeatStatus';
import { OwnLogs } from './OwnLogs';
import { RelatedItems } from './RelatedItems';
import { useItemDetail } from './useItemDetail';

/** Params: `itemId`, `item` when the caller has it, and `fromUser` for a friend's recommendation. */
export function ItemDetailScreen({ navigation, route }) {
  const { item, detail, query } = useItemDetail(route.params);
  const editAction = {
    icon: Pencil,
    label: 'Edit details',
    onPress: () => navigation.push('ItemCorrection', { item }),
  };

  if (!item) {
    return (
      <QueryFallbackScreen query={query} skeleton={<ItemHeroSkeleton />} />
    );
  }
  return (
    <Screen
      tintColor={getItemPalette(item).background}
      actions={
        <>
          <BookmarkButton item={item} fromUser={route.params.fromUser} />
          {detail?.source === 'manual' && (
            <ReportMenuButton
              subjectType="item"
              subjectId={item.id}
              title={item.title}
              actions={detail.isCorrectable ? [editAction] : []}
            />
          )}
        </>
      }
    >
      <ScreenScrollView>
        <ItemHero item={item} />
        <ItemActions item={item} />
        <ItemSyncFailure item={item} />
        {!detail && query.isError && (
          <DetailLoadError onRetry={query.refetch} />
        )}
        <ItemStats item={item} detail={detail} />
        <OnRepeatStatus itemId={item.id} />
        <OfflineNotice />
        {item.kind === 'artist' && <ArtistShows artist={item} />}
        {detail && <FriendReviews item={item} />}
        <OwnLogs itemId={item.id} />
        {detail && <RelatedItems detail={detail} />}
        {!detail && !query.isError && <SectionFallback query={query} />}
      </ScreenScrollView>
    </Screen>
  );
}
