import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useOpenItem } from '../../hooks/useOpenItem';
import { selectItemSummary } from '../../store/logs';
import { LogItemButton } from '../logs/LogItemButton';
import { RatingRing } from '../ratings/RatingRing';
import { ItemRow } from './ItemRow';

/** An ItemRow that opens the item, with the user's rating and a Log button. The row and the button call `onSelect` first. */
export function LoggableItemRow({ item, onSelect, ...rowProps }) {
  const openItem = useOpenItem();
  const rating = useSelector(
    state => selectItemSummary(state, item.id)?.rating,
  );

  function openDetail() {
    onSelect?.();
    openItem(item);
  }

  return (
    <ItemRow
      item={item}
      onPress={openDetail}
      trailing={rating && <RatingRing rating={rating} />}
      action={
        <LogItemButton
          item={item}
          onBeforeOpen={onSelect}
          style={styles.logButton}
        />
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the edge of the content.
  logButton: { marginLeft: -6, marginRight: -10 },
});
