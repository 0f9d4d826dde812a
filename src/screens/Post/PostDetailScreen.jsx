import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { PostByline } from '../../components/posts/PostByline';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { SyncFailureCard } from '../../components/sync/SyncFailureCard';
import { IconButton } from '../../components/ui/IconButton';
import { useSheets } from '../../hooks/useSheets';
import { POST_NOUNS } from '../../lib/posts';
import { DeletePostSheet } from '../../overlays/DeletePostSheet';
import { MenuSheet } from '../../overlays/MenuSheet';

/**
 * The frame of a log's or a concert's screen. `detail` is the result of usePostDetail.
 * The author's menu lists `menuActions` between Edit and Delete.
 */
export function PostDetailScreen({
  postType,
  detail: { post, author, isOwn },
  title,
  bylineDescription,
  tintColor,
  menuActions,
  onEdit,
  children,
}) {
  const navigation = useNavigation();
  const { openSheet, getSheetProps } = useSheets();
  const noun = POST_NOUNS[postType];
  const allMenuActions = [
    { icon: Pencil, label: `Edit ${noun}`, onPress: onEdit },
    ...menuActions,
    {
      icon: Trash,
      label: `Delete ${noun}`,
      color: 'danger',
      onPress: () => openSheet('delete'),
    },
  ];

  return (
    <Screen
      tintColor={tintColor}
      actions={
        isOwn && (
          <IconButton
            icon={Ellipsis}
            label="More"
            onPress={() => openSheet('menu')}
          />
        )
      }
    >
      <ScreenScrollView>
        <OfflineNotice />
        <SyncFailureCard
          rowId={post.id}
          onEdit={onEdit}
          onDiscarded={navigation.goBack}
        />
        <PostByline
          user={author}
          description={bylineDescription}
          timestamp={post.createdAt}
        />
        {children}
      </ScreenScrollView>
      <MenuSheet
        {...getSheetProps('menu')}
        title={title}
        actions={allMenuActions}
      />
      <DeletePostSheet
        {...getSheetProps('delete')}
        postType={postType}
        post={post}
        onDeleted={navigation.goBack}
      />
    </Screen>
  );
}
