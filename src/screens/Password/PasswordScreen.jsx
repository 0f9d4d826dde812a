import { useState } from 'react';
import { CodeField } from '../../components/form/CodeField';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { TextLink } from '../../components/ui/TextLink';
import { useSendCode } from '../../hooks/useSendCode';
import { useAccount } from '../../session/SessionContext';
import { PASSWORD_HINT, usePasswordForm } from './usePasswordForm';

export function PasswordScreen({ navigation }) {
  const { email, hasPassword } = useAccount();
  const [credentialField, setCredentialField] = useState(
    hasPassword ? 'currentPassword' : undefined,
  );
  const { sendCode, isSending } = useSendCode(email);
  const form = usePasswordForm({ credentialField, onSaved: navigation.goBack });

  async function switchToCode() {
    if (await sendCode()) {
      setCredentialField('code');
    }
  }

  return (
    <Screen footer={<SubmitButton form={form} label="Save password" />}>
      <ScreenScrollView>
        <PageHeading
          title={hasPassword ? 'Change password' : 'Add a password'}
          description={
            hasPassword && 'This signs you out on your other devices.'
          }
        />
        {credentialField === 'currentPassword' && (
          <PasswordField
            label="Current password"
            accessory={
              <TextLink
                label="Forgot it?"
                disabled={isSending}
                onPress={switchToCode}
              />
            }
            {...form.getFieldProps('currentPassword')}
          />
        )}
        {credentialField === 'code' && (
          <CodeField
            hint={`We sent it to ${email}`}
            accessory={
              <TextLink
                label="Send a new code"
                disabled={isSending}
                onPress={sendCode}
              />
            }
            {...form.getFieldProps('code')}
          />
        )}
        <PasswordField
          isNew
          label="New password"
          hint={PASSWORD_HINT}
          {...form.getFieldProps('password')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
