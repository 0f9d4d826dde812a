import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useSetBlockedMutation } from '../../api/users';
import { IconButton } from '../../components/ui/IconButton';
import { useSheets } from '../../hooks/useSheets';
import { ConfirmationSheet } from '../../overlays/ConfirmationSheet';
import { MenuSheet } from '../../overlays/MenuSheet';
import { ReportSheet } from '../../overlays/ReportSheet';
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
      <IconButton
        icon={Ellipsis}
        label="More"
        onPress={() => openSheet('menu')}
      />
      <MenuSheet
        {...getSheetProps('menu')}
        title={user.displayName}
        actions={[
          { icon: Flag, label: 'Report', onPress: () => openSheet('report') },
          {
            icon: Ban,
            label: 'Block',
            color: 'danger',
            onPress: () => openSheet('block'),
          },
        ]}
      />
      <ReportSheet
        {...getSheetProps('report')}
        subjectType="user"
        subjectId={user.id}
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
