import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { isAccessError } from '../../api/errors';
import { useOpenUser } from '../../hooks/useOpenUser';
import { getErrorMessage } from '../../lib/errorMessages';
import { Button } from '../ui/Button';
import { FollowButton } from '../users/FollowButton';
import { EmptyState } from './EmptyState';

function describeError(error, { subject, offlineTitle }) {
  switch (error.code) {
    case 'network_unavailable':
      return {
        icon: CloudOff,
        title: offlineTitle,
        message: "This will load when you're back online.",
      };
    case 'not_found':
      return {
        icon: SearchX,
        title: `We can't find this ${subject}`,
        message: 'It may have been deleted.',
      };
    case 'private_content':
      return {
        icon: Lock,
        title: `This ${subject} is private`,
        message: 'Only the person who made it can see it.',
      };
    case 'followers_only':
      return {
        icon: Users,
        title: `This ${subject} is for followers`,
        message: `Follow ${error.owner.displayName} (@${error.owner.handle}) to see it.`,
      };
    default:
      return {
        icon: TriangleAlert,
        title: "That didn't load",
        message: getErrorMessage(error),
      };
  }
}

function RecoveryActions({ error, onRetry }) {
  const navigation = useNavigation();
  const openUser = useOpenUser();
  if (error.code === 'followers_only') {
    // The follow invalidates the failed query, which then loads.
    return (
      <>
        <FollowButton user={error.owner} isCompact={false} />
        <Button
          variant="text"
          label="View profile"
          onPress={() => openUser(error.owner)}
        />
      </>
    );
  }
  if (isAccessError(error)) {
    return (
      <Button
        variant="outline"
        label="Back to your feed"
        onPress={() => navigation.popTo('Tabs', { screen: 'Feed' })}
      />
    );
  }
  return <Button variant="outline" label="Retry" onPress={() => onRetry()} />;
}

/** Explains a failed read. `subject` is the user's word for the content, such as "log". */
export function LoadError({
  error,
  subject = 'page',
  offlineTitle = "You're offline",
  onRetry,
}) {
  return (
    <EmptyState {...describeError(error, { subject, offlineTitle })}>
      <RecoveryActions error={error} onRetry={onRetry} />
    </EmptyState>
  );
}
