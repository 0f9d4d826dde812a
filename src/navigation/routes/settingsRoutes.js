import { PasswordScreen } from '../../screens/Password/PasswordScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';

export const settingsRoutes = [
  { name: 'Password', component: PasswordScreen },
  { name: 'Settings', component: SettingsScreen },
];
