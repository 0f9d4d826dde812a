import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  size = 22,
  color,
  isFilled,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon icon={icon} size={size} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
});
