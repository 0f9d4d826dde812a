import { useNavigation } from '@react-navigation/native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Hash from 'lucide-react-native/icons/hash';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import { LIST_KIND_ICONS } from '../../components/lists/listKindIcons';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { useResolvedId } from '../../hooks/useResolvedId';
import { getEntryDisplay } from '../../lib/entryDisplay';
import { getKindNoun } from '../../lib/lists';
import { MenuSheet } from '../../overlays/MenuSheet';

/** The actions of one entry. It is open while `list` has an entry with `entryId`. */
export function EntryMenuSheet({
  list,
  entryId,
  onMove,
  onChoosePosition,
  onRemove,
  onClose,
}) {
  const navigation = useNavigation();
  const openEntry = useOpenEntry();
  const resolvedId = useResolvedId(entryId);
  const entry = list.entries.find(({ id }) => id === resolvedId);
  if (!entry) {
    return null;
  }

  const entryCount = list.entries.length;
  const actions = [
    {
      icon: NotebookPen,
      label: entry.note ? 'Edit note' : 'Add a note',
      onPress: () => navigation.push('EntryNote', { entry }),
    },
    entryCount > 1 && {
      icon: Scale,
      label: 'Help me rank it',
      onPress: () => navigation.push('PairwiseRanking', { entry }),
    },
    entry.position > 1 && {
      icon: ArrowUpToLine,
      label: 'Move to top',
      onPress: () => onMove(entry, 1),
    },
    entry.position < entryCount && {
      icon: ArrowDownToLine,
      label: 'Move to bottom',
      onPress: () => onMove(entry, entryCount),
    },
    entryCount > 2 && {
      icon: Hash,
      label: 'Move to No. …',
      onPress: () => onChoosePosition(entry),
    },
    {
      icon: LIST_KIND_ICONS[list.kind],
      label: `Open ${getKindNoun(list.kind)}`,
      onPress: () => openEntry(entry),
    },
    {
      icon: Trash,
      label: 'Remove from list',
      color: 'danger',
      onPress: () => onRemove(entry),
    },
  ];

  return (
    <MenuSheet
      isOpen
      onClose={onClose}
      title={getEntryDisplay(entry).title}
      actions={actions.filter(Boolean)}
    />
  );
}
