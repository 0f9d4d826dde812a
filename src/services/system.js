import { Linking } from 'react-native';

export function createSystem() {
  return {
    openUrl: url => Linking.openURL(url),
    /** Opens the app's page in the system settings. */
    openSettings: () => Linking.openSettings(),
  };
}
