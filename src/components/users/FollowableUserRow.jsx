import { FollowButton } from './FollowButton';
import { UserRow } from './UserRow';

export function FollowableUserRow({ user, ...rowProps }) {
  return (
    <UserRow user={user} action={<FollowButton user={user} />} {...rowProps} />
  );
}
