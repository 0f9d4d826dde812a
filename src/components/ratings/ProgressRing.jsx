import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { RING_TIMING } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function AnimatedArc({ strokeDashoffset, ...circleProps }) {
  const offset = useSharedValue(circleProps.strokeDasharray);
  useEffect(() => {
    offset.set(withTiming(strokeDashoffset, RING_TIMING));
  }, [offset, strokeDashoffset]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: offset.get(),
  }));
  return <AnimatedCircle animatedProps={animatedProps} {...circleProps} />;
}

/** Draws `progress` (0 to 1) clockwise from the top, around `children`. */
export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color,
  label,
  isAnimated = false,
  children,
}) {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth,
  };
  const Arc = isAnimated ? AnimatedArc : Circle;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { height: size, width: size }]}
    >
      <View style={styles.canvas}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          {progress > 0 && (
            <Arc
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={circumference}
              strokeDashoffset={circumference * (1 - progress)}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
