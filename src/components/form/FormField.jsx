import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { ErrorText } from './ErrorText';

/** Puts a label and an `accessory` above a control, and its error or `hint` below. */
export function FormField({ label, accessory, error, hint, children }) {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      <ErrorText message={error} />
      {!!hint && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 7 },
  labelRow: { alignItems: 'center', flexDirection: 'row', minHeight: 18 },
  label: { flex: 1 },
});
