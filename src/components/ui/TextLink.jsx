import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Accent text whose touch target extends beyond its layout box. */
export function TextLink({
  label,
  variant = 'control',
  align,
  ...touchableProps
}) {
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <Text variant={variant} color="accent" align={align}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { margin: -15, padding: 15 },
});
