import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { SheetProvider } from '../components/ui/SheetProvider';
import { useSignedOutCleanup } from '../notifications/useSignedOutCleanup';
import { PasswordSetupScreen } from '../screens/Password/PasswordSetupScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetup/ProfileSetupScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { useSession } from '../session/SessionContext';
import { useTheme } from '../theme/ThemeProvider';
import { MainStack } from './MainStack';
import { navigationRef } from './navigationRef';

function buildNavigationTheme({ colors, isDark }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      primary: colors.accent,
    },
  };
}

function SessionContent() {
  const { session, isPasswordStepDue } = useSession();
  useSignedOutCleanup();
  if (!session) {
    return <SignInScreen />;
  }
  if (session.user.handle === null) {
    return <ProfileSetupScreen />;
  }
  return isPasswordStepDue ? <PasswordSetupScreen /> : <MainStack />;
}

export function RootNavigator() {
  const theme = useTheme();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={buildNavigationTheme(theme)}
    >
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <SheetProvider>
        <SessionContent />
      </SheetProvider>
    </NavigationContainer>
  );
}
