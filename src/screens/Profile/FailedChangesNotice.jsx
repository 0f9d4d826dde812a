import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useSelector } from 'react-redux';
import { ActionRow } from '../../components/ui/ActionRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { formatCount } from '../../lib/format';
import { selectFailedChangeCount } from '../../store/unsyncedChanges';

/** Renders nothing unless the server has refused a change. */
export function FailedChangesNotice() {
  const navigation = useNavigation();
  const failedCount = useSelector(selectFailedChangeCount);
  if (failedCount === 0) {
    return null;
  }
  return (
    <RowGroup>
      <ActionRow
        icon={TriangleAlert}
        color="danger"
        label={`${formatCount(failedCount, 'change')} didn't sync`}
        description="Still safe on this phone"
        onPress={() => navigation.push('UnsyncedChanges')}
      />
    </RowGroup>
  );
}
