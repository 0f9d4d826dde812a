import { StyleSheet, View } from 'react-native';
import { describeItem } from '../../lib/items';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { Text } from '../ui/Text';
import { CoverArt } from './CoverArt';

/** The cover of `item` beside its title, its description and `children`. */
export function ItemHeading({
  item,
  coverSize = 68,
  titleVariant = 'sectionTitle',
  trailing,
  children,
}) {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.heading}>
      {!isTextLarge && <CoverArt item={item} size={coverSize} />}
      <View style={styles.text}>
        <Text variant={titleVariant} numberOfLines={3}>
          {item.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {describeItem(item)}
        </Text>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
});
