import { SubmitButton } from '../../components/form/SubmitButton';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Button } from '../../components/ui/Button';
import { useAccount, useSession } from '../../session/SessionContext';
import { PasswordFields } from './PasswordFields';
import { usePasswordForm } from './usePasswordForm';

const FIRST_PASSWORD_HEADING = {
  overline: 'Optional',
  title: 'Add a password',
  description: 'You can always sign in with an emailed code instead.',
};
const RESET_HEADING = {
  title: 'Choose a new password',
  description: 'Saving it signs you out on your other devices.',
};

/** Follows the handle step, and a code sign-in that started from "Forgot password". */
export function PasswordSetupScreen() {
  const { hasPassword } = useAccount();
  const { finishPasswordStep } = useSession();
  const passwordForm = usePasswordForm({ onSaved: finishPasswordStep });

  return (
    <Screen
      dismissal="none"
      actions={
        <Button variant="text" label="Not now" onPress={finishPasswordStep} />
      }
      footer={<SubmitButton form={passwordForm.form} label="Save password" />}
    >
      <ScreenScrollView>
        <PageHeading
          {...(hasPassword ? RESET_HEADING : FIRST_PASSWORD_HEADING)}
        />
        <PasswordFields {...passwordForm} />
      </ScreenScrollView>
    </Screen>
  );
}
