import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet, View } from 'react-native';
import { useGetSharedListsInfiniteQuery } from '../../api/shares';
import { PagedList } from '../../components/layout/PagedList';
import { ListCard } from '../../components/lists/ListCard';
import { ListCardsSkeleton } from '../../components/lists/ListCardsSkeleton';
import { PostByline } from '../../components/posts/PostByline';
import { EmptyState } from '../../components/states/EmptyState';
import { Button } from '../../components/ui/Button';
import { formatElapsedTime } from '../../lib/dates';

export function SharedLists({ header }) {
  const navigation = useNavigation();
  const query = useGetSharedListsInfiniteQuery();
  return (
    <PagedList
      query={query}
      skeleton={<ListCardsSkeleton />}
      header={header}
      renderItem={({ item: list }) => (
        <View style={styles.share}>
          <PostByline
            user={list.user}
            description="sent you a list"
            elapsedTime={formatElapsedTime(list.sharedAt)}
          />
          <ListCard
            list={list}
            onPress={() => navigation.push('ListView', { listId: list.id })}
          />
        </View>
      )}
      empty={
        <EmptyState
          icon={Send}
          title="Nothing shared yet"
          message="People you follow can send you their lists, so you can compare picks."
        >
          <Button
            label="Find Friends"
            onPress={() => navigation.push('FindFriends')}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  share: { gap: 2, paddingTop: 10 },
});
