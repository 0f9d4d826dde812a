import { useCallback, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../services/ServicesContext';

export const LONG_PRESS_DELAY_MS = 250;
// The row's long press, a JavaScript timer, must fire before the native pan activates and
// cancels it. The margin allows for a busy thread and is shorter than a user's reaction time.
const PAN_DELAY_MS = LONG_PRESS_DELAY_MS + 130;
const BASE_WINDOW_SIZE = 5;
const MIN_ROWS_PER_SCREEN = 4;

/**
 * Returns the drag props of a ReorderableList. `windowSize` increases with the drag
 * distance, because FlatList would otherwise unmount the dragged row.
 */
export function useDragProps(onReorder) {
  const { playImpact, playSelection } = useServices().haptics;
  const [windowSize, setWindowSize] = useState(BASE_WINDOW_SIZE);
  const startIndex = useSharedValue(0);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .activateAfterLongPress(PAN_DELAY_MS)
        .withTestId('reorder-pan'),
    [],
  );
  const onDragStart = useCallback(
    ({ index }) => {
      'worklet';
      startIndex.set(index);
      scheduleOnRN(playImpact);
    },
    [playImpact, startIndex],
  );
  const onIndexChange = useCallback(
    ({ index }) => {
      'worklet';
      const rowCount = Math.abs(index - startIndex.get());
      const screenCount = Math.floor(rowCount / MIN_ROWS_PER_SCREEN);
      scheduleOnRN(setWindowSize, BASE_WINDOW_SIZE + 2 * screenCount);
      scheduleOnRN(playSelection);
    },
    [playSelection, startIndex],
  );

  return {
    panGesture,
    windowSize,
    onDragStart,
    onIndexChange,
    onReorder(event) {
      onReorder(event);
      setWindowSize(BASE_WINDOW_SIZE);
    },
  };
}
