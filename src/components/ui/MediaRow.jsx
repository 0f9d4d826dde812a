import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A list row with an image, two lines of text and `children` beneath them.
 * `trailing` is part of the row's button; `action` is a separate control beside it.
 */
export function MediaRow({
  leading,
  title,
  titleVariant = 'rowTitle',
  subtitle,
  trailing,
  action,
  onPress,
  children,
}) {
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container onPress={onPress} style={styles.content}>
        {leading}
        <View style={styles.text}>
          <Text variant={titleVariant} numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {trailing}
      </Container>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 12,
    minHeight: 50,
    paddingVertical: 7,
  },
  text: { flex: 1, gap: 3 },
});
