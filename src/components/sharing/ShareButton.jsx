import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useShareLink } from '../../hooks/useShareLink';
import { useAccount } from '../../session/SessionContext';
import { selectSyncState } from '../../sync/selectors';
import { IconButton } from '../ui/IconButton';
import { ShareSheet } from './ShareSheet';

/** `subjectType` is log, concert, list or user. The system share sheet opens directly when there is nothing to choose or explain. */
export function ShareButton({ subjectType, subject }) {
  const account = useAccount();
  const shareLink = useShareLink();
  const syncState = useSelector(state => selectSyncState(state, subject.id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOwnList = subjectType === 'list' && subject.userId === account.id;

  function handlePress() {
    if (
      isOwnList ||
      subject.visibility === 'private' ||
      syncState !== 'synced'
    ) {
      setIsSheetOpen(true);
    } else {
      shareLink(subjectType, subject);
    }
  }

  return (
    <>
      <IconButton icon={Share} label="Share" onPress={handlePress} />
      <ShareSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        subjectType={subjectType}
        subject={subject}
        syncState={syncState}
      />
    </>
  );
}
