import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens Item Detail. It passes the item, so the screen needs no network. */
export function useOpenItem() {
  const navigation = useNavigation();
  return item => navigation.push('ItemDetail', { itemId: item.id, item });
}
