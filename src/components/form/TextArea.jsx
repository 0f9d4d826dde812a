import { StyleSheet } from 'react-native';
import { formatNumber } from '../../lib/format';
import { countCodePoints } from '../../lib/text';
import { textStyles } from '../../theme/typography';
import { Text } from '../ui/Text';
import { TextField } from './TextField';

/** A multiline field with a counter. Text past `lengthLimit` is kept, so that a paste loses nothing. */
export function TextArea({
  value,
  lengthLimit,
  minHeight = 130,
  ...fieldProps
}) {
  const length = countCodePoints(value);
  const counter = (
    <Text
      variant="caption"
      color={length > lengthLimit ? 'danger' : 'textSecondary'}
    >
      {formatNumber(length)} / {formatNumber(lengthLimit)}
    </Text>
  );
  return (
    <TextField
      multiline
      value={value}
      accessory={counter}
      style={[styles.input, { minHeight }]}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...textStyles.review, paddingTop: 12, verticalAlign: 'top' },
});
