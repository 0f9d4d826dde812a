import { useDispatch } from 'react-redux';
import { deleteLog } from '../store/logs';
import { ConfirmationSheet } from './ConfirmationSheet';
import { showErrorToast, showToast } from './toast';

export function DeleteLogSheet({ log, onDeleted, ...sheetProps }) {
  const dispatch = useDispatch();

  function finishDeletion() {
    showToast('Log deleted');
    onDeleted();
  }

  return (
    <ConfirmationSheet
      title="Delete this log?"
      message="Its rating and review go with it. This can't be undone."
      confirmLabel="Delete"
      onConfirm={() =>
        dispatch(deleteLog(log)).then(finishDeletion, showErrorToast)
      }
      {...sheetProps}
    />
  );
}
