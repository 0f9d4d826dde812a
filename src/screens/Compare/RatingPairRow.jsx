import { StyleSheet, View } from 'react-native';
import { ItemRow } from '../../components/catalog/ItemRow';
import { RatingRing } from '../../components/ratings/RatingRing';
import { useOpenItem } from '../../hooks/useOpenItem';

/** An item with the viewer's rating and that of `user`. `children` replace the two rings. */
export function RatingPairRow({ pair, user, children }) {
  const openItem = useOpenItem();
  const { item, viewerRating, otherRating } = pair;
  const ratings = (
    <View
      accessible
      role="img"
      aria-label={`You rated it ${viewerRating}, ${user.displayName} rated it ${otherRating}`}
    >
      {children ?? (
        <View aria-hidden style={styles.rings}>
          <RatingRing rating={viewerRating} />
          <RatingRing rating={otherRating} />
        </View>
      )}
    </View>
  );
  return (
    <ItemRow
      item={item}
      subtitle={item.artistName}
      trailing={ratings}
      onPress={() => openItem(item)}
    />
  );
}

const styles = StyleSheet.create({
  rings: { flexDirection: 'row', gap: 12 },
});
