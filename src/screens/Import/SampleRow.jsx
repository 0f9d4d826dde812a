import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { CoverArt } from '../../components/catalog/CoverArt';
import { BlankCover } from '../../components/lists/BlankCover';
import { RatingRing } from '../../components/ratings/RatingRing';
import { MediaRow } from '../../components/ui/MediaRow';
import { Text } from '../../components/ui/Text';
import { formatDate } from '../../lib/dates';
import { joinDetails } from '../../lib/format';

const COVER_SIZE = 54;
const UNDATED_TYPE_LABELS = { bookmark: 'Listen later', list: 'List' };

function SampleCover({ row: { type, title, subtitle }, itemKind = 'album' }) {
  if (type === 'list') {
    return <BlankCover icon={ListOrdered} size={COVER_SIZE} />;
  }
  const item =
    type === 'concert'
      ? { kind: 'concert', title }
      : { kind: itemKind, title, artistName: subtitle };
  return <CoverArt item={item} size={COVER_SIZE} />;
}

/** Shows an ImportSampleRow. `itemKind` is known only for a spreadsheet. */
export function SampleRow({ row, itemKind }) {
  const { type, title, subtitle, date, rating, text, performers } = row;
  return (
    <MediaRow
      leading={<SampleCover row={row} itemKind={itemKind} />}
      title={title}
      subtitle={joinDetails(
        subtitle,
        UNDATED_TYPE_LABELS[type] ?? formatDate(date),
      )}
      trailing={rating && <RatingRing rating={rating} />}
    >
      {performers.length > 0 && (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          with {joinDetails(...performers)}
        </Text>
      )}
      {!!text && (
        <Text variant="review" color="textSecondary" numberOfLines={1}>
          {text}
        </Text>
      )}
    </MediaRow>
  );
}
