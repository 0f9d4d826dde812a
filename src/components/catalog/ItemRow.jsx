import { describeItem } from '../../lib/items';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { MediaRow } from '../ui/MediaRow';
import { CoverArt } from './CoverArt';

const ROW_COVER_SIZE = 54;

/** A MediaRow for a catalog item. */
export function ItemRow({ item, ...rowProps }) {
  const isTextLarge = useIsTextLarge();
  return (
    <MediaRow
      leading={!isTextLarge && <CoverArt item={item} size={ROW_COVER_SIZE} />}
      title={item.title}
      subtitle={describeItem(item)}
      {...rowProps}
    />
  );
}
