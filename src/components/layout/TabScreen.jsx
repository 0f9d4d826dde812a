import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_MARGIN, PAGE_GUTTER, TOP_BAR_HEIGHT } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Fade } from '../ui/Fade';
import { Wordmark } from '../ui/Wordmark';
import { ContentInsetsContext } from './ContentInsetsContext';
import { FloatingBar } from './FloatingBar';
import { ScrollPropsContext } from './ScrollPropsContext';
import { useTabBarLayout } from './useTabBarLayout';

const BAR_TOP_GAP = 6;

/** The frame of a tab. Its content scrolls beneath the top bar and the tab bar. */
export function TabScreen({ barContent = <Wordmark />, actions, children }) {
  const { colors } = useTheme();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  const barTop = Math.max(useSafeAreaInsets().top + BAR_TOP_GAP, BAR_MARGIN);
  const contentInsets = {
    top: barTop + TOP_BAR_HEIGHT + BAR_MARGIN,
    bottom: useTabBarLayout().topOffset + PAGE_GUTTER,
  };
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={[styles.barContainer, { paddingTop: barTop }]}>
        <Fade color={colors.background} opacities={[1, 1, 0.9, 0]} />
        <FloatingBar style={styles.bar}>
          <View style={styles.barContent}>{barContent}</View>
          {actions}
        </FloatingBar>
      </View>
      <ContentInsetsContext value={contentInsets}>
        <ScrollPropsContext value={{ ref: scrollRef }}>
          {children}
        </ScrollPropsContext>
      </ContentInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  barContainer: {
    left: 0,
    paddingBottom: 10,
    paddingHorizontal: BAR_MARGIN,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
    zIndex: 1,
  },
  bar: { height: TOP_BAR_HEIGHT, paddingLeft: 16, paddingRight: 6 },
  barContent: { flex: 1 },
});
