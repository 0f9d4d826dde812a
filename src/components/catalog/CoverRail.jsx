import { StyleSheet, View } from 'react-native';
import { useOpenItem } from '../../hooks/useOpenItem';
import { HorizontalScroller } from '../ui/HorizontalScroller';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CoverArt } from './CoverArt';

export const TILE_SIZE = 106;

/** A cover that opens its item. `caption` is a second line, `tag` is drawn on the cover and `children` are drawn over the tile. */
export function CoverTile({
  item,
  caption = item.artistName,
  tag,
  fromUser,
  children,
}) {
  const openItem = useOpenItem(fromUser);
  const align = item.kind === 'artist' ? 'center' : undefined;
  return (
    <Touchable onPress={() => openItem(item)} style={styles.tile}>
      <View style={styles.cover}>
        <CoverArt item={item} size={TILE_SIZE} />
        {tag && <View style={styles.tag}>{tag}</View>}
      </View>
      <Text variant="control" align={align} numberOfLines={1}>
        {item.title}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        align={align}
        numberOfLines={1}
      >
        {caption}
      </Text>
      {children}
    </Touchable>
  );
}

/** A horizontal row of CoverTile children. It is not virtualized. */
export function CoverRail({ children }) {
  return <HorizontalScroller gap={10}>{children}</HorizontalScroller>;
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE },
  cover: { marginBottom: 6, marginTop: 2 },
  tag: { bottom: 6, left: 6, position: 'absolute' },
});
