import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SECTION_GAP } from '../../theme/metrics';
import { useContentPadding } from './ContentInsetsContext';
import { FOOTER_HEIGHT } from './ScreenFooter';
import { useScrollProps } from './ScrollPropsContext';
import { useRefreshControl } from './useRefreshControl';

/** The scrolling content of a Screen or TabScreen. It keeps the focused field above the keyboard and the footer. */
export function ScreenScrollView({ onRefresh, children }) {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollProps = useScrollProps();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOOTER_HEIGHT + SECTION_GAP}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, padding]}
      {...scrollProps}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SECTION_GAP },
});
