import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens Venue Detail. It passes the venue, so the screen needs no network. */
export function useOpenVenue() {
  const navigation = useNavigation();
  return venue => navigation.push('VenueDetail', { venueId: venue.id, venue });
}
