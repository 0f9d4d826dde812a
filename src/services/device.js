import { getSystemName } from 'react-native-device-info';

export function createDevice() {
  return {
    // Apple's system name varies: "iOS", "iPadOS" or "iPhone OS".
    getPlatform: () => (getSystemName() === 'Android' ? 'android' : 'ios'),
  };
}
