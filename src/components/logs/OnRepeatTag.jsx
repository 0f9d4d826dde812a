import Repeat from 'lucide-react-native/icons/repeat';
import { Tag } from '../ui/Tag';

export function OnRepeatTag() {
  return <Tag icon={Repeat} label="On repeat" />;
}
