import { useNavigation } from '@react-navigation/native';
import { formatRelativeDate } from '../../lib/dates';
import { joinDetails } from '../../lib/format';
import { ItemRow } from '../catalog/ItemRow';
import { RatingRing } from '../ratings/RatingRing';
import { SyncBadge } from '../sync/SyncBadge';

export function LogRow({ log }) {
  const navigation = useNavigation();
  return (
    <ItemRow
      item={log.item}
      subtitle={joinDetails(
        log.item.artistName,
        formatRelativeDate(log.listenedOn),
      )}
      trailing={log.rating && <RatingRing rating={log.rating} />}
      onPress={() => navigation.push('LogDetail', { logId: log.id })}
    >
      <SyncBadge rowId={log.id} />
    </ItemRow>
  );
}
