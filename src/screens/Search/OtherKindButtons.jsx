import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ITEM_KIND_OPTIONS } from '../../lib/items';

/** Offers to repeat the search for each item kind except `currentKind`. */
export function OtherKindButtons({ currentKind, onSelect }) {
  const options = ITEM_KIND_OPTIONS.filter(
    ({ value }) => value !== currentKind,
  );
  return (
    <View style={styles.buttons}>
      {options.map(({ value: kind }) => (
        <Button
          key={kind}
          isCompact
          variant="outline"
          label={`Search ${kind}s`}
          onPress={() => onSelect(kind)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginBottom: 4,
  },
});
