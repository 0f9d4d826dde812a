import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { DECORATIVE_COVERS } from '../../components/catalog/decorativeCovers';
import { ScreenList } from '../../components/layout/ScreenList';
import { ListCard } from '../../components/lists/ListCard';
import { ListCardsSkeleton } from '../../components/lists/ListCardsSkeleton';
import {
  CoversIllustration,
  EmptyState,
} from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { OwnRowsFallback } from '../../components/states/OwnRowsFallback';
import { Button } from '../../components/ui/Button';
import { COVER_ENTRY_COUNT, summarizeList } from '../../lib/lists';
import { selectLists } from '../../store/lists';
import { requestSync } from '../../sync/requestSync';

export function OwnLists({ header, onNewList }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const lists = useSelector(selectLists);

  return (
    <ScreenList
      data={lists}
      onRefresh={() => dispatch(requestSync())}
      header={
        <>
          {header}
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
              <CoversIllustration
                items={DECORATIVE_COVERS.slice(-COVER_ENTRY_COUNT)}
              />
            }
            title="No lists yet"
            message="Rank albums, songs, artists, shows or venues, in whatever order feels right."
          >
            <Button label="Start your first list" onPress={onNewList} />
          </EmptyState>
        </OwnRowsFallback>
      }
    />
  );
}
