import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Fade } from '../ui/Fade';
import { ContentInsetsContext } from './ContentInsetsContext';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader } from './ScreenHeader';
import { ScrollPropsContext } from './ScrollPropsContext';

const TINT_OPACITIES = [0.38, 0.14, 0];
// Keeps the contrast of secondary text at the top of the screen.
const SUBTLE_TINT_OPACITIES = [0.13, 0.06, 0];

/**
 * The frame of a stack screen. `headerProps` are `title`, `actions`, `onDismiss`
 * and `dismissal` (`back`, `close` or `none`). `toolbar` stays above the scrolling content.
 */
export function Screen({
  tintColor,
  isTintSubtle = false,
  toolbar,
  footer,
  children,
  ...headerProps
}) {
  const { colors } = useTheme();
  const safeArea = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollProps = {
    onScroll: ({ nativeEvent }) =>
      setIsScrolled(nativeEvent.contentOffset.y > 0),
  };
  const contentInsets = {
    top: 4,
    bottom: PAGE_GUTTER + (footer ? 0 : safeArea.bottom),
  };
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: safeArea.top },
      ]}
    >
      {tintColor && (
        <Fade
          color={tintColor}
          opacities={isTintSubtle ? SUBTLE_TINT_OPACITIES : TINT_OPACITIES}
          style={styles.tint}
        />
      )}
      <ScreenHeader {...headerProps} />
      {toolbar}
      <ContentInsetsContext value={contentInsets}>
        <View style={styles.screen}>
          <ScrollPropsContext value={scrollProps}>
            {children}
          </ScrollPropsContext>
          {isScrolled && (
            <View style={[styles.edge, { backgroundColor: colors.border }]} />
          )}
        </View>
      </ContentInsetsContext>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  edge: { height: 1, position: 'absolute', width: '100%' },
  tint: { height: 380 },
});
