import { useOpenUser } from '../../hooks/useOpenUser';
import { describeUser } from '../../lib/users';
import { MediaRow } from '../ui/MediaRow';
import { Avatar } from './Avatar';

/** A MediaRow that opens the profile of `user`. Pass a FollowButton as its `action`. */
export function UserRow({ user, ...rowProps }) {
  const openUser = useOpenUser();
  return (
    <MediaRow
      leading={<Avatar user={user} />}
      title={user.displayName}
      subtitle={describeUser(user)}
      onPress={() => openUser(user)}
      {...rowProps}
    />
  );
}
