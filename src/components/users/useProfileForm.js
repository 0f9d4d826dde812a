import { useUpdateAccountMutation } from '../../api/account';
import { zAccountUpdate } from '../../api/generated/schemas';
import { useForm } from '../../hooks/useForm';
import { normalizeHandle } from '../../lib/users';

export const HANDLE_RULE = '3 to 20 letters (a–z), numbers or underscores';

const PROFILE_MESSAGES = {
  displayName: 'Enter a name of up to 50 characters',
  handle: `Use ${HANDLE_RULE}`,
};

function normalizeProfile(values) {
  return {
    ...values,
    displayName: values.displayName.trim(),
    handle: normalizeHandle(values.handle),
  };
}

/** Returns the form of ProfileFields. `initialValues` may have other fields of an AccountUpdate. */
export function useProfileForm({ initialValues, onSaved }) {
  const [updateAccount] = useUpdateAccountMutation();
  return useForm({
    initialValues,
    schema: zAccountUpdate,
    messages: PROFILE_MESSAGES,
    getPayload: normalizeProfile,
    async onSubmit(payload) {
      await updateAccount(payload).unwrap();
      onSaved?.();
    },
  });
}
