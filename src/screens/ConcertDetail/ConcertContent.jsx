import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { ConcertCard } from '../../components/concerts/ConcertCard';
import { VisibilityTag } from '../../components/posts/VisibilityTag';
import { RatingRing } from '../../components/ratings/RatingRing';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { ActionRow } from '../../components/ui/ActionRow';
import { Icon } from '../../components/ui/Icon';
import { RowGroup } from '../../components/ui/RowGroup';
import { TagGroup } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useOpenVenue } from '../../hooks/useOpenVenue';
import { formatVenue } from '../../lib/venues';
import { Performers } from './Performers';

export function ConcertContent({ concert, isOwn, engagementBar }) {
  const openItem = useOpenItem();
  const openVenue = useOpenVenue();
  const { headliner, venue, venueRating } = concert;
  return (
    <>
      <ConcertCard concert={concert} isLarge />
      {!!concert.notes && (
        <Text variant="reviewLarge" selectable>
          {concert.notes}
        </Text>
      )}
      {engagementBar}
      <Performers names={concert.performers} />
      <RowGroup>
        <ActionRow
          icon={MapPin}
          label={formatVenue(venue)}
          description={venueRating ? 'Venue rating' : 'Venue'}
          trailing={
            <>
              {venueRating && (
                <RatingRing rating={venueRating} size={40} isAnimated />
              )}
              <Icon icon={ChevronRight} size={18} color="textSecondary" />
            </>
          }
          onPress={() => openVenue(venue)}
        />
        {headliner && (
          <ActionRow
            icon={MicVocal}
            label={headliner.title}
            description="Headliner"
            onPress={() => openItem(headliner)}
          />
        )}
      </RowGroup>
      {isOwn && (
        <TagGroup>
          <VisibilityTag visibility={concert.visibility} />
          <SyncBadge rowId={concert.id} />
        </TagGroup>
      )}
    </>
  );
}
