import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ShareButton } from '../../components/sharing/ShareButton';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { IconButton } from '../../components/ui/IconButton';
import { MenuButton } from '../../components/ui/MenuButton';
import { useSheets } from '../../hooks/useSheets';
import { ConfirmationSheet } from '../../overlays/ConfirmationSheet';
import { showErrorToast, showToast } from '../../overlays/toast';
import { deleteList } from '../../store/lists';
import { selectSyncState } from '../../sync/selectors';

/** The header buttons of List Editor, with their sheets. The badge is here so that it never shifts the rows. */
export function ListEditorActions({ list }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { openSheet, getSheetProps } = useSheets();
  // The screen's SyncFailureCard shows the failed state.
  const isPending = useSelector(
    state => selectSyncState(state, list.id) === 'pending',
  );
  const menuActions = [
    {
      icon: Pencil,
      label: 'Edit title and visibility',
      onPress: () => navigation.push('ListDetails', { list }),
    },
    {
      icon: Trash,
      label: 'Delete list',
      color: 'danger',
      onPress: () => openSheet('delete'),
    },
  ];

  function confirmDeletion() {
    navigation.goBack();
    dispatch(deleteList(list.id)).then(
      () => showToast('List deleted'),
      showErrorToast,
    );
  }

  return (
    <>
      {isPending && (
        <View style={styles.badge}>
          <SyncBadge rowId={list.id} />
        </View>
      )}
      <IconButton
        icon={Eye}
        label="View list"
        onPress={() => navigation.navigate('ListView', { listId: list.id })}
      />
      <ShareButton subjectType="list" subject={list} />
      <MenuButton title={list.title} actions={menuActions} />
      <ConfirmationSheet
        {...getSheetProps('delete')}
        title="Delete this list?"
        message="Its order and notes go with it. This can't be undone."
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
      />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { justifyContent: 'center', marginRight: 4 },
});
