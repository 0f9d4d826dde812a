import { SubmitButton } from '../../components/form/SubmitButton';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { useAccount } from '../../session/SessionContext';
import { PasswordFields } from './PasswordFields';
import { usePasswordForm } from './usePasswordForm';

export function PasswordScreen({ navigation }) {
  const { hasPassword } = useAccount();
  const passwordForm = usePasswordForm({
    initialCredentialField: hasPassword ? 'currentPassword' : undefined,
    onSaved: navigation.goBack,
  });

  return (
    <Screen
      footer={<SubmitButton form={passwordForm.form} label="Save password" />}
    >
      <ScreenScrollView>
        <PageHeading
          title={hasPassword ? 'Change password' : 'Add a password'}
          description={
            hasPassword && 'This signs you out on your other devices.'
          }
        />
        <PasswordFields {...passwordForm} />
      </ScreenScrollView>
    </Screen>
  );
}
