import { StyleSheet } from 'react-native';
import { fonts } from '../../theme/typography';
import { TextField } from './TextField';

export const CODE_LENGTH = 6;

/** A field for the e-mailed code. It keeps only the digits of pasted text. */
export function CodeField({ onChange, ...fieldProps }) {
  return (
    <TextField
      label={`${CODE_LENGTH}-digit code`}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      onChange={text => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      style={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: fonts.semiBold,
    fontSize: 26,
    letterSpacing: 12,
    textAlign: 'center',
  },
});
