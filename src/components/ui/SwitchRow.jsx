import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '../../theme/metrics';
import { PRESS_TIMING } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';
import { ActionRow } from './ActionRow';

const THUMB_OFFSET = 20;

function SwitchIndicator({ isOn }) {
  const { colors, shadows } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, PRESS_TIMING) },
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.accent : colors.outline },
      ]}
    >
      <Animated.View
        style={[styles.thumb, { boxShadow: shadows.raised }, thumbStyle]}
      />
    </View>
  );
}

/** A row that is one switch: the whole row is the touch target. */
export function SwitchRow({ icon, label, description, value, onChange }) {
  return (
    <ActionRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      icon={icon}
      label={label}
      description={description}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.round, padding: 3, width: 50 },
  thumb: {
    backgroundColor: 'white',
    borderRadius: radii.round,
    height: 24,
    width: 24,
  },
});
