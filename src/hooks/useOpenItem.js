import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that opens Item Detail. It passes the item, so the screen needs no network.
 * `fromUser` is stored as the source of a bookmark that is created on that screen.
 */
export function useOpenItem(fromUser) {
  const navigation = useNavigation();
  return item =>
    navigation.push('ItemDetail', { itemId: item.id, item, fromUser });
}
