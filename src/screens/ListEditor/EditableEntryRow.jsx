import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { EntryRow, getEntryLabel } from '../../components/lists/EntryRow';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { PAGE_GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { LONG_PRESS_DELAY_MS } from './useDragProps';

const REMOVE_WIDTH_RATIO = 0.4;
// No swipe to the right reaches this offset, so the iOS back gesture handles those swipes.
const RIGHT_SWIPE_OFFSET = 10_000;

const dragHandle = <Icon icon={GripVertical} color="textSecondary" />;

function RemoveAction({ width }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.removeAction, { backgroundColor: colors.danger, width }]}
    >
      <Icon icon={Trash} color="onAccent" />
      <Text variant="control" color="onAccent">
        Remove
      </Text>
    </View>
  );
}

function getAccessibilityActions(entry, isLast) {
  return [
    entry.position > 1 && { name: 'moveUp', label: 'Move up' },
    !isLast && { name: 'moveDown', label: 'Move down' },
    { name: 'remove', label: 'Remove' },
  ].filter(Boolean);
}

/** An entry that a long press drags and a swipe to the left removes. */
export const EditableEntryRow = memo(function SwipeableEntryRow({
  entry,
  isLast,
  onPress,
  onMove,
  onRemove,
}) {
  const { colors, shadows } = useTheme();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const swipeableRef = useRef(null);
  const removeWidth = useWindowDimensions().width * REMOVE_WIDTH_RATIO;
  const renderRemoveAction = () => <RemoveAction width={removeWidth} />;
  const actionHandlers = {
    moveUp: () => onMove(entry, entry.position - 1),
    moveDown: () => onMove(entry, entry.position + 1),
    remove: () => onRemove(entry),
  };

  async function handleSwipe() {
    await onRemove(entry);
    // The row is still mounted when the removal could not be stored.
    swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      testID="entry-cell"
      dragOffsetFromLeftEdge={RIGHT_SWIPE_OFFSET}
      rightThreshold={removeWidth}
      overshootRight={false}
      renderRightActions={isDragged ? undefined : renderRemoveAction}
      onSwipeableWillOpen={handleSwipe}
      containerStyle={styles.container}
    >
      <Pressable
        role="button"
        aria-label={getEntryLabel(entry)}
        accessibilityActions={getAccessibilityActions(entry, isLast)}
        onAccessibilityAction={event =>
          actionHandlers[event.nativeEvent.actionName]?.()
        }
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={startDrag}
        onPress={() => onPress(entry.id)}
        style={({ pressed }) => [
          styles.row,
          !isDragged && {
            backgroundColor: pressed ? colors.surface : colors.background,
          },
        ]}
      >
        {isDragged && (
          <Card style={[styles.dragSurface, { boxShadow: shadows.floating }]} />
        )}
        <EntryRow entry={entry} trailing={dragHandle}>
          <SyncBadge rowId={entry.id} />
        </EntryRow>
      </Pressable>
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  row: { paddingHorizontal: PAGE_GUTTER },
  dragSurface: { bottom: 0, left: 10, position: 'absolute', right: 10, top: 0 },
  removeAction: {
    alignItems: 'center',
    gap: 2,
    justifyContent: 'center',
  },
});
