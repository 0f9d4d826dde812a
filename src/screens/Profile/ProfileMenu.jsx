import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import { useSetBlockedMutation } from '../../api/users';
import { ReportMenuButton } from '../../components/reports/ReportMenuButton';
import { useSheets } from '../../hooks/useSheets';
import { ConfirmationSheet } from '../../overlays/ConfirmationSheet';
import { showErrorToast, showToast } from '../../overlays/toast';

export function ProfileMenu({ user }) {
  const navigation = useNavigation();
  const [setBlocked] = useSetBlockedMutation();
  const { openSheet, getSheetProps } = useSheets();

  async function blockUser() {
    const { error } = await setBlocked({ userId: user.id, isBlocked: true });
    if (error) {
      showErrorToast(error);
      return;
    }
    showToast(`Blocked ${user.displayName}`);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <ReportMenuButton
        subjectType="user"
        subjectId={user.id}
        title={user.displayName}
        actions={[
          {
            icon: Ban,
            label: 'Block',
            color: 'danger',
            onPress: () => openSheet('block'),
          },
        ]}
      />
      <ConfirmationSheet
        {...getSheetProps('block')}
        title={`Block ${user.displayName}?`}
        message="You'll stop following each other and won't see each other anywhere on Earmark. They aren't told. You can unblock them in Settings."
        confirmLabel="Yes, block"
        onConfirm={blockUser}
      />
    </>
  );
}
