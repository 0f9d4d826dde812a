import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../ui/Text';

/** Renders nothing without a `message`. */
export function ErrorText({ message, align }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="caption" color="danger" align={align}>
      {message}
    </Text>
  );
}
