import pick from 'lodash/pick';
import { useState } from 'react';
import { useChangePasswordMutation } from '../../api/account';
import { zPasswordChange } from '../../api/generated/schemas';
import { useForm } from '../../hooks/useForm';
import { useSendCode } from '../../hooks/useSendCode';
import { showToast } from '../../overlays/toast';
import { useAccount } from '../../session/SessionContext';

const { minLength, maxLength } = zPasswordChange.shape.password;

export const PASSWORD_HINT = `At least ${minLength} characters`;

/** `credentialField` names the field that reauthenticates the user: `currentPassword`, `code` or none. */
export function usePasswordForm({ initialCredentialField, onSaved }) {
  const [changePassword] = useChangePasswordMutation();
  const [credentialField, setCredentialField] = useState(
    initialCredentialField,
  );
  const { sendCode, isSending } = useSendCode(useAccount().email);

  async function switchToCode() {
    if (await sendCode()) {
      setCredentialField('code');
    }
  }

  const form = useForm({
    initialValues: { password: '', currentPassword: '', code: '' },
    schema: zPasswordChange,
    messages: {
      password: `Use ${minLength} to ${maxLength} characters`,
      currentPassword: 'Enter your current password',
      code: 'Enter the code from the email',
    },
    getPayload: values => pick(values, 'password', credentialField),
    async onSubmit(payload) {
      const { error } = await changePassword(payload);
      // The code sign-in is no longer recent enough to reauthenticate the user.
      if (error?.code === 'reauthentication_failed' && !credentialField) {
        await switchToCode();
        return;
      }
      if (error) {
        throw error;
      }
      showToast('Password saved');
      onSaved();
    },
  });

  return { form, credentialField, switchToCode, isSending };
}
