import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { PAGE_GUTTER, radii } from '../../theme/metrics';
import { SHEET_SPRING } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import { SheetContainer, useSheetStackEntry } from './SheetProvider';
import { Text } from './Text';

const EDGE_GAP = 12;

export const IsInSheetContext = createContext(false);

function Backdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
      accessibilityHint="Returns to the screen"
    />
  );
}

function SheetContent({ ref, title, message, onClose, children }) {
  const safeArea = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(true);
  useImperativeHandle(ref, () => ({ markClosed: () => setIsOpen(false) }));
  useSheetStackEntry(isOpen);
  return (
    <View
      role="dialog"
      onAccessibilityEscape={onClose}
      style={[
        styles.content,
        !isOpen && styles.disabled,
        { paddingBottom: safeArea.bottom + EDGE_GAP },
      ]}
    >
      <View style={styles.heading}>
        <Text role="heading" variant="sectionTitle" numberOfLines={3}>
          {title}
        </Text>
        {!!message && <Text color="textSecondary">{message}</Text>}
      </View>
      <IsInSheetContext value>{children}</IsInSheetContext>
    </View>
  );
}

function PresentedSheet({ onClose, ...contentProps }) {
  const { colors } = useTheme();
  const safeArea = useSafeAreaInsets();
  const modalRef = useRef(null);
  const contentRef = useRef(null);
  useBackButton(onClose);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    function closeSheet() {
      // After unmounting, BottomSheetModal keeps the content on screen for its closing animation.
      contentRef.current?.markClosed();
      // Unmounting alone does not remove a sheet whose opening animation has not started.
      modal.dismiss();
    }
    return closeSheet;
  }, []);

  function handleDismiss() {
    const isMounted = modalRef.current !== null;
    if (isMounted) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default makes the whole sheet one element for a screen reader.
      accessible={false}
      animationConfigs={SHEET_SPRING}
      backdropComponent={Backdrop}
      containerComponent={SheetContainer}
      keyboardBlurBehavior="restore"
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={safeArea.top + EDGE_GAP}
      backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
      handleIndicatorStyle={[
        styles.handle,
        { backgroundColor: colors.outline },
      ]}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetContent ref={contentRef} onClose={onClose} {...contentProps} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet that is as high as its content. `children` are mounted only while
 * `isOpen`, in a portal outside the screen, so they cannot use the screen's route.
 */
export function Sheet({ isOpen, ...sheetProps }) {
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.sheet },
  handle: { width: 36 },
  content: { gap: 14, paddingHorizontal: PAGE_GUTTER },
  disabled: { pointerEvents: 'box-only' },
  heading: { gap: 6 },
});
