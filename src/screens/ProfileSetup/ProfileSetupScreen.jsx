import { SubmitButton } from '../../components/form/SubmitButton';
import { VisibilityField } from '../../components/form/VisibilityField';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ProfileFields } from '../../components/users/ProfileFields';
import { useProfileForm } from '../../components/users/useProfileForm';
import { useAccount } from '../../session/SessionContext';
import { useSignOut } from '../../session/useSignOut';

export function ProfileSetupScreen() {
  const { defaultVisibility } = useAccount();
  const signOut = useSignOut();
  const form = useProfileForm({
    initialValues: { displayName: '', handle: '', defaultVisibility },
  });

  return (
    <Screen
      onDismiss={signOut}
      footer={<SubmitButton form={form} label="Continue" />}
    >
      <ScreenScrollView>
        <PageHeading
          overline="Welcome to Earmark"
          title="Who's listening?"
          description="Friends find you by your handle. You can change all of this later."
        />
        <ProfileFields form={form} />
        <VisibilityField
          label="New logs and lists are"
          {...form.getFieldProps('defaultVisibility')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
