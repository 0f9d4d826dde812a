import { useSelector } from 'react-redux';
import { zVenue } from '../../api/generated/schemas';
import { useGetVenueQuery } from '../../api/venues';
import { useResolvedId } from '../../hooks/useResolvedId';
import { selectVenueConcerts } from '../../store/concerts';
import { selectLocalVenue } from '../../store/venues';
import { selectSyncState } from '../../sync/selectors';

/** Returns the venue, the user's concerts there, and the query that loads the friends' average. */
export function useVenueDetail(params) {
  const venueId = useResolvedId(params.venueId);
  const concerts = useSelector(state => selectVenueConcerts(state, venueId));
  const cachedVenue =
    useSelector(state => selectLocalVenue(state, venueId)) ?? params.venue;
  const isOnServer = useSelector(
    state => selectSyncState(state, venueId) === 'synced',
  );
  const query = useGetVenueQuery(venueId, { skip: !isOnServer });
  // Parsing removes the concerts, which a concert or a list entry must not embed.
  const venue =
    cachedVenue ?? (query.currentData && zVenue.parse(query.currentData));
  return { venue, concerts, query };
}
