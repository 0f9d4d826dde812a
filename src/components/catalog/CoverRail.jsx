import { StyleSheet } from 'react-native';
import { useOpenItem } from '../../hooks/useOpenItem';
import { HorizontalScroller } from '../ui/HorizontalScroller';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CoverArt } from './CoverArt';

const TILE_SIZE = 106;

/** A cover that opens its item. `caption` is a second line and `children` are drawn over the tile. */
export function CoverTile({ item, caption = item.artistName, children }) {
  const openItem = useOpenItem();
  const align = item.kind === 'artist' ? 'center' : undefined;
  return (
    <Touchable onPress={() => openItem(item)} style={styles.tile}>
      <CoverArt item={item} size={TILE_SIZE} style={styles.cover} />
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
});
