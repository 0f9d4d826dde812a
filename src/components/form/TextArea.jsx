import { StyleSheet } from 'react-native';
import { countCodePoints } from '../../lib/text';
import { textStyles } from '../../theme/typography';
import { LimitCounter } from './LimitCounter';
import { TextField } from './TextField';

/** A multiline field with a counter. Text past `lengthLimit` is kept, so that a paste loses nothing. */
export function TextArea({
  value,
  lengthLimit,
  minHeight = 130,
  ...fieldProps
}) {
  return (
    <TextField
      multiline
      value={value}
      accessory={
        <LimitCounter count={countCodePoints(value)} limit={lengthLimit} />
      }
      style={[styles.input, { minHeight }]}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...textStyles.review, paddingTop: 12, verticalAlign: 'top' },
});
