import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that opens Item Detail. It passes the item, so the screen needs no network.
 * A bookmark that is made there names `fromUser`.
 */
export function useOpenItem(fromUser) {
  const navigation = useNavigation();
  return item =>
    navigation.push('ItemDetail', { itemId: item.id, item, fromUser });
}
