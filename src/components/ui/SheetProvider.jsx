import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import last from 'lodash/last';
import noop from 'lodash/noop';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** The last of `openSheetIds` is that of the top sheet. */
const SheetStackContext = createContext(null);
/** Provides a function that pushes the enclosing sheet and returns one that removes it. */
const PushSheetContext = createContext(noop);

/** A full-screen view. A screen reader reaches `children` only while `isTop`. */
function Layer({ isTop, children }) {
  return (
    <View
      // Without this, a change of `isTop` unflattens the view, which reparents its native children.
      collapsable={false}
      accessibilityElementsHidden={!isTop}
      importantForAccessibility={isTop ? 'auto' : 'no-hide-descendants'}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      {children}
    </View>
  );
}

/** The `containerComponent` of a BottomSheetModal. */
export function SheetContainer({ children }) {
  const { openSheetIds, setOpenSheetIds } = useContext(SheetStackContext);
  const sheetId = useId();
  const pushSheet = useCallback(() => {
    setOpenSheetIds(ids => [...ids, sheetId]);
    return () => setOpenSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [sheetId, setOpenSheetIds]);
  return (
    <Layer isTop={last(openSheetIds) === sheetId}>
      <PushSheetContext value={pushSheet}>{children}</PushSheetContext>
    </Layer>
  );
}

/**
 * Keeps the enclosing SheetContainer on the stack while `isOpen`. Being mounted is not enough,
 * because BottomSheetModal never unmounts a sheet whose closing animation is interrupted.
 */
export function useSheetStackEntry(isOpen) {
  const pushSheet = useContext(PushSheetContext);
  useEffect(() => (isOpen ? pushSheet() : undefined), [isOpen, pushSheet]);
}

/** Renders open sheets above `children`, and limits a screen reader to the top sheet. */
export function SheetProvider({ children }) {
  const [openSheetIds, setOpenSheetIds] = useState([]);
  return (
    <SheetStackContext value={{ openSheetIds, setOpenSheetIds }}>
      <BottomSheetModalProvider>
        <Layer isTop={openSheetIds.length === 0}>{children}</Layer>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
});
