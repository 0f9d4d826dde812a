import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ScreenList } from '../../components/layout/ScreenList';
import { LIST_KIND_ICONS } from '../../components/lists/listKindIcons';
import { EmptyState } from '../../components/states/EmptyState';
import { Button } from '../../components/ui/Button';
import { filterConcerts } from '../../lib/concerts';
import { selectConcerts } from '../../store/concerts';
import { EntryOption } from './EntryOption';

export function ConcertOptions({ list, query, onRemove }) {
  const navigation = useNavigation();
  const concerts = useSelector(selectConcerts);
  return (
    <ScreenList
      data={filterConcerts(concerts, query)}
      renderItem={({ item: concert }) => (
        <EntryOption list={list} content={{ concert }} onRemove={onRemove} />
      )}
      empty={
        <EmptyState
          icon={LIST_KIND_ICONS.concert}
          title={
            concerts.length > 0 ? 'None of your shows match' : 'No shows yet'
          }
          message="This list ranks the shows that you've logged."
        />
      }
      footer={
        <Button
          variant="outline"
          label="Log a show"
          onPress={() => navigation.push('ConcertEditor', { listId: list.id })}
          style={styles.logButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  logButton: { alignSelf: 'center', marginTop: 12 },
});
