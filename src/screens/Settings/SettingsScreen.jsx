import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { FormField } from '../../components/form/FormField';
import { PageHeading } from '../../components/layout/PageHeading';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ActionRow } from '../../components/ui/ActionRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useSheets } from '../../hooks/useSheets';
import { useAccount } from '../../session/SessionContext';
import { SignOutSheet } from './SignOutSheet';
import { ThemeField } from './ThemeField';

export function SettingsScreen({ navigation }) {
  const account = useAccount();
  const { openSheet, getSheetProps } = useSheets();
  return (
    <Screen>
      <ScreenScrollView>
        <PageHeading title="Settings" />
        <ThemeField />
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
          </RowGroup>
        </FormField>
      </ScreenScrollView>
      <SignOutSheet {...getSheetProps('signOut')} />
    </Screen>
  );
}
