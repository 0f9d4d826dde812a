import { useNavigation } from '@react-navigation/native';
import { useOpenItem } from './useOpenItem';
import { useOpenVenue } from './useOpenVenue';

/** Returns a function that opens the item, venue or concert of a list entry. `fromUser` is that of useOpenItem. */
export function useOpenEntry(fromUser) {
  const navigation = useNavigation();
  const openItem = useOpenItem(fromUser);
  const openVenue = useOpenVenue();
  return ({ item, venue, concert }) => {
    if (item) {
      openItem(item);
    } else if (venue) {
      openVenue(venue);
    } else {
      navigation.push('ConcertDetail', { concertId: concert.id });
    }
  };
}
