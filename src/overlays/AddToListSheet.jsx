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
import { describeList, summarizeList } from '../lib/lists';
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
            onPress={() => openScreen('PairwiseRanking', { entry })}
          />
          <Button variant="outline" label="Done" onPress={closeSheet} />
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
        `You have no ${kind} lists yet. Start one with this ${kind}.`
      }
    >
      <View>
        {lists.map(list => (
          <ListOption
            key={list.id}
            list={list}
            content={content}
            onPress={() => addToList(list).catch(showErrorToast)}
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
