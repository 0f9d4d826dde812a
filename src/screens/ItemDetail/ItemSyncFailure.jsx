import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/states/Notice';
import { SyncFailureCard } from '../../components/sync/SyncFailureCard';
import { selectItemSummary } from '../../store/logs';
import { selectSyncFailure } from '../../sync/selectors';

/** Renders nothing unless the server refused the manual `item`. */
export function ItemSyncFailure({ item }) {
  const navigation = useNavigation();
  const failure = useSelector(state => selectSyncFailure(state, item.id));
  const summary = useSelector(state => selectItemSummary(state, item.id));

  return (
    <>
      <SyncFailureCard
        rowId={item.id}
        onEdit={() => navigation.push('NewItem', { refusedItem: item })}
        onDiscarded={navigation.goBack}
      />
      {failure && summary && (
        <Notice
          icon={CircleAlert}
          message={`Edit this ${item.kind} to keep what you logged. Discarding it also removes your ratings and reviews of it.`}
        />
      )}
    </>
  );
}
