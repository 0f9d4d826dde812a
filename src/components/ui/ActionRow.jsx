import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const chevron = <Icon icon={ChevronRight} size={18} color="textSecondary" />;

export function ActionRow({
  icon,
  label,
  description,
  value,
  color,
  trailing = chevron,
  ...touchableProps
}) {
  return (
    <Touchable style={styles.row} {...touchableProps}>
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.text}>
        <Text variant="rowTitle" color={color}>
          {label}
        </Text>
        {!!description && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="caption" color="textSecondary">
          {value}
        </Text>
      )}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    minHeight: 52,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});
