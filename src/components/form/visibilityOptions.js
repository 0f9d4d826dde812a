import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';

export const VISIBILITY_OPTIONS = [
  {
    value: 'public',
    label: 'Public',
    icon: Globe,
    description: 'Anyone on Earmark, or with the link',
  },
  {
    value: 'followers',
    label: 'Followers',
    icon: Users,
    description: 'Anyone who follows you',
  },
  { value: 'private', label: 'Private', icon: Lock, description: 'Only you' },
];

export function getVisibilityOption(visibility) {
  return VISIBILITY_OPTIONS.find(option => option.value === visibility);
}
