import times from 'lodash/times';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const MIN_OPACITY = 0.55;
const PULSE_TIMING = { duration: 900 };

/** A pulsing container of SkeletonBlock children, announced as one loading indicator. */
export function Skeleton({ style, children }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, PULSE_TIMING), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width, height, borderRadius = radii.cover }) {
  const { colors } = useTheme();
  return (
    <View
      style={{ backgroundColor: colors.border, borderRadius, height, width }}
    />
  );
}

/** The skeleton of a list of MediaRow. */
export function RowsSkeleton({ rowCount = 6, isRound = false, header }) {
  return (
    <Skeleton>
      {header}
      {times(rowCount, index => (
        <View key={index} style={styles.row}>
          <SkeletonBlock
            width={54}
            height={54}
            borderRadius={isRound ? radii.round : radii.cover}
          />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 ? '48%' : '64%'} height={14} />
            <SkeletonBlock width="36%" height={11} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 7,
  },
  lines: { flex: 1, gap: 9 },
});
