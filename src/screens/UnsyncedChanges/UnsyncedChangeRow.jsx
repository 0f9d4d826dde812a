import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Disc3 from 'lucide-react-native/icons/disc-3';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapPin from 'lucide-react-native/icons/map-pin';
import Music from 'lucide-react-native/icons/music';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet, View } from 'react-native';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { SyncFailureCard } from '../../components/sync/SyncFailureCard';
import { IconBadge } from '../../components/ui/IconBadge';
import { MediaRow } from '../../components/ui/MediaRow';
import { Text } from '../../components/ui/Text';
import { getConcertTitle } from '../../lib/concerts';
import { formatVenue } from '../../lib/venues';

const OPERATION_LABELS = { create: 'New', update: 'Edited', delete: 'Deleted' };

/** Has one entry for each key of the sync module's `entities`. */
const ENTITY_DISPLAYS = {
  items: {
    noun: 'catalog item',
    icon: Music,
    getTitle: item => item.title,
    getRoute: item => ['ItemDetail', { itemId: item.id, item }],
  },
  logs: {
    noun: 'log',
    icon: Disc3,
    getTitle: log => log.item.title,
    getRoute: log => ['LogDetail', { logId: log.id }],
  },
  venues: {
    noun: 'venue',
    icon: MapPin,
    getTitle: formatVenue,
    getRoute: venue => ['VenueDetail', { venueId: venue.id, venue }],
  },
  concerts: {
    noun: 'show',
    icon: Ticket,
    getTitle: getConcertTitle,
    getRoute: concert => ['ConcertDetail', { concertId: concert.id }],
  },
  lists: {
    noun: 'list',
    icon: ListOrdered,
    getTitle: list => list.title,
    getRoute: list => ['ListEditor', { listId: list.id }],
  },
  bookmarks: {
    noun: 'Listen later bookmark',
    icon: Bookmark,
    getTitle: bookmark => bookmark.item.title,
    getRoute: () => ['ListenLater'],
  },
};

export function UnsyncedChangeRow({ change }) {
  const navigation = useNavigation();
  const { id, entity, operation, row, failure } = change;
  const { noun, icon, getTitle, getRoute } = ENTITY_DISPLAYS[entity];
  const isDeleted = operation === 'delete' && !failure;
  const canOpen = row !== undefined && !isDeleted;

  return (
    <View style={failure && styles.failed}>
      <MediaRow
        leading={<IconBadge icon={icon} size={44} />}
        title={row ? getTitle(row) : 'No longer on this phone'}
        subtitle={`${OPERATION_LABELS[operation]} ${noun}`}
        trailing={
          canOpen && (
            <Text variant="label" color="accent">
              Open
            </Text>
          )
        }
        onPress={canOpen ? () => navigation.push(...getRoute(row)) : undefined}
      >
        {!failure && <SyncBadge rowId={id} />}
      </MediaRow>
      <SyncFailureCard key={id} rowId={id} />
    </View>
  );
}

const styles = StyleSheet.create({
  failed: { paddingBottom: 12 },
});
