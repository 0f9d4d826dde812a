import Check from 'lucide-react-native/icons/check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { View } from 'react-native';
import { findEntryByRef, getRefId } from '../../lib/listEntries';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';

/** Shows the position of the EntryContent `content` in `list`, or that it can be added. */
export function MembershipIndicator({ list, content }) {
  const entry = findEntryByRef(list, getRefId(content));
  if (!entry) {
    return <Icon icon={CirclePlus} size={22} color="textSecondary" />;
  }
  return (
    <View>
      <Tag
        icon={Check}
        label={`No. ${entry.position}`}
        color="onAccent"
        background="success"
      />
    </View>
  );
}
