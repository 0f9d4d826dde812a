import UserPlus from 'lucide-react-native/icons/user-plus';
import { PagedList } from '../../components/layout/PagedList';
import { TabScreen } from '../../components/layout/TabScreen';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { IconButton } from '../../components/ui/IconButton';
import { formatElapsedTime } from '../../lib/dates';
import { EmptyFeed } from './EmptyFeed';
import { FeedCard } from './FeedCard';
import { FeedCardsSkeleton } from './FeedSkeletons';
import { Trending } from './Trending';
import { useFeed } from './useFeed';

function renderCard({ item: card }) {
  return (
    <FeedCard card={card} elapsedTime={formatElapsedTime(card.postedAt)} />
  );
}

function getCardType(card) {
  return card.type;
}

export function FeedScreen({ navigation }) {
  const { feedQuery, trendingQuery, onScroll } = useFeed();
  return (
    <TabScreen
      actions={
        <>
          <IconButton
            icon={UserPlus}
            label="Search for people"
            onPress={() => navigation.navigate('FindFriends')}
          />
          <NotificationBell />
        </>
      }
    >
      <PagedList
        query={feedQuery}
        onScroll={onScroll}
        renderItem={renderCard}
        getItemType={getCardType}
        // Each response updates the elapsed time of cards that are otherwise unchanged.
        extraData={feedQuery.fulfilledTimeStamp}
        header={<Trending query={trendingQuery} />}
        skeleton={<FeedCardsSkeleton />}
        empty={<EmptyFeed />}
      />
    </TabScreen>
  );
}
