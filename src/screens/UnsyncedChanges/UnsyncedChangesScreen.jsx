import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useDispatch, useSelector } from 'react-redux';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { selectUnsyncedChanges } from '../../store/unsyncedChanges';
import { requestSync } from '../../sync/requestSync';
import { SyncNowButton } from './SyncNowButton';
import { UnsyncedChangeRow } from './UnsyncedChangeRow';

export function UnsyncedChangesScreen() {
  const dispatch = useDispatch();
  const changes = useSelector(selectUnsyncedChanges);
  const hasChanges = changes.length > 0;

  return (
    <Screen footer={hasChanges && <SyncNowButton />}>
      <ScreenList
        data={changes}
        renderItem={({ item }) => <UnsyncedChangeRow change={item} />}
        onRefresh={() => dispatch(requestSync())}
        header={
          <PageHeading
            title="Unsynced changes"
            description={
              hasChanges &&
              'These are kept on this phone until they reach your account.'
            }
          />
        }
        empty={
          <EmptyState
            icon={CloudCheck}
            title="Everything is saved"
            message="Changes you make offline wait here until you're back online."
          />
        }
      />
    </Screen>
  );
}
