import { Platform, Share } from 'react-native';

export function createSharing() {
  return {
    shareLink: ({ message, url }) =>
      // Android ignores `url`.
      Share.share(
        Platform.OS === 'ios'
          ? { message, url }
          : { message: `${message}\n${url}` },
      ),
  };
}
