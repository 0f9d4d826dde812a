import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { CoverStack } from '../components/lists/CoverStack';
import { MembershipIndicator } from '../components/lists/MembershipIndicator';
import { Button } from '../components/ui/Button';
import { MediaRow } from '../components/ui/MediaRow';
import { Sheet } from '../components/ui/Sheet';
import { useRemoveEntry } from '../hooks/useRemoveEntry';
import { findEntryByRef, getRefId } from '../lib/listEntries';
import { describeList, getKindNoun, summarizeList } from '../lib/lists';
import { addEntry, selectListsOfKind } from '../store/lists';
import { showErrorToast, showToast } from './toast';

function ListOption({ list, content, onPress }) {
  const summary = summarizeList(list);
  return (
    <MediaRow
      leading={<CoverStack list={summary} size={44} />}
      title={list.title}
      subtitle={describeList(summary)}
      trailing={<MembershipIndicator list={list} content={content} />}
      onPress={onPress}
    />
  );
}

/** Adds `item`, `venue` or `concert` to a new or existing list of `kind`, and then offers to rank it. */
export function AddToListSheet({
  isOpen,
  onClose,
  kind,
  item,
  venue,
  concert,
}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const lists = useSelector(state => selectListsOfKind(state, kind));
  const removeEntry = useRemoveEntry();
  const [selection, setSelection] = useState(null);
  const content = { item, venue, concert };
  const noun = getKindNoun(kind);

  function closeSheet() {
    setSelection(null);
    onClose();
  }

  function openScreen(routeName, params) {
    closeSheet();
    navigation.push(routeName, params);
  }

  async function addToList(list) {
    const entry = await dispatch(addEntry(list.id, content));
    if (list.entries.length > 0) {
      setSelection({ list, entry, isNew: true });
      return;
    }
    closeSheet();
    showToast(`Added to ${list.title}`);
  }

  function handleListPress(list) {
    const entry = findEntryByRef(list, getRefId(content));
    if (entry) {
      setSelection({ list, entry, isNew: false });
    } else {
      addToList(list).catch(showErrorToast);
    }
  }

  function removeSelectedEntry() {
    closeSheet();
    removeEntry(selection.entry);
  }

  if (selection) {
    const { list, entry, isNew } = selection;
    const canRank = isNew || list.entries.length > 1;
    return (
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={`${isNew ? 'Added to' : 'Already in'} ${list.title}`}
        message={
          canRank &&
          `It's No. ${entry.position} for now. A few quick questions can find its spot.`
        }
      >
        <View style={styles.buttons}>
          {canRank && (
            <Button
              icon={Scale}
              label="Help me rank it"
              onPress={() => openScreen('PairwiseRanking', { entry })}
            />
          )}
          <Button variant="outline" label="Done" onPress={closeSheet} />
          <Button
            variant="text"
            label="Remove from list"
            onPress={removeSelectedEntry}
          />
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Add to list"
      message={
        lists.length === 0 &&
        `You have no ${noun} lists yet. Start one with this ${noun}.`
      }
    >
      <View>
        {lists.map(list => (
          <ListOption
            key={list.id}
            list={list}
            content={content}
            onPress={() => handleListPress(list)}
          />
        ))}
      </View>
      <Button
        variant="outline"
        icon={Plus}
        label="New list"
        onPress={() => openScreen('NewList', { kind, content })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10, marginTop: 6 },
});
