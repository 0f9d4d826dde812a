import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { isAccessError } from '../../api/errors';
import { getErrorMessage } from '../../lib/errorMessages';
import { Button } from '../ui/Button';
import { EmptyState } from './EmptyState';

function describeError(error, subject) {
  switch (error.code) {
    case 'network_unavailable':
      return {
        icon: CloudOff,
        title: "You're offline",
        message: "This will load as soon as you're back online.",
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
        message: 'Follow the person who made it to see it.',
      };
    default:
      return {
        icon: TriangleAlert,
        title: "That didn't load",
        message: getErrorMessage(error),
      };
  }
}

/** Explains a failed read. `subject` is the user's word for the content, such as "log". */
export function LoadError({ error, subject = 'page', onRetry }) {
  return (
    <EmptyState {...describeError(error, subject)}>
      {!isAccessError(error) && (
        <Button variant="outline" label="Retry" onPress={() => onRetry()} />
      )}
    </EmptyState>
  );
}
