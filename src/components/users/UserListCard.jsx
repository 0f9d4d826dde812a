import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../session/SessionContext';
import { ListCard } from '../lists/ListCard';

/** A ListCard that opens List Editor for its owner and List View for anyone else. */
export function UserListCard({ list }) {
  const navigation = useNavigation();
  const routeName = useAccount().id === list.userId ? 'ListEditor' : 'ListView';
  return (
    <ListCard
      list={list}
      onPress={() => navigation.push(routeName, { listId: list.id })}
    />
  );
}
