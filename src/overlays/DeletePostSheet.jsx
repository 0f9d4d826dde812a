import { useDispatch } from 'react-redux';
import { deleteConcert } from '../store/concerts';
import { deleteLog } from '../store/logs';
import { ConfirmationSheet } from './ConfirmationSheet';
import { showErrorToast, showToast } from './toast';

const DELETIONS = {
  log: {
    deletePost: deleteLog,
    title: 'Delete this log?',
    consequence: 'Its rating and review go with it.',
    toastMessage: 'Log deleted',
  },
  concert: {
    deletePost: deleteConcert,
    title: 'Delete this show?',
    consequence: 'Its ratings and notes go with it, and it leaves your lists.',
    toastMessage: 'Show deleted',
  },
};

/** `postType` is `log` or `concert`. */
export function DeletePostSheet({ postType, post, onDeleted, ...sheetProps }) {
  const dispatch = useDispatch();
  const { deletePost, title, consequence, toastMessage } = DELETIONS[postType];

  function finishDeletion() {
    showToast(toastMessage);
    onDeleted();
  }

  return (
    <ConfirmationSheet
      title={title}
      message={`${consequence} This can't be undone.`}
      confirmLabel="Delete"
      onConfirm={() =>
        dispatch(deletePost(post)).then(finishDeletion, showErrorToast)
      }
      {...sheetProps}
    />
  );
}
