import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { FormField } from '../../components/form/FormField';
import { VisibilityField } from '../../components/form/VisibilityField';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { ActionRow } from '../../components/ui/ActionRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { LegalLinks } from '../../components/users/LegalLinks';
import { useAccountSetting } from '../../hooks/useAccountSetting';
import { useSheets } from '../../hooks/useSheets';
import { useAccount } from '../../session/SessionContext';
import { DataSettings } from './DataSettings';
import { NotificationSettings } from './NotificationSettings';
import { PrivacySettings } from './PrivacySettings';
import { SignOutSheet } from './SignOutSheet';
import { ThemeField } from './ThemeField';

export function SettingsScreen({ navigation }) {
  const account = useAccount();
  const defaultVisibility = useAccountSetting('defaultVisibility');
  const { openSheet, getSheetProps } = useSheets();
  return (
    <Screen>
      <ScreenScrollView>
        <PageHeading title="Settings" />
        <OfflineNotice message="You're offline. Most settings need a connection." />
        <VisibilityField
          label="New logs and lists are"
          {...defaultVisibility}
        />
        <ThemeField />
        <NotificationSettings />
        <PrivacySettings />
        <DataSettings />
        <FormField label="Account" hint={`Signed in as ${account.email}`}>
          <RowGroup>
            <ActionRow
              icon={KeyRound}
              label={account.hasPassword ? 'Change password' : 'Add a password'}
              onPress={() => navigation.push('Password')}
            />
            <ActionRow
              icon={LogOut}
              label="Sign out"
              trailing={null}
              onPress={() => openSheet('signOut')}
            />
            <ActionRow
              icon={Trash}
              color="danger"
              label="Delete account"
              onPress={() => navigation.push('DeleteAccount')}
            />
          </RowGroup>
        </FormField>
        <LegalLinks />
      </ScreenScrollView>
      <SignOutSheet {...getSheetProps('signOut')} />
    </Screen>
  );
}
