import { useNavigation } from '@react-navigation/native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../components/ui/Button';
import { Icon } from '../components/ui/Icon';
import { IconBadge } from '../components/ui/IconBadge';
import { MediaRow } from '../components/ui/MediaRow';
import { Sheet } from '../components/ui/Sheet';
import { Tag } from '../components/ui/Tag';
import { findEntryByRef, getRefId } from '../lib/listEntries';
import { describeList, summarizeList } from '../lib/lists';
import { addEntry, selectListsOfKind } from '../store/lists';
import { showErrorToast, showToast } from './toast';

function ListOption({ list, content, onPress }) {
  const entry = findEntryByRef(list, getRefId(content));
  return (
    <MediaRow
      leading={<IconBadge icon={ListOrdered} />}
      title={list.title}
      subtitle={describeList(summarizeList(list))}
      trailing={
        entry ? (
          <Tag label={`No. ${entry.position}`} />
        ) : (
          <Icon icon={CirclePlus} size={22} color="textSecondary" />
        )
      }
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
  const [addition, setAddition] = useState(null);
  const content = { item, venue, concert };

  function closeSheet() {
    setAddition(null);
    onClose();
  }

  function openScreen(routeName, params) {
    closeSheet();
    navigation.push(routeName, params);
  }

  async function addToList(list) {
    const entry = await dispatch(addEntry(list.id, content));
    if (list.entries.length > 0) {
      setAddition({ list, entry });
      return;
    }
    closeSheet();
    showToast(`Added to ${list.title}`);
  }

  if (addition) {
    const { list, entry } = addition;
    return (
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={`Added to ${list.title}`}
        message={`It's No. ${entry.position} for now. A few quick questions can find its spot.`}
      >
        <View style={styles.buttons}>
          <Button
            icon={Scale}
            label="Help me rank it"
            onPress={() =>
              openScreen('PairwiseRanking', {
                listId: list.id,
                entryId: entry.id,
              })
            }
          />
          <Button variant="outline" label="Done" onPress={closeSheet} />
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title="Add to list">
      <View>
        <MediaRow
          leading={<IconBadge icon={Plus} />}
          title="New list"
          subtitle={`Start one with this ${kind}`}
          onPress={() => openScreen('NewList', { kind, content })}
        />
        {lists.map(list => (
          <ListOption
            key={list.id}
            list={list}
            content={content}
            onPress={() => addToList(list).catch(showErrorToast)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10, marginTop: 6 },
});
