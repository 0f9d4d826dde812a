import { StyleSheet, View } from 'react-native';
import { CoverArt } from './CoverArt';

/** The sign of each cover's horizontal offset and rotation: center, left, right. */
const DIRECTIONS = [0, -1, 1];

function getCoverStyle(index, size) {
  const direction = DIRECTIONS[index];
  return {
    position: 'absolute',
    transform: [
      { translateX: direction * size * 0.66 },
      { translateY: Math.abs(direction) * size * 0.2 },
      { rotate: `${direction * 13}deg` },
    ],
    zIndex: DIRECTIONS.length - index,
  };
}

/** The covers of the first three `items`, overlapping, with the first in front. */
export function CoverFan({ items, size = 94 }) {
  return (
    <View style={[styles.fan, { height: size * 1.3 }]}>
      {items.slice(0, DIRECTIONS.length).map((item, index) => (
        <CoverArt
          key={index}
          item={item}
          size={size}
          hasCaption={false}
          hasShadow
          style={getCoverStyle(index, size)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: 'center', alignSelf: 'stretch' },
});
