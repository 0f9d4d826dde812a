import pick from 'lodash/pick';
import { useChangePasswordMutation } from '../../api/account';
import { zPasswordChange } from '../../api/generated/schemas';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../overlays/toast';

const { minLength, maxLength } = zPasswordChange.shape.password;

export const PASSWORD_HINT = `At least ${minLength} characters`;

/** `credentialField` is the proof that is sent with the new password: `currentPassword`, `code` or none. */
export function usePasswordForm({ credentialField, onSaved }) {
  const [changePassword] = useChangePasswordMutation();
  return useForm({
    initialValues: { password: '', currentPassword: '', code: '' },
    schema: zPasswordChange,
    messages: {
      password: `Use ${minLength} to ${maxLength} characters`,
      currentPassword: 'Enter your current password',
      code: 'Enter the code from the email',
    },
    getPayload: values => pick(values, 'password', credentialField),
    async onSubmit(payload) {
      await changePassword(payload).unwrap();
      showToast('Password saved');
      onSaved();
    },
  });
}
