import MapPin from 'lucide-react-native/icons/map-pin';
import { useSelector } from 'react-redux';
import { RatingRing } from '../../components/ratings/RatingRing';
import { EmptyState } from '../../components/states/EmptyState';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { VenueResults } from '../../components/venues/VenueResults';
import { VenueRow } from '../../components/venues/VenueRow';
import { useSheets } from '../../hooks/useSheets';
import { formatCount, joinDetails } from '../../lib/format';
import { calculateVenueAverage } from '../../lib/venues';
import { NewVenueSheet } from '../../overlays/NewVenueSheet';
import { selectVenueConcerts } from '../../store/concerts';

const searchHint = (
  <EmptyState
    icon={MapPin}
    title="Find a venue"
    message="Search by name, city or both, like “paradiso amsterdam”."
  />
);

function RatedVenueRow({ venue, onPress }) {
  const concerts = useSelector(state => selectVenueConcerts(state, venue.id));
  const average = calculateVenueAverage(concerts);
  return (
    <VenueRow
      venue={venue}
      subtitle={joinDetails(
        venue.city,
        concerts.length > 0 && formatCount(concerts.length, 'visit'),
      )}
      trailing={average && <RatingRing rating={average} />}
      onPress={onPress}
    >
      <SyncBadge rowId={venue.id} />
    </VenueRow>
  );
}

/** Calls `onSelect` with a venue that matches `query`, or with one that the user adds. */
export function VenueOptions({ query, header, defersCreation, onSelect }) {
  const { openSheet, getSheetProps } = useSheets();
  return (
    <>
      <VenueResults
        query={query}
        header={header}
        idleContent={searchHint}
        renderItem={({ item: venue }) => (
          <RatedVenueRow venue={venue} onPress={() => onSelect(venue)} />
        )}
        onAddItem={() => openSheet('newVenue')}
      />
      <NewVenueSheet
        {...getSheetProps('newVenue')}
        initialName={query}
        defersCreation={defersCreation}
        onSelect={onSelect}
      />
    </>
  );
}
