import { BlockedUsersScreen } from '../../screens/BlockedUsers/BlockedUsersScreen';
import { DeleteAccountScreen } from '../../screens/DeleteAccount/DeleteAccountScreen';
import { PasswordScreen } from '../../screens/Password/PasswordScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { UnsyncedChangesScreen } from '../../screens/UnsyncedChanges/UnsyncedChangesScreen';

export const settingsRoutes = [
  { name: 'BlockedUsers', component: BlockedUsersScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'Password', component: PasswordScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'UnsyncedChanges', component: UnsyncedChangesScreen },
];
