import { useNavigation } from '@react-navigation/native';
import differenceBy from 'lodash/differenceBy';
import { useEffect, useRef } from 'react';
import { getEntryDisplay } from '../../lib/entryDisplay';
import { formatCount } from '../../lib/format';
import { getKindNoun } from '../../lib/lists';
import { showToast } from '../../overlays/toast';

function showAdditionToast(entries, kind, openEntryMenu) {
  if (entries.length > 1) {
    showToast(
      `Added ${formatCount(entries.length, getKindNoun(kind))} to the end`,
    );
    return;
  }
  const [entry] = entries;
  showToast(
    `Added ${getEntryDisplay(entry).title} at No.\u00A0${entry.position}`,
    {
      label: 'Move',
      onPress: () => openEntryMenu(entry.id),
    },
  );
}

/**
 * Returns a function that opens Entry Picker. On return, a toast names the added entries.
 * The list does not scroll to them, because FlatList would first render every row before them.
 */
export function useOpenEntryPicker(list, openEntryMenu) {
  const navigation = useNavigation();
  const previousEntriesRef = useRef(null);

  function handleFocus() {
    const previousEntries = previousEntriesRef.current;
    previousEntriesRef.current = null;
    const addedEntries = differenceBy(list?.entries, previousEntries, 'refId');
    // The entries that fill an empty list are already in view.
    if (previousEntries?.length > 0 && addedEntries.length > 0) {
      showAdditionToast(addedEntries, list.kind, openEntryMenu);
    }
  }

  useEffect(() => navigation.addListener('focus', handleFocus));

  return function openEntryPicker() {
    previousEntriesRef.current = list.entries;
    navigation.push('EntryPicker', { listId: list.id });
  };
}
