import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

export function QuestionProgress({ value, max }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Questions answered"
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      {times(max, index => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < value ? colors.accent : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 4 },
  segment: { borderRadius: radii.round, flex: 1, height: 4 },
});
