import truncate from 'lodash/truncate';
import { StyleSheet, View } from 'react-native';
import { PageHeading } from '../../components/layout/PageHeading';
import { EntryRow } from '../../components/lists/EntryRow';
import { Card } from '../../components/ui/Card';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getEntryDisplay } from '../../lib/entryDisplay';

function ResultRow({ entry, position }) {
  return entry && <EntryRow entry={{ ...entry, position, note: null }} />;
}

/** Shows `entry` at `position`, between the entries that will be its neighbors. */
export function RankingResult({ entry, position, otherEntries }) {
  const heading = `It's your No. ${position}`;
  useAnnouncement(heading);
  return (
    <>
      <PageHeading
        align="center"
        overline={`A spot for ${truncate(getEntryDisplay(entry).title)}`}
        title={heading}
      />
      <View>
        <View style={styles.neighbor}>
          <ResultRow
            entry={otherEntries[position - 2]}
            position={position - 1}
          />
        </View>
        <Card style={styles.card}>
          <ResultRow entry={entry} position={position} />
        </Card>
        <View style={styles.neighbor}>
          <ResultRow
            entry={otherEntries[position - 1]}
            position={position + 1}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  neighbor: { paddingHorizontal: 15, paddingVertical: 6 },
  card: { paddingVertical: 6 },
});
