import { Linking } from 'react-native';

export function createLinks() {
  return {
    /** Resolves with the URL that launched the app, or null. */
    getInitialUrl: () => Linking.getInitialURL(),
    /** Calls `listener(url)` for each later URL and returns a function that removes it. */
    addUrlListener(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => subscription.remove();
    },
  };
}
