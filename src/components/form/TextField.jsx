import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { FormField } from './FormField';
import { TextInput } from './TextInput';

export function TextField({
  label,
  accessory,
  error,
  hint,
  onChange,
  trailing,
  style,
  ...inputProps
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} accessory={accessory} error={error} hint={hint}>
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor: colors.outline },
          isFocused && { borderColor: colors.textSecondary },
          error && { borderColor: colors.danger },
        ]}
      >
        <TextInput
          aria-label={label}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    flexDirection: 'row',
  },
  input: { paddingHorizontal: 14, paddingVertical: 12 },
});
