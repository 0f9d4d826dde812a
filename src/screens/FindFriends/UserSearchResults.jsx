import truncate from 'lodash/truncate';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';
import { useSearchUsersQuery } from '../../api/users';
import { Notice } from '../../components/states/Notice';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { FollowableUserRow } from '../../components/users/FollowableUserRow';
import { useRemoteSearch } from '../../hooks/useRemoteSearch';

export function UserSearchResults({ query }) {
  const { items, isPending, isLocal } = useRemoteSearch(useSearchUsersQuery, {
    query,
  });

  if (items.length > 0) {
    return (
      <View>
        {items.map(user => (
          <FollowableUserRow key={user.id} user={user} />
        ))}
      </View>
    );
  }
  if (isLocal) {
    return (
      <Notice
        icon={CloudOff}
        message="Can't search right now. Check your connection and try again."
      />
    );
  }
  if (isPending) {
    return <RowsSkeleton isRound rowCount={3} />;
  }
  return (
    <Notice
      icon={SearchX}
      message={`Nobody matches “${truncate(query.trim())}”. Check the spelling, or try their name.`}
    />
  );
}
