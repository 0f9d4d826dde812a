import { useSetFollowingMutation } from '../../api/users';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { requestPermissionOnce } from '../../notifications/permission';
import { useServices } from '../../services/ServicesContext';
import { useAccount } from '../../session/SessionContext';
import { Button } from '../ui/Button';

/** Follows or unfollows the RelatedUser `user`. Renders nothing for the signed-in user. */
export function FollowButton({ user, followLabel = 'Follow', ...buttonProps }) {
  const account = useAccount();
  const services = useServices();
  const [setFollowing] = useSetFollowingMutation();
  const [isFollowing, setIsFollowing] = useOptimisticValue(
    `follow/${user.id}`,
    user.isFollowing,
    saveFollow,
  );
  const label = isFollowing ? 'Following' : followLabel;

  async function saveFollow(value) {
    await setFollowing({ userId: user.id, isFollowing: value }).unwrap();
    if (value) {
      requestPermissionOnce(services);
    }
  }

  if (user.id === account.id) {
    return null;
  }
  return (
    <Button
      isCompact
      variant={isFollowing ? 'outline' : 'primary'}
      label={label}
      aria-label={`${label} ${user.displayName}`}
      onPress={() => setIsFollowing(!isFollowing)}
      {...buttonProps}
    />
  );
}
