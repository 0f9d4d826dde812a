import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ExpandableSection } from '../../components/layout/ExpandableSection';
import { RatingRing } from '../../components/ratings/RatingRing';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { MediaRow } from '../../components/ui/MediaRow';
import { Text } from '../../components/ui/Text';
import { formatRelativeDate } from '../../lib/dates';
import { joinDetails } from '../../lib/format';
import { selectItemLogs } from '../../store/logs';

function OwnLogRow({ log }) {
  const navigation = useNavigation();
  return (
    <MediaRow
      title={joinDetails(
        formatRelativeDate(log.listenedOn),
        log.onRepeat && 'On repeat',
      )}
      trailing={log.rating && <RatingRing rating={log.rating} />}
      onPress={() => navigation.push('LogDetail', { logId: log.id })}
    >
      {!!log.review && (
        <Text variant="review" numberOfLines={3}>
          {log.review}
        </Text>
      )}
      <SyncBadge rowId={log.id} />
    </MediaRow>
  );
}

export function OwnLogs({ itemId }) {
  const logs = useSelector(state => selectItemLogs(state, itemId));
  return (
    <ExpandableSection
      title="Your logs"
      rows={logs}
      hasDividers
      renderRow={log => <OwnLogRow log={log} />}
    />
  );
}
