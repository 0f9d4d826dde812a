import { StyleSheet, View } from 'react-native';
import { CoverArt } from './CoverArt';

const MAX_COVER_COUNT = 3;
/** Each cover's offset from the center, from -1 (left) to 1 (right). */
const OFFSETS_BY_COVER_COUNT = { 1: [0], 2: [-0.5, 0.5], 3: [0, -1, 1] };

function getCoverStyle(index, coverCount, size) {
  const offset = OFFSETS_BY_COVER_COUNT[coverCount][index];
  return {
    position: 'absolute',
    transform: [
      { translateX: offset * size * 0.66 },
      { translateY: Math.abs(offset) * size * 0.2 },
      { rotate: `${offset * 13}deg` },
    ],
    zIndex: coverCount - index,
  };
}

/** The covers of the first three `items`, overlapping, with the first in front. */
export function CoverFan({ items, size = 94 }) {
  const shownItems = items.slice(0, MAX_COVER_COUNT);
  return (
    <View style={[styles.fan, { height: size * 1.3 }]}>
      {shownItems.map((item, index) => (
        <CoverArt
          key={index}
          item={item}
          size={size}
          hasCaption={false}
          hasShadow
          style={getCoverStyle(index, shownItems.length, size)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: 'center', alignSelf: 'stretch' },
});
