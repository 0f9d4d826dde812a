import Archive from 'lucide-react-native/icons/archive';
import Table from 'lucide-react-native/icons/table';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Notice } from '../../components/states/Notice';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { formatCount } from '../../lib/format';
import { selectUnsyncedRows } from '../../sync/selectors';
import { DownloadCard } from './DownloadCard';

export function ExportScreen({ navigation }) {
  const unsyncedCount = useSelector(selectUnsyncedRows).size;
  return (
    <Screen>
      <ScreenScrollView>
        <PageHeading
          title="Export everything"
          description="Your logs, shows, lists, Listen later and comments, private ones included."
        />
        <OfflineNotice message="You're offline. Connect to download." />
        {unsyncedCount > 0 && (
          <View>
            <Notice
              icon={TriangleAlert}
              message={`An export now would be missing ${formatCount(unsyncedCount, 'unsynced change')} from this phone.`}
            />
            <Button
              variant="text"
              isCompact
              label="See unsynced changes"
              onPress={() => navigation.navigate('UnsyncedChanges')}
            />
          </View>
        )}
        <DownloadCard
          icon={Table}
          title="Spreadsheets"
          fileType="CSV files in a zip"
          description="To read, sort and chart in Excel, Numbers or Google Sheets."
          buttonLabel="Download CSV"
          urlField="csvUrl"
        />
        <DownloadCard
          icon={Archive}
          title="Backup"
          fileType="One JSON file"
          description="To keep safe. Import restores it into any account, with the same visibility."
          buttonLabel="Download JSON"
          urlField="jsonUrl"
        />
        <Text variant="caption" color="textSecondary">
          Downloads open in your browser. Anyone with the link can use it for 10
          minutes; if it expires, download again. Follows, likes and settings
          aren't included.
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
