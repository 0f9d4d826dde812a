import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { PRESS_SCALE, PRESS_TIMING } from '../../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A Pressable that scales down while it is pressed. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => scale.set(withTiming(PRESS_SCALE, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
