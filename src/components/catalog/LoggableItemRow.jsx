import { useNavigation } from '@react-navigation/native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useOpenItem } from '../../hooks/useOpenItem';
import { selectItemSummary } from '../../store/logs';
import { RatingRing } from '../ratings/RatingRing';
import { IconButton } from '../ui/IconButton';
import { ItemRow } from './ItemRow';

/** An ItemRow that opens the item and shows the user's rating or a Log button. Both call `onSelect` first. */
export function LoggableItemRow({ item, onSelect, ...rowProps }) {
  const navigation = useNavigation();
  const openItem = useOpenItem();
  const rating = useSelector(
    state => selectItemSummary(state, item.id)?.rating,
  );

  function openDetail() {
    onSelect?.();
    openItem(item);
  }

  function openEditor() {
    onSelect?.();
    navigation.push('LogEditor', { item });
  }

  return (
    <ItemRow
      item={item}
      onPress={openDetail}
      trailing={rating && <RatingRing rating={rating} />}
      action={
        !rating && (
          <IconButton
            icon={CirclePlus}
            label={`Log ${item.title}`}
            color="textSecondary"
            onPress={openEditor}
            style={styles.logButton}
          />
        )
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  // Centers the icon beneath the rings of other rows.
  logButton: { marginRight: -4 },
});
