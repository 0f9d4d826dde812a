import FileUp from 'lucide-react-native/icons/file-up';
import { StyleSheet, View } from 'react-native';
import { useGetImportsInfiniteQuery } from '../../api/imports';
import { PagedList } from '../../components/layout/PagedList';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { SECTION_GAP } from '../../theme/metrics';
import { ImportSources } from './ImportSources';
import { PastImportRow } from './PastImportRow';

export function StartStep({ flow }) {
  const query = useGetImportsInfiniteQuery();
  return (
    <Screen
      footer={
        <Button icon={FileUp} label="Choose a file" onPress={flow.chooseFile} />
      }
    >
      <PagedList
        query={query}
        header={
          <View style={styles.header}>
            <PageHeading
              title="Import history"
              description="Bring your ratings and shows with you. You see a preview first, and you can undo it afterwards."
            />
            <ImportSources />
            <Text role="heading" variant="sectionTitle">
              Past imports
            </Text>
          </View>
        }
        skeleton={<RowsSkeleton rowCount={2} isRound />}
        // The key keeps a recycled row from inheriting an undo in progress.
        renderItem={({ item }) => (
          <PastImportRow key={item.id} pastImport={item} />
        )}
        empty={
          <Text color="textSecondary">
            None yet. Each one will be listed here, ready to undo.
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SECTION_GAP },
});
