import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Provides `[sheetIds, setSheetIds]`. The last id is that of the top sheet. */
const SheetStackContext = createContext(null);

/** Android has no `accessibilityViewIsModal`, so each covered layer hides itself from TalkBack. */
function Layer({ isCovered, ...viewProps }) {
  return (
    <View
      // Without this, a change of `isCovered` unflattens the view, which reparents its native children.
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={[StyleSheet.absoluteFill, styles.layer]}
      {...viewProps}
    />
  );
}

/** The `containerComponent` of a BottomSheetModal. It is mounted until the closing animation ends. */
export function SheetContainer({ children }) {
  const [sheetIds, setSheetIds] = useContext(SheetStackContext);
  const sheetId = useId();
  const isCovered = sheetIds.slice(0, -1).includes(sheetId);

  useEffect(() => {
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [sheetId, setSheetIds]);

  return (
    <Layer isCovered={isCovered} accessibilityViewIsModal={!isCovered}>
      {children}
    </Layer>
  );
}

/** Renders open sheets above `children`, and limits a screen reader to the top sheet. */
export function SheetProvider({ children }) {
  const [sheetIds, setSheetIds] = useState([]);
  return (
    <SheetStackContext value={[sheetIds, setSheetIds]}>
      {/* VoiceOver ignores a sheet's siblings, so this view separates the sheets from the toast. */}
      <View collapsable={false} style={styles.host}>
        <BottomSheetModalProvider>
          <Layer isCovered={sheetIds.length > 0}>{children}</Layer>
        </BottomSheetModalProvider>
      </View>
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  layer: { pointerEvents: 'box-none' },
});
