import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import { useGetFriendReviewsInfiniteQuery } from '../../api/catalog';
import { PagedList } from '../../components/layout/PagedList';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ReviewRow } from '../../components/logs/ReviewRow';
import { EmptyState } from '../../components/states/EmptyState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Divider } from '../../components/ui/Divider';

function renderReview({ item: log }) {
  return <ReviewRow log={log} />;
}

/** Params: `item`. */
export function FriendReviewsScreen({ route }) {
  const { item } = route.params;
  const query = useGetFriendReviewsInfiniteQuery(item.id);
  return (
    <Screen>
      <PagedList
        query={query}
        renderItem={renderReview}
        ItemSeparatorComponent={Divider}
        header={<PageHeading overline={item.title} title="From friends" />}
        skeleton={<RowsSkeleton isRound />}
        empty={
          <EmptyState
            icon={MessageSquareQuote}
            title="No ratings or reviews from friends yet"
          />
        }
      />
    </Screen>
  );
}
