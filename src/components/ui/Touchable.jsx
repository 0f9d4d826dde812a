import noop from 'lodash/noop';
import { createContext, useContext, useEffect, useState } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { PRESS_SCALE, PRESS_TIMING } from '../../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const SetNestedActionContext = createContext(noop);

/**
 * Adds an accessibility action to the enclosing Touchable, because VoiceOver cannot
 * focus a control inside it. `onAction` must be memoized.
 */
export function useNestedAction(label, onAction) {
  const setNestedAction = useContext(SetNestedActionContext);
  useEffect(() => {
    setNestedAction({ label, onAction });
    return () => setNestedAction(null);
  }, [label, onAction, setNestedAction]);
}

/** A Pressable that scales down while it is pressed. */
export function Touchable({
  role = 'button',
  style,
  children,
  ...pressableProps
}) {
  const [nestedAction, setNestedAction] = useState(null);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <AnimatedPressable
      role={role}
      // Android keeps the previous actions when this prop is removed.
      accessibilityActions={
        nestedAction ? [{ name: 'nested', label: nestedAction.label }] : []
      }
      onAccessibilityAction={nestedAction?.onAction}
      onPressIn={() => scale.set(withTiming(PRESS_SCALE, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
      style={[style, animatedStyle]}
      {...pressableProps}
    >
      <SetNestedActionContext value={setNestedAction}>
        {children}
      </SetNestedActionContext>
    </AnimatedPressable>
  );
}
