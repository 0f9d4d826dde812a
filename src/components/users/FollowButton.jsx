import { useSetFollowingMutation } from '../../api/users';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { showErrorToast } from '../../overlays/toast';
import { useAccount } from '../../session/SessionContext';
import { Button } from '../ui/Button';

/** Follows or unfollows the RelatedUser `user`. Renders nothing for the signed-in user. */
export function FollowButton({ user, ...buttonProps }) {
  const account = useAccount();
  const [setFollowing, { isLoading }] = useSetFollowingMutation();
  const { requestPermission } = useNotificationPermission();
  const label = user.isFollowing ? 'Following' : 'Follow';

  async function toggleFollow() {
    // Two requests in flight could reach the server in either order.
    if (isLoading) {
      return;
    }
    const isFollowing = !user.isFollowing;
    const { error } = await setFollowing({ userId: user.id, isFollowing });
    if (error) {
      showErrorToast(error);
    } else if (isFollowing) {
      requestPermission();
    }
  }

  if (user.id === account.id) {
    return null;
  }
  return (
    <Button
      isCompact
      variant={user.isFollowing ? 'outline' : 'primary'}
      label={label}
      aria-label={`${label} ${user.displayName}`}
      onPress={toggleFollow}
      {...buttonProps}
    />
  );
}
