import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useDeleteCommentMutation } from '../../api/comments';
import { ConfirmationSheet } from '../../overlays/ConfirmationSheet';
import { MenuSheet } from '../../overlays/MenuSheet';
import { ReportSheet } from '../../overlays/ReportSheet';
import { showErrorToast, showToast } from '../../overlays/toast';
import { useAccount } from '../../session/SessionContext';

/** The menu of `comment` and the sheets that it opens. `openSheet` and `getSheetProps` come from useSheets. */
export function CommentSheets({ postKey, comment, openSheet, getSheetProps }) {
  const isOwn = comment.user.id === useAccount().id;
  const [deleteComment] = useDeleteCommentMutation();
  const actions = [
    !isOwn && {
      icon: Flag,
      label: 'Report comment',
      onPress: () => openSheet('report'),
    },
    comment.canDelete && {
      icon: Trash,
      label: 'Delete comment',
      color: 'danger',
      onPress: () => openSheet('delete'),
    },
  ].filter(Boolean);

  function confirmDeletion() {
    deleteComment({ postKey, id: comment.id })
      .unwrap()
      .then(() => showToast('Comment deleted'), showErrorToast);
  }

  return (
    <>
      <MenuSheet
        {...getSheetProps('menu')}
        title={isOwn ? 'Your comment' : `${comment.user.displayName}'s comment`}
        actions={actions}
      />
      <ReportSheet
        {...getSheetProps('report')}
        subjectType="comment"
        subjectId={comment.id}
      />
      <ConfirmationSheet
        {...getSheetProps('delete')}
        title="Delete this comment?"
        message="This can't be undone."
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
      />
    </>
  );
}
