import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useUndoImportMutation } from '../../api/imports';
import { Button } from '../../components/ui/Button';
import { IconBadge } from '../../components/ui/IconBadge';
import { MediaRow } from '../../components/ui/MediaRow';
import { formatIsoDate, formatRelativeDate } from '../../lib/dates';
import { joinDetails } from '../../lib/format';
import { describeAdditions, describeUndo } from '../../lib/imports';
import { ConfirmationSheet } from '../../overlays/ConfirmationSheet';
import { showErrorToast, showToast } from '../../overlays/toast';
import { requestSync } from '../../sync/requestSync';

export function PastImportRow({ pastImport }) {
  const { id, fileName, counts, createdAt } = pastImport;
  const dispatch = useDispatch();
  const [undoImport, { isLoading }] = useUndoImportMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const additions = describeAdditions(counts);

  async function handleUndo() {
    const { data, error } = await undoImport(id);
    dispatch(requestSync());
    if (error) {
      showErrorToast(error);
    } else {
      showToast(describeUndo(data));
    }
  }

  return (
    <>
      <MediaRow
        leading={<IconBadge icon={FileText} size={44} />}
        title={fileName}
        subtitle={joinDetails(
          formatRelativeDate(formatIsoDate(createdAt)),
          additions,
        )}
        action={
          <Button
            variant="outline"
            isCompact
            label="Undo"
            aria-label={`Undo ${fileName}`}
            isLoading={isLoading}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Undo this import?"
        message={`This removes the ${additions} from ${fileName}. Anything edited or commented on since stays, and so do shows you've put in a list.`}
        confirmLabel="Undo import"
        onConfirm={handleUndo}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
