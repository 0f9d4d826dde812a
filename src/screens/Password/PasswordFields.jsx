import { CodeField } from '../../components/form/CodeField';
import { PasswordField } from '../../components/form/PasswordField';
import { TextLink } from '../../components/ui/TextLink';
import { useAccount } from '../../session/SessionContext';
import { PASSWORD_HINT } from './usePasswordForm';

/** The props are the result of usePasswordForm. */
export function PasswordFields({
  form,
  credentialField,
  switchToCode,
  isSending,
}) {
  const { email } = useAccount();
  const renderCodeLink = label => (
    <TextLink label={label} disabled={isSending} onPress={switchToCode} />
  );
  return (
    <>
      {credentialField === 'currentPassword' && (
        <PasswordField
          label="Current password"
          accessory={renderCodeLink('Forgot it?')}
          {...form.getFieldProps('currentPassword')}
        />
      )}
      {credentialField === 'code' && (
        <CodeField
          hint={`To confirm it's you, we sent a code to ${email}`}
          accessory={renderCodeLink('Send a new code')}
          {...form.getFieldProps('code')}
        />
      )}
      <PasswordField
        isNew
        label="New password"
        hint={PASSWORD_HINT}
        {...form.getFieldProps('password')}
      />
    </>
  );
}
