import { useOpenItem } from '../../hooks/useOpenItem';
import { formatCount, joinDetails } from '../../lib/format';
import { ItemRow } from '../catalog/ItemRow';
import { RatingRing } from '../ratings/RatingRing';

/** An ItemRow that opens the item of `summary` and shows its log count and rating. */
export function ItemSummaryRow({ summary, ...rowProps }) {
  const openItem = useOpenItem();
  const { item, playCount, rating } = summary;
  return (
    <ItemRow
      item={item}
      subtitle={joinDetails(item.artistName, formatCount(playCount, 'log'))}
      trailing={rating && <RatingRing rating={rating} />}
      onPress={() => openItem(item)}
      {...rowProps}
    />
  );
}
