import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Upload from 'lucide-react-native/icons/upload';
import { useSelector } from 'react-redux';
import { FormField } from '../../components/form/FormField';
import { ActionRow } from '../../components/ui/ActionRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { formatNumber } from '../../lib/format';
import { selectUnsyncedRows } from '../../sync/selectors';

export function DataSettings() {
  const navigation = useNavigation();
  const unsyncedCount = useSelector(selectUnsyncedRows).size;
  return (
    <FormField label="Your data">
      <RowGroup>
        <ActionRow
          icon={RefreshCw}
          label="Unsynced changes"
          value={unsyncedCount > 0 ? formatNumber(unsyncedCount) : 'None'}
          onPress={() => navigation.push('UnsyncedChanges')}
        />
        <ActionRow
          icon={Download}
          label="Import history"
          onPress={() => navigation.push('Import')}
        />
        <ActionRow
          icon={Upload}
          label="Export everything"
          onPress={() => navigation.push('Export')}
        />
      </RowGroup>
    </FormField>
  );
}
