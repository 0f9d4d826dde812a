import { useNavigation } from '@react-navigation/native';
import { useOpenItem } from './useOpenItem';
import { useOpenVenue } from './useOpenVenue';

/** Returns a function that opens the item, venue or concert of a list entry. */
export function useOpenEntry() {
  const navigation = useNavigation();
  const openItem = useOpenItem();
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
