import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useGetFollowsInfiniteQuery } from '../../api/users';
import { PagedList } from '../../components/layout/PagedList';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Button } from '../../components/ui/Button';
import { ChipTabs } from '../../components/ui/ChipTabs';
import { FollowableUserRow } from '../../components/users/FollowableUserRow';
import { useAccount } from '../../session/SessionContext';

const COLLECTION_OPTIONS = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
];

const EMPTY_TITLES = {
  followers: 'No followers yet',
  following: 'Not following anyone yet',
};

/** Params: `userId`, `displayName` and the initial `collection`, which is `followers` or `following`. */
export function FollowsScreen({ navigation, route }) {
  const { userId, displayName } = route.params;
  const isOwn = useAccount().id === userId;
  const [collection, setCollection] = useState(route.params.collection);
  const query = useGetFollowsInfiniteQuery({ userId, collection });

  return (
    <Screen>
      <PagedList
        query={query}
        subject="profile"
        renderItem={({ item }) => <FollowableUserRow user={item} />}
        skeleton={<RowsSkeleton isRound />}
        header={
          <>
            <PageHeading
              title={isOwn ? 'Your people' : `${displayName}'s people`}
            />
            <ChipTabs
              options={COLLECTION_OPTIONS}
              value={collection}
              onChange={setCollection}
            />
          </>
        }
        empty={
          <EmptyState icon={Users} title={EMPTY_TITLES[collection]}>
            {isOwn && (
              <Button
                label="Find Friends"
                onPress={() => navigation.push('FindFriends')}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
