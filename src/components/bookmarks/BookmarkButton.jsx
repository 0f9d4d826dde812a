import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useDispatch, useSelector } from 'react-redux';
import { showErrorToast, showToast } from '../../overlays/toast';
import {
  createBookmark,
  deleteBookmark,
  selectItemBookmark,
} from '../../store/bookmarks';
import { IconButton } from '../ui/IconButton';

/** Adds `item` to Listen later or removes it. `fromUser` is the friend whose post shows it. */
export function BookmarkButton({ item, fromUser, color, ...buttonProps }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const bookmark = useSelector(state => selectItemBookmark(state, item.id));

  async function addBookmark() {
    await dispatch(createBookmark({ item, fromUser }));
    showToast('Saved to Listen later', {
      label: 'View',
      onPress: () => navigation.navigate('ListenLater'),
    });
  }

  async function removeBookmark() {
    await dispatch(deleteBookmark(bookmark));
    showToast('Removed from Listen later', {
      label: 'Undo',
      onPress: () => dispatch(createBookmark(bookmark)).catch(showErrorToast),
    });
  }

  const toggleBookmark = bookmark ? removeBookmark : addBookmark;
  return (
    <IconButton
      icon={Bookmark}
      label={
        bookmark
          ? `Remove ${item.title} from Listen later`
          : `Save ${item.title} to Listen later`
      }
      color={bookmark ? 'accent' : color}
      isFilled={bookmark !== undefined}
      onPress={() => toggleBookmark().catch(showErrorToast)}
      {...buttonProps}
    />
  );
}
