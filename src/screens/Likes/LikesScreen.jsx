import Heart from 'lucide-react-native/icons/heart';
import { useGetLikersInfiniteQuery } from '../../api/posts';
import { PagedList } from '../../components/layout/PagedList';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { FollowableUserRow } from '../../components/users/FollowableUserRow';
import { POST_NOUNS } from '../../lib/posts';

/** Params: `postKey` and the post's `title`. */
export function LikesScreen({ route }) {
  const { postKey, title } = route.params;
  const query = useGetLikersInfiniteQuery(postKey);
  return (
    <Screen>
      <PagedList
        query={query}
        subject={POST_NOUNS[postKey.type]}
        renderItem={({ item }) => <FollowableUserRow user={item} />}
        header={<PageHeading overline={title} title="Likes" />}
        skeleton={<RowsSkeleton isRound />}
        empty={<EmptyState icon={Heart} title="No likes yet" />}
      />
    </Screen>
  );
}
