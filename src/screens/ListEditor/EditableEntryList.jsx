import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { useContentPadding } from '../../components/layout/ContentInsetsContext';
import { EditableEntryRow } from './EditableEntryRow';
import { useDragProps } from './useDragProps';

// By default the dragged row is translucent.
const CELL_ANIMATIONS = { opacity: 1 };

function getEntryId(entry) {
  return entry.id;
}

/** `rowProps` are the `onPress`, `onMove` and `onRemove` of each EditableEntryRow. */
export function EditableEntryList({ entries, header, empty, ...rowProps }) {
  // Rows extend to the screen edges, so that they can be swiped out.
  const { paddingHorizontal, ...verticalPadding } = useContentPadding();
  const dragProps = useDragProps(({ from, to }) =>
    rowProps.onMove(entries[from], to + 1),
  );

  return (
    <ReorderableList
      testID="entry-list"
      data={entries}
      keyExtractor={getEntryId}
      renderItem={({ item: entry }) => (
        <EditableEntryRow
          entry={entry}
          isLast={entry.position === entries.length}
          {...rowProps}
        />
      )}
      ListHeaderComponent={
        <View style={[styles.header, { paddingHorizontal }]}>
          {header}
          {entries.length === 0 && empty}
        </View>
      }
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      contentContainerStyle={verticalPadding}
      {...dragProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingBottom: 10 },
});
