import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/typography';
import { IsInSheetContext } from '../ui/Sheet';

/** A themed input without a frame. Inside a Sheet it moves the sheet above the keyboard. */
export function TextInput({ style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const Input = useContext(IsInSheetContext)
    ? BottomSheetTextInput
    : NativeTextInput;
  return (
    <Input
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: 16,
    minHeight: 46,
    minWidth: 0,
  },
});
