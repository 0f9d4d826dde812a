import { StyleSheet, View } from 'react-native';
import { FormField } from '../../components/form/FormField';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../theme/ThemeProvider';

/** Renders nothing without `names`. */
export function Performers({ names }) {
  const { colors } = useTheme();
  if (names.length === 0) {
    return null;
  }
  return (
    <FormField label="Also played">
      <View style={styles.names}>
        {names.map((name, index) => (
          <View
            key={index}
            style={[styles.name, { borderColor: colors.outline }]}
          >
            <Text variant="control">{name}</Text>
          </View>
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  name: {
    borderRadius: 18,
    borderWidth: 1,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
});
