import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BUTTON_HEIGHT, PAGE_GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const FOOTER_PADDING = 12;
export const FOOTER_HEIGHT = BUTTON_HEIGHT + 2 * FOOTER_PADDING;

/** Holds a screen's main action above the home indicator or the keyboard. */
export function ScreenFooter({ children }) {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, FOOTER_PADDING);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - FOOTER_PADDING }}>
      <View
        style={[
          styles.footer,
          {
            backgroundColor: colors.background,
            borderColor: colors.border,
            paddingBottom,
          },
        ]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: 1,
    gap: 8,
    paddingHorizontal: PAGE_GUTTER,
    paddingTop: FOOTER_PADDING,
  },
});
