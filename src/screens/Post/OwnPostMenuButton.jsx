import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { MenuButton } from '../../components/ui/MenuButton';
import { useSheets } from '../../hooks/useSheets';
import { POST_NOUNS } from '../../lib/posts';
import { DeletePostSheet } from '../../overlays/DeletePostSheet';

/** The More button of the user's own log or concert. Its menu lists `actions` between Edit and Delete. */
export function OwnPostMenuButton({ postType, post, title, actions, onEdit }) {
  const navigation = useNavigation();
  const { openSheet, getSheetProps } = useSheets();
  const noun = POST_NOUNS[postType];
  const allActions = [
    { icon: Pencil, label: `Edit ${noun}`, onPress: onEdit },
    ...actions,
    {
      icon: Trash,
      label: `Delete ${noun}`,
      color: 'danger',
      onPress: () => openSheet('delete'),
    },
  ];
  return (
    <>
      <MenuButton title={title} actions={allActions} />
      <DeletePostSheet
        {...getSheetProps('delete')}
        postType={postType}
        post={post}
        onDeleted={navigation.goBack}
      />
    </>
  );
}
