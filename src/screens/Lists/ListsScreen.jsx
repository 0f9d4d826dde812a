import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { CoverFan } from '../../components/catalog/CoverFan';
import { DECORATIVE_COVERS } from '../../components/catalog/decorativeCovers';
import { ScreenList } from '../../components/layout/ScreenList';
import { TabScreen } from '../../components/layout/TabScreen';
import { ListCard } from '../../components/lists/ListCard';
import { ListCardsSkeleton } from '../../components/lists/ListCardsSkeleton';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { OwnRowsFallback } from '../../components/states/OwnRowsFallback';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { COVER_ENTRY_COUNT, summarizeList } from '../../lib/lists';
import { selectLists } from '../../store/lists';
import { requestSync } from '../../sync/requestSync';

export function ListsScreen({ navigation }) {
  const dispatch = useDispatch();
  const lists = useSelector(selectLists);
  const openNewList = () => navigation.push('NewList');

  return (
    <TabScreen>
      <ScreenList
        data={lists}
        onRefresh={() => dispatch(requestSync())}
        header={
          <>
            <View style={styles.heading}>
              <Text role="heading" variant="pageTitle">
                Your lists
              </Text>
              <Button
                isCompact
                icon={Plus}
                label="New list"
                onPress={openNewList}
              />
            </View>
            <OfflineNotice />
          </>
        }
        renderItem={({ item: list }) => (
          <ListCard
            list={summarizeList(list)}
            onPress={() => navigation.push('ListEditor', { listId: list.id })}
          />
        )}
        empty={
          <OwnRowsFallback skeleton={<ListCardsSkeleton />}>
            <EmptyState
              illustration={
                <CoverFan items={DECORATIVE_COVERS.slice(-COVER_ENTRY_COUNT)} />
              }
              title="No lists yet"
              message="Rank albums, songs, artists, shows or venues, in whatever order feels right."
            >
              <Button label="Start your first list" onPress={openNewList} />
            </EmptyState>
          </OwnRowsFallback>
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
