import clamp from 'lodash/clamp';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { HorizontalScroller } from '../ui/HorizontalScroller';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CoverArt } from './CoverArt';

const TILE_SIZE = 106;
const MAX_TILE_SCALE = 2;

/** Scales `baseSize` with the text, so that a line under a tile keeps its character count. */
export function useTileSize(baseSize = TILE_SIZE) {
  const { fontScale } = useWindowDimensions();
  return baseSize * clamp(fontScale, 1, MAX_TILE_SCALE);
}

/** Returns the props of a Text under the cover of `item`. */
export function useTileTextProps(item) {
  return {
    align: item.kind === 'artist' ? 'center' : undefined,
    numberOfLines: useIsTextLarge() ? 2 : 1,
  };
}

/** The title of `item` and `caption`, under a cover. */
export function TileText({ item, caption }) {
  const textProps = useTileTextProps(item);
  return (
    <>
      <Text variant="control" {...textProps}>
        {item.title}
      </Text>
      <Text variant="caption" color="textSecondary" {...textProps}>
        {caption}
      </Text>
    </>
  );
}

/** A cover that opens its item. `caption` is a second line, `tag` is drawn on the cover and `children` are drawn over the tile. */
export function CoverTile({
  item,
  caption = item.artistName,
  tag,
  fromUser,
  children,
}) {
  const openItem = useOpenItem(fromUser);
  const size = useTileSize();
  return (
    <Touchable onPress={() => openItem(item)} style={{ width: size }}>
      <View style={styles.cover}>
        <CoverArt item={item} size={size} />
        {tag && <View style={styles.tag}>{tag}</View>}
      </View>
      <TileText item={item} caption={caption} />
      {children}
    </Touchable>
  );
}

/** A horizontal row of CoverTile children. It is not virtualized. */
export function CoverRail({ children }) {
  return <HorizontalScroller gap={10}>{children}</HorizontalScroller>;
}

const styles = StyleSheet.create({
  cover: { marginBottom: 6, marginTop: 2 },
  tag: { bottom: 6, left: 6, position: 'absolute' },
});
