import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ProfileFields } from '../../components/users/ProfileFields';
import { useProfileForm } from '../../components/users/useProfileForm';
import { showToast } from '../../overlays/toast';
import { UnsavedChangesGuard } from '../../overlays/UnsavedChangesGuard';
import { useAccount } from '../../session/SessionContext';
import { PhotoField } from './PhotoField';

export function EditProfileScreen({ navigation }) {
  const { displayName, handle } = useAccount();
  const form = useProfileForm({
    initialValues: { displayName, handle },
    onSaved() {
      showToast('Profile saved');
      navigation.goBack();
    },
  });

  return (
    <Screen
      title="Edit profile"
      dismissal="close"
      footer={<SubmitButton form={form} label="Save profile" />}
    >
      <ScreenScrollView>
        <PhotoField />
        <ProfileFields form={form} />
      </ScreenScrollView>
      <UnsavedChangesGuard form={form} />
    </Screen>
  );
}
