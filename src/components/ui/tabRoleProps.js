import { Platform } from 'react-native';

/**
 * Returns the role props of the tab at `index`. React Native maps the `tab` role to no
 * iOS trait, so VoiceOver reads it from the value, as it does for `radio` and `checkbox`.
 */
export function getTabRoleProps(index, tabCount) {
  return {
    role: 'tab',
    'aria-valuetext':
      Platform.OS === 'ios' ? `tab, ${index + 1} of ${tabCount}` : undefined,
  };
}
