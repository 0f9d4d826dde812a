import { useUpdateAccountMutation } from '../api/account';
import { useAccount } from '../session/SessionContext';
import { useOptimisticValue } from './useOptimisticValue';

/** Returns the control props of the Account's `field`. A change shows at once and reverts when it fails. */
export function useAccountSetting(field) {
  const account = useAccount();
  const [updateAccount] = useUpdateAccountMutation();
  const [value, onChange] = useOptimisticValue(
    `account/${field}`,
    account[field],
    newValue => updateAccount({ [field]: newValue }).unwrap(),
  );
  return { value, onChange };
}
