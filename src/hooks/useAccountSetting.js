import { useState } from 'react';
import { useUpdateAccountMutation } from '../api/account';
import { showErrorToast } from '../overlays/toast';
import { useAccount } from '../session/SessionContext';

/** Returns the control props of the Account's `field`. A change shows at once and reverts when it fails. */
export function useAccountSetting(field) {
  const account = useAccount();
  const [updateAccount] = useUpdateAccountMutation();
  const [pendingValue, setPendingValue] = useState(null);

  async function saveValue(value) {
    // Two requests in flight could reach the server in either order.
    if (pendingValue !== null) {
      return;
    }
    setPendingValue(value);
    await updateAccount({ [field]: value })
      .unwrap()
      .catch(showErrorToast);
    setPendingValue(null);
  }

  return { value: pendingValue ?? account[field], onChange: saveValue };
}
