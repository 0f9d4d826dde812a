import { useSelector } from 'react-redux';
import { formatCount } from '../../lib/format';
import { ConfirmationSheet } from '../../overlays/ConfirmationSheet';
import { useSignOut } from '../../session/useSignOut';
import { selectUnsyncedRows } from '../../sync/selectors';

export function SignOutSheet(sheetProps) {
  const signOut = useSignOut();
  const unsyncedCount = useSelector(selectUnsyncedRows).size;
  const hasUnsyncedRows = unsyncedCount > 0;
  return (
    <ConfirmationSheet
      title="Sign out?"
      message={
        hasUnsyncedRows
          ? `You'll lose ${formatCount(unsyncedCount, 'unsynced change')} that only this phone has.`
          : 'Everything you logged is saved to your account.'
      }
      confirmLabel={hasUnsyncedRows ? 'Sign out anyway' : 'Yes, sign out'}
      cancelLabel="Stay signed in"
      onConfirm={signOut}
      {...sheetProps}
    />
  );
}
