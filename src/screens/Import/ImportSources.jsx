import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Star from 'lucide-react-native/icons/star';
import Table from 'lucide-react-native/icons/table';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet, View } from 'react-native';
import { FormField } from '../../components/form/FormField';
import { ActionRow } from '../../components/ui/ActionRow';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/RowGroup';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useSheets } from '../../hooks/useSheets';

const LAST_INSTRUCTION = 'Save the file to this phone, then choose it here.';

const SOURCES = [
  {
    icon: Star,
    label: 'Rate Your Music',
    description: 'Ratings, reviews and wishlist',
    note: 'Its export has no listen dates, so these logs go at the end of your Diary. Your wishlist goes to Listen later.',
    instructions: [
      'Sign in at rateyourmusic.com and open your profile.',
      'Find “Export your data” and export your music with reviews.',
    ],
  },
  {
    icon: Disc3,
    label: 'Album of the Year',
    description: 'Ratings with their dates',
    note: 'Scores out of 100 are rounded to ratings out of 10.',
    instructions: [
      'Sign in at albumoftheyear.org and open your settings.',
      'Export your ratings as CSV.',
    ],
  },
  {
    icon: Ticket,
    label: 'Concert Archives',
    description: 'Shows, lineups and venues',
    note: 'Upcoming and cancelled shows are skipped.',
    instructions: [
      'Sign in at concertarchives.org.',
      'Export your concert history as CSV.',
    ],
  },
  {
    icon: Table,
    label: 'Your own spreadsheet',
    description: 'Albums, songs, artists or shows',
    note: "Any columns will do. You'll tell us which is which.",
    instructions: [
      'Give the columns names, like Artist, Album, Rating and Date. Shows need a date and a venue.',
      'In Excel, save as “CSV UTF-8”. In Google Sheets or Numbers, export as CSV.',
    ],
  },
  {
    icon: ArchiveRestore,
    label: 'An Earmark backup',
    description: 'Logs, shows, lists and Listen later',
    note: 'Everything keeps the visibility it had.',
    instructions: [
      'In the account you want to copy, open Settings, then “Export everything”.',
      'Download the backup.',
    ],
  },
];

function InstructionsSheet({ source, ...sheetProps }) {
  return (
    <Sheet title={source.label} message={source.note} {...sheetProps}>
      {[...source.instructions, LAST_INSTRUCTION].map((instruction, index) => (
        <View key={instruction} style={styles.instruction}>
          <Text variant="cardTitle" color="accent" style={styles.number}>
            {index + 1}
          </Text>
          <Text style={styles.text}>{instruction}</Text>
        </View>
      ))}
      <Button variant="outline" label="Got it" onPress={sheetProps.onClose} />
    </Sheet>
  );
}

/** Lists what can be imported. Each row opens the instructions for getting its file. */
export function ImportSources() {
  const { openSheet, getSheetProps } = useSheets();
  return (
    <FormField label="How to get your file">
      <RowGroup>
        {SOURCES.map(({ icon, label, description }) => (
          <ActionRow
            key={label}
            icon={icon}
            label={label}
            description={description}
            onPress={() => openSheet(label)}
          />
        ))}
      </RowGroup>
      {SOURCES.map(source => (
        <InstructionsSheet
          key={source.label}
          source={source}
          {...getSheetProps(source.label)}
        />
      ))}
    </FormField>
  );
}

const styles = StyleSheet.create({
  instruction: { flexDirection: 'row', gap: 10 },
  number: { minWidth: 14 },
  text: { flex: 1 },
});
