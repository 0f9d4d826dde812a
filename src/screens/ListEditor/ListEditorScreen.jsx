import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { getVisibilityOption } from '../../components/form/visibilityOptions';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { LIST_KIND_ICONS } from '../../components/lists/listKindIcons';
import { MissingListScreen } from '../../components/lists/MissingListScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { SyncFailureCard } from '../../components/sync/SyncFailureCard';
import { Button } from '../../components/ui/Button';
import { joinDetails } from '../../lib/format';
import { describeList, getKindNoun, summarizeList } from '../../lib/lists';
import { selectList } from '../../store/lists';
import { EditableEntryList } from './EditableEntryList';
import { EntryMenuSheet } from './EntryMenuSheet';
import { ListEditorActions } from './ListEditorActions';
import { MoveEntrySheet } from './MoveEntrySheet';
import { useEntryActions } from './useEntryActions';
import { useOpenEntryPicker } from './useOpenEntryPicker';

function EditorHeader({ list }) {
  return (
    <>
      <PageHeading
        overline={joinDetails(
          describeList(summarizeList(list)),
          getVisibilityOption(list.visibility).label,
        )}
        title={list.title}
        description={
          list.entries.length > 0 &&
          'Hold and drag to reorder. Swipe to remove.'
        }
      />
      <OfflineNotice />
      <SyncFailureCard rowId={list.id} />
    </>
  );
}

/** Params: `listId`. */
export function ListEditorScreen({ route }) {
  const { listId } = route.params;
  const list = useSelector(state => selectList(state, listId));
  const entryActions = useEntryActions();
  const [menuEntryId, setMenuEntryId] = useState(null);
  const [movingEntry, setMovingEntry] = useState(null);
  const openEntryPicker = useOpenEntryPicker(list, setMenuEntryId);

  if (!list) {
    return <MissingListScreen />;
  }
  return (
    <Screen
      actions={<ListEditorActions list={list} />}
      footer={
        <Button
          icon={Plus}
          label={`Add ${getKindNoun(list.kind)}s`}
          onPress={openEntryPicker}
        />
      }
    >
      <EditableEntryList
        entries={list.entries}
        header={<EditorHeader list={list} />}
        empty={
          <EmptyState
            icon={LIST_KIND_ICONS[list.kind]}
            title="What's your No. 1?"
            message={`Add a few ${getKindNoun(list.kind)}s, then drag them into order.`}
          />
        }
        onPress={setMenuEntryId}
        {...entryActions}
      />
      <EntryMenuSheet
        list={list}
        entryId={menuEntryId}
        onClose={() => setMenuEntryId(null)}
        onChoosePosition={setMovingEntry}
        {...entryActions}
      />
      <MoveEntrySheet
        entry={movingEntry}
        entryCount={list.entries.length}
        onMove={entryActions.onMove}
        onClose={() => setMovingEntry(null)}
      />
    </Screen>
  );
}
